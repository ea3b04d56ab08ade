import { type Direction, oppositeOf } from '@dockward/core';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import { Button } from '../../ui/Button';

export function OppositeDirectionButton({ direction }: { direction: Direction }) {
  const { t } = useI18n();
  const { openSailings } = useAppNavigation();
  return (
    <Button
      variant="secondary"
      icon="swap-horiz"
      label={t('odds.sailFrom', { terminal: direction.to.shortName })}
      onPress={() => openSailings(oppositeOf(direction).id)}
    />
  );
}
