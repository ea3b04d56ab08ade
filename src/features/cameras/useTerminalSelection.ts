import { directionById, terminalById, TERMINALS } from '@dockward/core';
import { useState } from 'react';

import type { TabParams } from '../../lib/screenParams';
import { useFavoritesStore } from '../../store/favorites';

/**
 * Returns the terminals in display order (the one in `params`, then both ends of each favourite, then the rest) and
 * the terminal filter, where null selects all. Each navigation with a new `params` object resets the filter.
 */
export function useTerminalSelection(params: TabParams['Cameras']) {
  const favorites = useFavoritesStore((state) => state.favorites);
  const requestedId = params?.terminalId ?? null;
  const [selection, setSelection] = useState({ params, terminalId: requestedId });

  const favoriteDirections = favorites.map(({ direction }) => directionById(direction));
  const terminals = new Set([
    ...(requestedId === null ? [] : [terminalById(requestedId)]),
    ...favoriteDirections.map(({ from }) => from),
    ...favoriteDirections.map(({ to }) => to),
    ...TERMINALS,
  ]);

  return {
    terminals: [...terminals],
    selectedId: selection.params === params ? selection.terminalId : requestedId,
    selectTerminal: (terminalId: number | null) => setSelection({ params, terminalId }),
  };
}
