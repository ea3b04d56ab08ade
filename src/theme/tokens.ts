import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

/** Minimum width and height of a touch target, in points. */
export const MIN_TARGET_SIZE = 48;

/** Minimum window width for the side rail and two-pane layouts. */
export const WIDE_BREAKPOINT = 840;

/** Maximum width of a single content column. */
export const MAX_CONTENT_WIDTH = 640;

const numerals: TextStyle = { fontWeight: '800', fontVariant: ['tabular-nums'] };

export const typeScale = {
  hero: { ...numerals, fontSize: 46, lineHeight: 52, letterSpacing: -1 },
  figure: { ...numerals, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  numeral: { ...numerals, fontSize: 21, lineHeight: 26 },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.3 },
  title: { fontSize: 19, lineHeight: 25, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.6, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof typeScale;
