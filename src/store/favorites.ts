import { type Direction, Favorite } from '@dockward/core';

import { createLenientArraySchema, createPersistedStore } from './persisted';

export const useFavoritesStore = createPersistedStore<{ favorites: Favorite[] }>(
  'favorites',
  'userData',
  { favorites: [] },
  { favorites: createLenientArraySchema(Favorite) },
);

export function toggleFavorite({ id, routeId }: Direction): void {
  useFavoritesStore.setState(({ favorites }) => {
    const isFavorite = favorites.some(({ direction }) => direction === id);
    return {
      favorites: isFavorite
        ? favorites.filter(({ direction }) => direction !== id)
        : [...favorites, { routeId, direction: id }],
    };
  });
}
