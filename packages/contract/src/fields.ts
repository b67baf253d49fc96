/**
 * The fields that requests and forms are made of. A field's error is a code such as `required`,
 * never a sentence, so the same schema serves the server and a form in either language.
 */
import {
  LANGUAGES,
  readAmount,
  readIce,
  readPhone,
  readRib,
  toMad,
  westernDigits,
  WIRE_AMOUNT,
  withoutDirectionMarks,
} from '@tajhiz/rules';
import { z } from 'zod';

z.config({
  customError: (issue) => {
    if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
    if (issue.code === 'too_small') return issue.origin === 'string' ? 'too_short' : 'too_small';
    if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_large';
    return 'invalid';
  },
});

export const PAGE_SIZE = 20;
const LAST_PAGE = 50_000;

// PostgreSQL stores neither NUL nor half of a surrogate pair, and other controls hide in a page.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

/** One line of text. Line breaks and runs of spaces become one space. */
export function lineOfText(min: number, max: number): z.ZodString {
  return z
    .string()
    .overwrite((text) =>
      text
        .replace(UNPRINTABLE, '')
        .replace(/[\n\t ]+/g, ' ')
        .trim(),
    )
    .min(min)
    .max(max);
}

/** Text that keeps its line breaks. */
export function freeText(min: number, max: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNPRINTABLE, '').trim())
    .min(min)
    .max(max);
}

/** A field that may be left out, null or blank, all of which read as null. */
export function orBlank<Value>(
  field: z.ZodType<Value, string>,
): z.ZodType<Value | null, string | null | undefined> {
  return z
    .string()
    .nullish()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(field.nullable());
}

function typedFreely(
  read: (typed: string) => string | null,
  problem: string,
): z.ZodType<string, string> {
  return lineOfText(1, 60).transform((typed, context) => {
    const value = read(typed);
    if (value === null) context.addIssue(problem);
    return value ?? z.NEVER;
  });
}

export const idField = z.guid().toLowerCase();
export const idParams = z.object({ id: idField });
export const cityField = z.string().regex(/^[a-z0-9-]{1,60}$/);
export const languageField = z.enum(LANGUAGES);
export const phoneField = typedFreely(readPhone, 'invalid_phone');
export const iceField = typedFreely(readIce, 'invalid_ice');
export const ribField = typedFreely(readRib, 'invalid_rib');

export const emailField = z
  .string()
  .overwrite((typed) => withoutDirectionMarks(typed).trim().toLowerCase())
  .min(1, { abort: true })
  .max(254, { abort: true })
  .check(z.email('invalid_email'));

/** The six digits of an emailed code, however they were pasted. */
export const emailedCodeField = z
  .string()
  .overwrite((typed) => westernDigits(withoutDirectionMarks(typed)).replace(/[\s-]/g, ''))
  .min(1, { abort: true })
  .regex(/^\d{6}$/, 'invalid_code');

/** An amount as a person types it, read as a wire amount. */
export const typedAmountField = lineOfText(1, 40).transform((typed, context) => {
  const reading = readAmount(typed);
  if ('centimes' in reading) return toMad(reading.centimes);
  context.addIssue(reading.problem);
  return z.NEVER;
});

/** An amount that the app received from the server and sends back. */
export const wireAmountField = z.string().regex(WIRE_AMOUNT, 'not_an_amount');
export const wireInstantField = z.iso.datetime({ offset: true });

/** The body of an upload, sent as application/octet-stream. */
export const bytesField = z.custom<Uint8Array>((body) => body instanceof Uint8Array);

export const flagParam = z.union([z.boolean(), z.stringbool()]);
export const pageParam = z.coerce.number<number>().int().min(1).max(LAST_PAGE).default(1);

/** A query parameter that may be repeated. */
export function repeatedParam<Value>(
  item: z.ZodType<Value, string>,
  max: number,
): z.ZodType<Value[], string | string[] | undefined> {
  return z
    .union([z.string().transform((one) => [one]), z.array(z.string())])
    .default([])
    .pipe(z.array(item).max(max));
}
