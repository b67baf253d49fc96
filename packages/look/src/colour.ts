export type Scheme = 'light' | 'dark';

/** What a status, a notice or a stamp means. */
export type Tone = 'neutral' | 'success' | 'danger' | 'info' | 'warning';

export interface Palette {
  page: string;
  /** Bars at the edge of a screen. */
  panel: string;
  card: string;
  /** Behind product pictures, which are drawn for a light ground in both schemes. */
  well: string;
  onWell: string;
  hairline: string;
  line: string;
  inputBorder: string;
  ink: string;
  inkSoft: string;
  inkFaint: string;
  accent: string;
  onAccent: string;
  accentInk: string;
  selected: string;
  /** The only translucent colour: it dims the screen behind a sheet or a dialog. */
  scrim: string;
  tones: Record<Tone, { ink: string; fill: string; line: string }>;
}

const BOTH_SCHEMES = { accent: '#ffa319', onAccent: '#08070a', well: '#f1ede2', onWell: '#857d6b' };

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    ...BOTH_SCHEMES,
    page: '#f6f3eb',
    panel: '#efebe0',
    card: '#fffdf8',
    hairline: '#e3ddcf',
    line: '#b3aa92',
    inputBorder: '#857d6b',
    ink: '#16130e',
    inkSoft: '#3e382e',
    inkFaint: '#6e675c',
    accentInk: '#8a5500',
    selected: '#fff2dd',
    scrim: '#16130e80',
    tones: {
      neutral: { ink: '#575147', fill: '#edeae3', line: '#c9c3b6' },
      success: { ink: '#2f6428', fill: '#e8ede0', line: '#b0c4a9' },
      danger: { ink: '#a72e22', fill: '#f8e6e0', line: '#e0afa7' },
      info: { ink: '#3b5f8a', fill: '#e7eaeb', line: '#b3c0ce' },
      warning: { ink: '#7a4b00', fill: '#fff2dd', line: '#d7c09b' },
    },
  },
  dark: {
    ...BOTH_SCHEMES,
    page: '#0f0e0b',
    panel: '#171511',
    card: '#1d1b16',
    hairline: '#2a2721',
    line: '#4a4438',
    inputBorder: '#8c857a',
    ink: '#f2eee6',
    inkSoft: '#c4beb2',
    inkFaint: '#a39c90',
    accentInk: '#ffa319',
    selected: '#413116',
    scrim: '#000000b3',
    tones: {
      neutral: { ink: '#c4beb2', fill: '#2f2c26', line: '#5c5850' },
      success: { ink: '#67c15e', fill: '#2a3923', line: '#3c6235' },
      danger: { ink: '#ff6b5e', fill: '#462923', line: '#7e3d35' },
      info: { ink: '#8fb6e8', fill: '#32373c', line: '#4e5d70' },
      warning: { ink: '#f0b85a', fill: '#433722', line: '#775e33' },
    },
  },
};
