import { inLanguage, isolateLtr, type Language } from '@tajhiz/rules';

const NUMBER = String.raw`\d{1,6}(?:[.,]\d{1,3})?`;
const SIZE = String.raw`${NUMBER}(?:\s?×\s?${NUMBER}){1,2}`;
const TEMPERATURE = String.raw`(?<![\w-])[-+−]${NUMBER}(?:/[-+−]?${NUMBER})?(?:\s?°C?)?`;
const REVERSIBLE = new RegExp(`${SIZE}|${TEMPERATURE}`, 'g');

/** In Arabic text, `600×400` would show as `400×600`, and `-18` as `18-`. */
export function isolateMeasures(text: string): string {
  // Text that already has isolates was laid out by whoever wrote it.
  return text.includes('\u2066') ? text : text.replace(REVERSIBLE, isolateLtr);
}

/** Keeps a name from breaking between a figure and its unit, or inside `GN 2/3`. */
export function bindMeasures(name: string): string {
  return name.replace(/(\d|GN|×) (?=\S)/g, (match, before: string, at: number) =>
    name[at - 1] === '/' ? match : `${before}\u00a0`,
  );
}

/** A product's or a listing's name in the user's language, ready to be wrapped. */
export function nameIn(language: Language, french: string, arabic: string | null): string {
  return bindMeasures(inLanguage(language, french, arabic));
}
