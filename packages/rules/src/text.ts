/** Arabic-Indic and Persian digits and separators, as the Western ones that Morocco writes. */
export function westernDigits(text: string): string {
  if (!/[٠-٬۰-۹]/.test(text)) return text;
  // Both blocks start on a multiple of 16, so the low four bits are the digit.
  return text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/٫/g, ',')
    .replace(/٬/g, ' ');
}

/** Drops the invisible direction marks that come along when text is pasted from an Arabic page. */
export function withoutDirectionMarks(text: string): string {
  return text.replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '');
}

const PLAIN_LETTERS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ة: 'ه',
  ى: 'ي',
  ٱ: 'ا',
  '’': "'",
};

/**
 * The form in which two spellings are compared: lower case, single spaces, Western digits, and no
 * accents, Arabic marks or letter variants. Decomposing also reduces أ, إ and آ to a bare alef.
 */
export function foldText(text: string): string {
  // Most codes, figures and words are plain ASCII, and imports fold them by the hundred thousand.
  if (!/[^ -~]| {2}/.test(text)) return text.toLowerCase().trim();
  return westernDigits(withoutDirectionMarks(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mn}|\u0640/gu, '')
    .replace(/[œæةىٱ’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

export function hasArabicLetters(text: string): boolean {
  return /[\u0621-\u064a]/.test(text);
}

/** Keeps a price, measure, phone number or code in its own order inside right-to-left text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}
