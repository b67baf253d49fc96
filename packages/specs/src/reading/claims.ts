import type { Fact, MeasuredAttribute } from '../dictionary/types';
import { UNITS, type UnitId } from '../dictionary/units';
import type { Label } from './label';
import type { Token } from './tokens';

/** What one row says about one fact. It stands unless the rest of the sheet contradicts it. */
export interface Claim {
  fact: string;
  value: Fact;
  /** The tokens that the fact replaces. The others are shown as written. */
  covers: number[];
  unlessFuel?: boolean;
  alongside?: readonly string[];
}

export interface Row {
  label: Label;
  tokens: readonly Token[];
}

/** The one meaning of a figure that is believable for the attribute, in the attribute's unit. */
export function believable(
  attribute: MeasuredAttribute,
  meanings: readonly number[],
  unit: UnitId | null,
): number | null {
  const scale =
    unit && attribute.type !== 'count' ? UNITS[unit].size / UNITS[attribute.unit].size : 1;
  const [least, most] = attribute.within;
  const [value, other] = meanings
    .map((meaning) => Math.round(meaning * scale * 1000) / 1000 + 0)
    .filter((scaled) => scaled >= least && scaled <= most)
    .filter((scaled) => attribute.type !== 'count' || Number.isInteger(scaled));
  return value === undefined || other !== undefined ? null : value;
}

export function coveredBy(claims: readonly Claim[]): Set<number> {
  return new Set(claims.flatMap((claim) => claim.covers));
}
