import { ATTRIBUTES } from './dictionary/attributes';
import { SIZE_LABELS } from './dictionary/body';
import { FAMILY_IDS, familyOf } from './dictionary/families';
import { PERIODS, UNITS } from './dictionary/units';
import * as words from './dictionary/words';
import readers from './readers.json';

/**
 * Changes whenever stored facts, tokens or needs would. The dictionary is hashed here, and a test
 * keeps the digest of the code in `readers.json` current.
 */
export function factsVersion(): string {
  const vocabulary = Object.entries(words).sort(([a], [b]) => (a < b ? -1 : 1));
  const dictionary = JSON.stringify([
    ATTRIBUTES,
    FAMILY_IDS.map(familyOf),
    SIZE_LABELS,
    UNITS,
    PERIODS,
    vocabulary,
  ]);
  let hash = 0;
  for (let at = 0; at < dictionary.length; at++)
    hash = Math.imul(hash ^ dictionary.charCodeAt(at), 16_777_619);
  return `${readers.digest}-${(hash >>> 0).toString(16)}`;
}
