export const TYPEFACES = {
  sans: 'Inter',
  mono: 'JetBrains Mono',
  display: 'Fraunces',
  arabic: 'IBM Plex Sans Arabic',
} as const;

export interface TypeVoice {
  face: 'sans' | 'mono' | 'display';
  weight: 400 | 500 | 600 | 700;
  size: number;
  lineHeight: number;
  /** Tracked capitals. Arabic has neither. */
  capitals?: true;
}

export const VOICES = {
  /** Once a screen. */
  title: { face: 'display', weight: 600, size: 24, lineHeight: 30 },
  heading: { face: 'sans', weight: 600, size: 18, lineHeight: 24 },
  strong: { face: 'sans', weight: 600, size: 15, lineHeight: 21 },
  body: { face: 'sans', weight: 400, size: 15, lineHeight: 22 },
  input: { face: 'sans', weight: 400, size: 16, lineHeight: 22 },
  label: { face: 'sans', weight: 500, size: 14, lineHeight: 20 },
  caption: { face: 'sans', weight: 400, size: 13, lineHeight: 18 },
  tab: { face: 'sans', weight: 500, size: 11, lineHeight: 14 },
  eyebrow: { face: 'mono', weight: 400, size: 11, lineHeight: 16, capitals: true },
  stamp: { face: 'mono', weight: 700, size: 11, lineHeight: 16 },
  code: { face: 'mono', weight: 400, size: 12, lineHeight: 18 },
  figure: { face: 'mono', weight: 700, size: 14, lineHeight: 20 },
  price: { face: 'mono', weight: 700, size: 16, lineHeight: 22 },
  hero: { face: 'mono', weight: 700, size: 22, lineHeight: 28 },
} as const satisfies Record<string, TypeVoice>;

export type Voice = keyof typeof VOICES;

/** Arabic needs more room between lines, and is unreadable at the smallest Latin sizes. */
export const ARABIC_TYPE = { lineHeightRatio: 1.6, smallestSize: 12 } as const;
