import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { isolateLtr, westernDigits, withoutDirectionMarks } from './text';

/** A phone number typed any way, as E.164. One without a country code is Moroccan. */
export function readPhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(westernDigits(withoutDirectionMarks(typed)).trim(), {
    defaultCountry: 'MA',
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}

/** Moroccans read their numbers in pairs, which the library's national format does not give. */
export function formatPhone(e164: string): string {
  return e164.startsWith('+212') ? `0${e164.slice(4)}`.replace(/\d\d(?=\d)/g, '$& ') : e164;
}

/** Keeps the pairs of each formatted number together and in order, inside a line that may be Arabic. */
export function isolatePhones(text: string): string {
  return text.replace(/\d\d(?: \d\d){4}|\+\d+/g, (phone) =>
    isolateLtr(phone.replace(/ /g, '\u00a0')),
  );
}
