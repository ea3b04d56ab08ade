import type { Direction } from '@dockward/core';
import * as Haptics from 'expo-haptics';

import { useI18n } from '../../hooks/useI18n';
import { toggleFavorite, useFavoritesStore } from '../../store/favorites';
import { IconButton } from '../../ui/IconButton';
import { describeDirection } from '../sailings/sailingText';

export function FavoriteButton({ direction }: { direction: Direction }) {
  const i18n = useI18n();
  const isFavorite = useFavoritesStore(({ favorites }) =>
    favorites.some((favorite) => favorite.direction === direction.id),
  );

  function handlePress() {
    toggleFavorite(direction);
    void Haptics.selectionAsync();
  }

  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-border'}
      color={isFavorite ? 'accent' : 'muted'}
      label={i18n.t(isFavorite ? 'routes.unstar' : 'routes.star', { direction: describeDirection(i18n, direction) })}
      onPress={handlePress}
    />
  );
}
