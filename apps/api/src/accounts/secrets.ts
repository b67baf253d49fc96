import { hash, verify } from '@node-rs/argon2';
import { createHash, randomUUID } from 'node:crypto';
import pLimit from 'p-limit';

/** A hash takes 19 MiB and a core, so a rush of sign-ins must not crowd out everything else. */
const inTurn = pLimit(1);

export function digestOf(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Keyboards differ in how they compose an accent, and the password must not. */
function canonical(password: string): string {
  return password.normalize('NFKC');
}

/** The library's defaults are argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(canonical(password)));
}

const decoyHash = hashPassword(randomUUID());

/** Takes as long when there is no password to match, so that timing does not reveal an account. */
export async function passwordMatches(password: string, stored: string | null): Promise<boolean> {
  const expected = stored ?? (await decoyHash);
  return inTurn(() => verify(expected, canonical(password)));
}
