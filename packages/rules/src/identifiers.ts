import { westernDigits, withoutDirectionMarks } from './text';

function readDigits(typed: string, label: RegExp, length: number): string | null {
  const digits = westernDigits(withoutDirectionMarks(typed))
    .replace(/[\s.:-]/g, '')
    .replace(label, '');
  return digits.length === length && /^\d+$/.test(digits) ? digits : null;
}

/** A company's 15-digit ICE, kept as text because it starts with zeros. */
export function readIce(typed: string): string | null {
  return readDigits(typed, /^ice(n°)?/i, 15);
}

/** A bank account's 24-digit RIB. */
export function readRib(typed: string): string | null {
  return readDigits(typed, /^rib/i, 24);
}

/**
 * An ICE or a RIB is divisible by 97. Callers only warn when it is not, because the rule is
 * unconfirmed for the ICEs of branches.
 */
export function checkDigitsHold(digits: string): boolean {
  return [...digits].reduce((rest, digit) => (rest * 10 + Number(digit)) % 97, 0) === 0;
}

/** Bank, city, account and key, as banks print them. */
export function formatRib(rib: string): string {
  return rib.replace(/^(\d{3})(\d{3})(\d{16})(\d{2})$/, '$1 $2 $3 $4');
}
