const light = {
  background: '#f2f6fa',
  surface: '#ffffff',
  /** Background of tracks, skeletons and neutral badges. */
  mutedSoft: '#e6edf5',
  border: '#d3dee9',
  /** Border of controls that need 3:1 contrast, such as text fields. */
  outline: '#6f8499',
  text: '#0e2438',
  muted: '#486078',
  accent: '#0a62ae',
  accentSoft: '#e0eefb',
  /** Text colour on `accent`, `success`, `warning` or `danger` backgrounds. */
  onSolid: '#ffffff',
  success: '#0b6e43',
  successSoft: '#e0f4e9',
  warning: '#875000',
  warningSoft: '#fff0d6',
  danger: '#b3231f',
  dangerSoft: '#fde7e5',
  scrim: '#06121e99',
};

export type Palette = typeof light;

const dark: Palette = {
  background: '#081420',
  surface: '#112233',
  mutedSoft: '#1b3148',
  border: '#27415a',
  outline: '#6f8aa5',
  text: '#eef4fa',
  muted: '#a9bed3',
  accent: '#62b4ff',
  accentSoft: '#12314f',
  onSolid: '#06182a',
  success: '#5fd896',
  successSoft: '#10342a',
  warning: '#ffc566',
  warningSoft: '#382b11',
  danger: '#ff8f87',
  dangerSoft: '#401c21',
  scrim: '#000000b3',
};

const highContrast: Palette = {
  background: '#000000',
  surface: '#000000',
  mutedSoft: '#262626',
  border: '#ffffff',
  outline: '#ffffff',
  text: '#ffffff',
  muted: '#ededed',
  accent: '#8fd3ff',
  accentSoft: '#00223a',
  onSolid: '#000000',
  success: '#6dffae',
  successSoft: '#002412',
  warning: '#ffe14d',
  warningSoft: '#292200',
  danger: '#ffa8a1',
  dangerSoft: '#300400',
  scrim: '#000000d9',
};

export const palettes = { light, dark, highContrast };

export type PaletteName = keyof typeof palettes;

/** Each tone is a palette key for a text colour. `${tone}Soft` is the matching background. */
export type Tone = 'muted' | 'accent' | 'success' | 'warning' | 'danger';

export type TextColor = Tone | 'text' | 'onSolid';
