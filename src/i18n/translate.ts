import type { Language } from '@dockward/core';
import { I18n } from 'i18n-js';

import { en } from './en';
import { es } from './es';

type Plural = { one: string; other: string };

type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | Plural ? Key : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = KeysOf<typeof en>;

/** `values.count` selects the plural form (`one` or `other`). */
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ en, es });

// Single-pass interpolation: a value that contains "%{...}", such as a place name, is not expanded again.
i18n.interpolate = (_i18n, message, values) => message.replace(/%\{(\w+)\}/g, (_match, name: string) => values[name]);

export function createTranslator(locale: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale });
}
