import { DEFAULT_BUFFER_MIN, Language, Settings } from '@dockward/core';
import { z } from 'zod';

import { createPersistedStore } from './persisted';

export const ThemeChoice = z.enum(['system', 'light', 'dark', 'highContrast']);
export const LanguageChoice = z.enum(['system', ...Language.options]);

const Preferences = Settings.extend({ firstRunDone: z.boolean(), theme: ThemeChoice, language: LanguageChoice });
type Preferences = z.infer<typeof Preferences>;

export const useSettingsStore = createPersistedStore<Preferences>(
  'settings',
  'userData',
  {
    defaultMode: 'drive',
    bufferMin: DEFAULT_BUFFER_MIN,
    disclaimerAccepted: false,
    firstRunDone: false,
    theme: 'system',
    language: 'system',
  },
  Preferences.shape,
);

export function updateSettings(changes: Partial<Preferences>): void {
  useSettingsStore.setState(changes);
}
