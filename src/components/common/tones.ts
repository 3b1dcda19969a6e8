import type { ColorName } from '../../styles/theme';

/** Colour pairs with a contrast of at least 4.5:1. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  highlight: { foreground: 'highlight', background: 'highlightContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'textMuted', background: 'border' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
