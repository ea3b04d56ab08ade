import { Language, type Zone } from '@dockward/core';
import { getCalendars, getLocales } from 'expo-localization';
import { createContext, use } from 'react';

import { createI18n, type I18n } from '../i18n/i18n';

/** Resolves `languageSetting` against the device locales and uses the device's 12/24-hour preference. */
export function createDeviceI18n(languageSetting: Language | 'system', zone: Zone): I18n {
  const candidates = [languageSetting, ...getLocales().map(({ languageCode }) => languageCode)];
  const language = candidates.map((code) => Language.safeParse(code).data).find(Boolean) ?? 'en';
  return createI18n(language, !getCalendars()[0].uses24hourClock, zone);
}

export const I18nContext = createContext<I18n | null>(null);

export function useI18n(): I18n {
  const i18n = use(I18nContext);
  if (!i18n) throw new Error('useI18n must be called inside an I18nContext provider');
  return i18n;
}
