import { describe, expect, test } from 'vitest';
import { hex as contrast } from 'wcag-contrast';
import { PALETTES, VOICES } from './index';

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  const tones = Object.values(palette.tones);
  const grounds = [palette.page, palette.panel, palette.card];
  const inks = [palette.ink, palette.inkSoft, palette.inkFaint, palette.accentInk];

  test('every text reaches 4.5:1 on every fill that it is drawn on', () => {
    const pairs = [
      ...[...inks, ...tones.map((tone) => tone.ink)].flatMap((ink) =>
        grounds.map((ground) => [ink, ground]),
      ),
      ...inks.map((ink) => [ink, palette.selected]),
      ...tones.flatMap(({ ink, fill }) => [
        [ink, fill],
        [palette.ink, fill],
        [palette.inkSoft, fill],
      ]),
      [palette.onAccent, palette.accent],
      [palette.card, palette.tones.danger.ink],
    ];
    expect(pairs.filter(([ink, fill]) => contrast(ink, fill) < 4.5)).toEqual([]);
  });

  test('the border of an input reaches 3:1', () => {
    expect(grounds.filter((ground) => contrast(palette.inputBorder, ground) < 3)).toEqual([]);
  });
});

test('no text is smaller than 11', () => {
  expect(Object.values(VOICES).filter((voice) => voice.size < 11)).toEqual([]);
});
