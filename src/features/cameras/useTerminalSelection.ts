import { directionById, terminalById, TERMINALS } from '@dockward/core';
import { useState } from 'react';

import type { TabParams } from '../../lib/screenParams';
import { useFavoritesStore } from '../../store/favorites';

/** The terminal filter, where null selects all. Each navigation with a new `params` object resets it. */
export function useTerminalSelection(params: TabParams['Cameras']) {
  const favorites = useFavoritesStore((state) => state.favorites);
  const requestedId = params?.terminalId ?? null;
  const [selection, setSelection] = useState({ params, terminalId: requestedId });
  const selectedId = selection.params === params ? selection.terminalId : requestedId;

  const favoriteDirections = favorites.map(({ direction }) => directionById(direction));
  const favoritesFirst = [
    ...new Set([
      ...favoriteDirections.map(({ from }) => from),
      ...favoriteDirections.map(({ to }) => to),
      ...TERMINALS,
    ]),
  ];

  return {
    // The requested terminal is the first option, so that its chip is in view.
    options: requestedId === null ? favoritesFirst : [...new Set([terminalById(requestedId), ...favoritesFirst])],
    selectedId,
    selectedTerminals: selectedId === null ? favoritesFirst : [terminalById(selectedId)],
    selectTerminal: (terminalId: number | null) => setSelection({ params, terminalId }),
  };
}
