/**
 * The one way in which documents, queries and the vocabulary become words. PostgreSQL's stemmers are
 * no use here: they part `réfrigéré` from `refrigere` and damage model codes.
 */
import { foldText, hasArabicLetters, remembered, westernDigits } from '@tajhiz/rules';

export interface Word {
  /** As written, in lower case. */
  spelling: string;
  /** What two words are compared by. */
  stem: string;
}

const LONGEST_WORD = 40;
const WORD = /(?:\d[.,](?=\d)|[\p{L}\p{M}\d])+/gu;
const SPACED_THOUSANDS = /(?<![\d/.,-])(\d{1,2})\s(\d{3})(?!\d)/g;
const PIECE = /\d+(?:\.\d+)*|\p{L}+/gu;

/** Letters that Moroccans use for sounds that Arabic lacks, and those of Persian keyboards. */
const PLAIN_ARABIC: Record<string, string> = {
  ڤ: 'ف',
  پ: 'ب',
  چ: 'ش',
  گ: 'ك',
  ݣ: 'ك',
  ڭ: 'ك',
  ک: 'ك',
  ی: 'ي',
  ء: '',
};

const FILLERS = new Set(
  `a au aux avec d de des du en et l la le les ou par pour sur un une
   dial diyal dl dyal dyl nta3 ta3
   ال او ب تاع د ديال ذات ذو علي في ل مع من نتاع و`.split(/\s+/),
);

function arabicStem(word: string): string {
  const plain = word.replace(/[ڤپچگݣڭکیء]/g, (letter) => PLAIN_ARABIC[letter] ?? letter);
  // آلة and آلي begin with the letters of the article, and are whole words.
  const bare = /^ال(ه|ات|ي|يه)$/.test(plain) ? plain : plain.replace(/^([وب]?ال|لل)(?=..)/, '');
  return bare === 'الات' ? 'اله' : bare.replace(/(?<=...)(ات|ه)$/, '');
}

function frenchStem(word: string): string {
  return word.replace(/(?<=..[^s])s$|(?<=[aeo]u)x$/, '').replace(/(?<=....)ee?$/, '');
}

export function stemOf(folded: string): string {
  return hasArabicLetters(folded) ? arabicStem(folded) : frenchStem(folded);
}

export function isFiller({ stem }: Word): boolean {
  return FILLERS.has(stem);
}

export function hasDigit(text: string): boolean {
  return /\d/.test(text);
}

export function joinThousands(text: string): string {
  return westernDigits(text).replace(SPACED_THOUSANDS, '$1$2');
}

export function stemOfSpelling(spelling: string): string {
  return stemOf(
    foldText(spelling.slice(0, LONGEST_WORD))
      .replaceAll(',', '.')
      .replace(/[^\p{L}\d.]/gu, ''),
  );
}

/** A word, and the same with its letters parted from its digits. */
const readWord = remembered((spelling: string): { word: Word; pieces: Word[] } => {
  const word = { spelling, stem: stemOfSpelling(spelling) };
  if (!hasDigit(word.stem)) return { word, pieces: word.stem === '' ? [] : [word] };
  const pieces = word.stem.match(PIECE) ?? [];
  return { word, pieces: pieces.map((piece) => ({ spelling: piece, stem: stemOf(piece) })) };
});

function spellingsIn(text: string): string[] {
  return joinThousands(text).toLowerCase().match(WORD) ?? [];
}

/** Words as punctuation and spaces part them, fillers included. `9ahwa` and `fm623` stay whole. */
export function wordsIn(text: string): Word[] {
  return spellingsIn(text)
    .map((spelling) => readWord(spelling).word)
    .filter((word) => word.stem !== '');
}

/** What is indexed: no fillers, and letters parted from digits, so that `FM-623` is `fm623`. */
export function termsIn(text: string): Word[] {
  const terms: Word[] = [];
  let before = '';
  for (const spelling of spellingsIn(text)) {
    for (const piece of readWord(spelling).pieces) {
      // After a number, a lone letter is a unit or the end of a code.
      if (!isFiller(piece) || (piece.stem === 'l' && hasDigit(before))) terms.push(piece);
      before = piece.stem;
    }
  }
  return terms;
}

export function stemsIn(text: string): string[] {
  return termsIn(text).map((term) => term.stem);
}
