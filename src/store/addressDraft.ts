import { z } from 'zod';

import { createPersistedStore } from './persisted';

/** The text of the address search. It outlives the screen until a place is saved, so leaving loses nothing. */
export const useAddressDraftStore = createPersistedStore('addressDraft', 'cache', { text: '' }, { text: z.string() });

export function setAddressDraft(text: string): void {
  useAddressDraftStore.setState({ text });
}
