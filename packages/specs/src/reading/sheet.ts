/** Reads a product's rows together, so that one row can put another in doubt. */
import { findAttribute } from '../dictionary/attributes';
import type { Fact, Facts, SpecPair } from '../dictionary/types';
import { coveredBy, type Claim } from './claims';
import { readRow, type RowReading } from './row';
import type { Token } from './tokens';
import { findUnit, isBreak, isSmall } from './vocabulary';

export interface ReadPair extends SpecPair {
  /** The facts that this row gave. With none, the row is shown as written. */
  factIds: string[];
  /** What else its value says, as written. */
  remark: string;
}

export interface SheetReading {
  facts: Facts;
  pairs: ReadPair[];
}

/** The parts of a fact that holds several choices. */
export function choicesIn(fact: Fact | undefined): string[] {
  return fact === undefined ? [] : String(fact).split('+');
}

function agreedValue(id: string, values: ReadonlySet<Fact>): Fact | undefined {
  const attribute = findAttribute(id);
  if (attribute?.type === 'choice' && attribute.many) {
    return attribute.choices.flatMap(({ value }) => (values.has(value) ? value : [])).join('+');
  }
  return values.size === 1 ? [...values][0] : undefined;
}

function agreedFacts(claims: readonly Claim[]): Facts {
  const values = new Map<string, Set<Fact>>();
  for (const { fact, value } of claims)
    values.set(fact, (values.get(fact) ?? new Set<Fact>()).add(value));
  const facts: Facts = {};
  for (const [id, stated] of values) {
    const value = agreedValue(id, stated);
    if (value !== undefined) facts[id] = value;
  }
  return facts;
}

/** Which fact a plain "Puissance" is: electric, gas where gas is all there is, or neither. */
function plainPower(firm: readonly Claim[]): string | null {
  const has = (id: string, value?: Fact): boolean =>
    firm.some((claim) => claim.fact === id && (value === undefined || claim.value === value));
  const burnsGas = has('energy', 'gas') || has('gasType') || has('gasPowerW');
  const isWired = has('energy', 'electric') || has('supplyV') || has('phases');
  if (has('energy', 'wood')) return null;
  if (burnsGas) return isWired || has('electricPowerW') || has('gasPowerW') ? null : 'gasPowerW';
  return has('burners') && !isWired ? null : 'electricPowerW';
}

function remarkOf({ source, tokens }: RowReading, claims: readonly Claim[]): string {
  const covered = coveredBy(claims);
  const runs: Token[][] = [[]];
  tokens.forEach((token, at) => (covered.has(at) ? runs.push([]) : runs.at(-1)?.push(token)));
  const says = (token: Token): boolean =>
    !isBreak(token) && !isSmall(token) && !':=x'.includes(token.text);
  const remarks = runs.flatMap((run) => {
    const first = run.findIndex(says);
    if (first < 0) return [];
    const signed =
      run[first]?.kind === 'number' &&
      run[first].glued &&
      /^[+-]$/.test(run[first - 1]?.text ?? '');
    // A unit such as "A" or "L" is spelled like a small word, and a bracket may need closing.
    const last = run.reduce(
      (end, token, at) =>
        says(token) || (run[at - 1]?.kind === 'number' && findUnit(run, at)) ? at : end,
      first,
    );
    const text = source.slice(run[signed ? first - 1 : first]?.start, run[last]?.end);
    const open = text.split('(').length - text.split(')').length;
    return open > 0 ? `${text})` : open < 0 ? `(${text}` : text;
  });
  return remarks.join(' · ');
}

/** Each row's claims, once those that depend on other rows are settled. */
function claimsOf(rows: readonly RowReading[]): Claim[][] {
  const firm = rows.flatMap((row) => row.claims.filter((claim) => !claim.unlessFuel));
  const claimed = new Set(firm.map((claim) => claim.fact));
  const power = plainPower(firm);
  return rows.map((row) =>
    row.claims
      .filter((claim) => claim.alongside?.some((id) => claimed.has(id)) ?? true)
      .flatMap((claim) => (!claim.unlessFuel ? claim : power ? { ...claim, fact: power } : [])),
  );
}

export function readSheet(specs: readonly SpecPair[]): SheetReading {
  const rows = specs.map(readRow);
  const claimsByRow = claimsOf(rows);
  const facts = agreedFacts(claimsByRow.flat());
  const pairs = rows.map((row, at) => {
    const upheld = (claimsByRow[at] ?? []).filter((claim) => claim.fact in facts);
    const pair = specs[at] as SpecPair;
    const remark = upheld.length > 0 ? remarkOf(row, upheld) : '';
    return {
      ...pair,
      factIds: [...new Set(upheld.map((claim) => claim.fact))],
      remark: row.needsLabel && /\d/.test(remark) ? `${pair.key.trim()}\u00a0: ${remark}` : remark,
    };
  });
  return { facts, pairs };
}

export function readFacts(
  specs: { key: string; value: string }[],
): Record<string, number | string | boolean> {
  return agreedFacts(claimsOf(specs.map(readRow)).flat());
}
