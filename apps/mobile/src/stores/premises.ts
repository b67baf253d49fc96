import { NO_PREMISES, type Premises } from '@tajhiz/specs';
import { createSavedStore } from './savedStore';

interface PremisesChoice {
  /** What someone with no address has stated. It stays on the phone. */
  onPhone: Premises;
  /** The address that products are checked against. Null stands for the default one. */
  addressId: string | null;
}

const NOTHING_STATED: PremisesChoice = { onPhone: NO_PREMISES, addressId: null };

export const usePremisesChoice = createSavedStore({
  name: 'premises',
  version: 1,
  initial: NOTHING_STATED,
});

export function forgetPremises(): void {
  usePremisesChoice.setState(NOTHING_STATED);
}
