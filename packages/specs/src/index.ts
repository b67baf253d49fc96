export { cardFacts, keyLine, unitPriceOf, type UnitPrice } from './card';
export { compareSheets, type ComparedRow, type ComparedSection } from './comparison';
export { FAMILY_IDS, familyLabel, type FamilyId } from './dictionary/families';
export type { Facts, SpecPair } from './dictionary/types';
export {
  describeFacet,
  describeFacetToken,
  facetIdsOf,
  facetTokens,
  groupFacetTokens,
} from './facets';
export {
  dependsOnPremises,
  GASES,
  judgeFit,
  limitsOf,
  NEED_KEYS,
  needsOf,
  NO_PREMISES,
  PREMISES_BOUNDS,
  SUPPLIES,
  type Fit,
  type FitCheck,
  type NeedKey,
  type Needs,
  type Premises,
  type Verdict,
} from './fit';
export { explainCheck, fitStamp } from './fitWording';
export { compatibleModels, machineKeys, partKeys } from './parts';
export { measureTokens, readQueryMeasures, type QueryMeasures } from './query';
export { readFacts } from './reading/sheet';
export { explainRows, missingKeyValues, type ExplainedRow } from './review';
export { layOutSheet, type SpecLine, type SpecSection, type SpecSheet } from './table';
export { factsVersion } from './version';
