import { foldText, remembered } from '@tajhiz/rules';
import { NUMBER_WORDS } from '../dictionary/words';

export interface Token {
  kind: 'number' | 'word' | 'sign';
  /** The form in which it is compared: folded, and for a word, without its endings. */
  text: string;
  raw: string;
  start: number;
  end: number;
  /** No space stands before it. */
  glued: boolean;
}

const DIGIT = '[0-9٠-٩۰-۹]';
const LETTER = '(?:[\\u0300-\\u036f]|[\\u0670-\\u06d3]|[A-Za-zÀ-ÖØ-öø-ɏ\\u0621-\\u065f])';
// After "1/", as in "GN 1/1 530×325", a space does not group thousands.
const GROUPED = `(?<!(?:^|[^0-9])[12]/)${DIGIT}{1,3}(?:[ \\u00a0\\u202f\\u2009٬']${DIGIT}{3})+(?!${DIGIT})`;
// ".75 kW" has lost its zero, where "L.750" has not.
const FRACTION = `(?<=^|[\\s(+-])[.,]${DIGIT}+`;
const NUMBER = `(?:${GROUPED}|${DIGIT}+|${FRACTION})(?:[.,٫]${DIGIT}+)*`;
const PIECE = new RegExp(`(${NUMBER})|(${LETTER}+['’]?)|\\.{2,}|\\S|\\n`, 'g');

const SIGNS: Record<string, string> = {
  ...Object.fromEntries([...'−–—‐‑‒'].map((dash) => [dash, '-'])),
  ...Object.fromEntries([...'،؛|•·\n'].map((stop) => [stop, ','])),
  ...{ '×': 'x', '*': 'x', '✕': 'x', º: '°', '˚': '°', '⌀': 'ø', '∅': 'ø', Φ: 'ø', φ: 'ø' },
  ...{ '[': '(', ']': ')', ';': ',', '\\': '/', '∼': '~', '～': '~', '÷': '~', '…': '~', '→': '~' },
};

const BESIDE_TIMES = '(?:mm|cm|m|[lphwdø]|lg|larg|prof|haut|ht|gn|en)';
/** "LxPxH", or the "cmx" of "120cmx70cm". */
const WORDS_AROUND_TIMES = new RegExp(`^${BESIDE_TIMES}?(?:x${BESIDE_TIMES}?)+$`, 'i');
const SPELLED_NUMBERS = NUMBER_WORDS.split(', ');

function stem(folded: string): string {
  return folded
    .replace(/^(?:بال|ال|لل)(?=.{2})/, '')
    .replace(/(?<=...)[sx]$/, '')
    .replace(/(?<=...)e+$/, '');
}

function wordOf(raw: string): Pick<Token, 'kind' | 'text'> {
  if (/^[dl]['’]$/i.test(raw)) return { kind: 'word', text: 'de' };
  const folded = foldText(raw).replace("'", '');
  const spelled = SPELLED_NUMBERS.indexOf(folded);
  if (spelled >= 0) return { kind: 'number', text: String(spelled + 2) };
  return { kind: folded === 'x' ? 'sign' : 'word', text: stem(folded) };
}

type Piece = Pick<Token, 'kind' | 'text' | 'raw'>;

const piecesOfWord = remembered((word: string): Piece[] => {
  const parts = WORDS_AROUND_TIMES.test(word) ? word.split(/(x)/i).filter(Boolean) : [word];
  return parts.map((raw) => ({ ...wordOf(raw), raw }));
});

export function tokenize(source: string): Token[] {
  const tokens: Token[] = [];
  let end = -1;
  const push = (start: number, { kind, text, raw }: Piece): number => {
    tokens.push({ kind, text, raw, start, end: start + raw.length, glued: end === start });
    return (end = start + raw.length);
  };
  for (const { 0: raw, 1: number, 2: word, index } of source.matchAll(PIECE)) {
    if (number) {
      push(index, { kind: 'number', text: foldText(raw).replace(/[ ']/g, ''), raw });
    } else if (word) {
      piecesOfWord(word).reduce(push, index);
    } else if (raw !== '.') {
      const text = raw.startsWith('..') ? '~' : (SIGNS[raw] ?? foldText(raw));
      push(index, { kind: text === 'ø' ? 'word' : 'sign', text, raw });
    }
  }
  return tokens;
}

/** What a number may mean. "1.200" is either of two, and only what is believable can tell. */
export function meaningsOf({ text }: Token): number[] {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    const digits = Number(text.replace(/\D/g, ''));
    return [digits / 1000, digits];
  }
  if (/^(\d+([.,]\d+)?|\.\d+)$/.test(text)) return [Number(text.replace(',', '.'))];
  if (/^\d{1,3}(\.\d{3})+,\d{1,2}$|^\d{1,3}(,\d{3})+\.\d{1,2}$/.test(text)) {
    return [Number(text.replace(/[.,](?=\d{3})/g, '').replace(',', '.'))];
  }
  return [];
}

/** The indexes from `from` up to, and without, `to`. */
export function span(from: number, to: number): number[] {
  const indexes = [];
  for (let at = from; at < to; at++) indexes.push(at);
  return indexes;
}
