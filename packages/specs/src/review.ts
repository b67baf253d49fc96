/** For whoever keeps the catalog: how each row was understood, and what buyers will miss. */
import type { Language } from '@tajhiz/rules';
import { derivedFrom } from './derived';
import { ATTRIBUTES, factIdsOf } from './dictionary/attributes';
import type { FamilyId } from './dictionary/families';
import type { SpecPair } from './dictionary/types';
import { readSheet } from './reading/sheet';
import { isStated, keyAttributes } from './table';
import { spellValue } from './wording';

export interface ExplainedRow extends SpecPair {
  status: 'read' | 'partly' | 'unread';
  readAs: { label: string; value: string }[];
}

export function explainRows(specs: readonly SpecPair[], language: Language): ExplainedRow[] {
  const { facts, pairs } = readSheet(specs);
  return pairs.map(({ key, value, factIds, remark }) => ({
    key,
    value,
    status: factIds.length === 0 ? 'unread' : remark ? 'partly' : 'read',
    readAs: ATTRIBUTES.filter((attribute) =>
      factIdsOf(attribute).some((id) => factIds.includes(id)),
    ).map((attribute) => ({
      label: attribute.label[language],
      value: spellValue(attribute, facts, language) ?? '',
    })),
  }));
}

/** The labels of the family's key values that the rows do not give. */
export function missingKeyValues(
  specs: readonly SpecPair[],
  family: FamilyId | null,
  language: Language,
): string[] {
  const { facts } = readSheet(specs);
  const known = { ...derivedFrom(facts), ...facts };
  return keyAttributes(known, family)
    .filter((attribute) => !isStated(attribute, known))
    .map((attribute) => attribute.label[language]);
}
