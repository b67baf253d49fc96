import { CallFailure } from '@tajhiz/contract';
import type { ParseKeys, TFunction } from 'i18next';
import * as areas from '@/locales/fr';

/** Each area translates its own codes, under `errors` in its locale files. */
const KEY_OF_CODE = new Map(
  Object.entries(areas).flatMap(([area, { errors }]) =>
    Object.keys(errors).map((code) => [code, `${area}.errors.${code}` as ParseKeys]),
  ),
);

/** The words for a field's error code, from a form's schema or from the server. */
export function fieldMessage(t: TFunction, code: string | undefined): string {
  return t(KEY_OF_CODE.get(code ?? '') ?? 'common.errors.invalid');
}

/** The words for whatever a call or an action threw. */
export function failureMessage(t: TFunction, error: unknown): string {
  const key = error instanceof CallFailure ? KEY_OF_CODE.get(error.code) : undefined;
  return t(key ?? 'common.errors.unexpected');
}

export function isNotFound(error: unknown): boolean {
  return error instanceof CallFailure && error.status === 404;
}
