/** The premises that products are checked against. It is a context, as every card reads it. */
import type { SiteAddress } from '@tajhiz/contract';
import { limitsOf, type Premises, type Verdict } from '@tajhiz/specs';
import { router } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddresses } from '@/api/account';
import { usePremisesChoice } from '@/stores/premises';
import type { Tone } from '@/theme';

export interface Site {
  name: string;
  premises: Premises;
}

export const VERDICT_TONES: Record<Verdict, Tone> = {
  fits: 'success',
  misfit: 'danger',
  not_stated: 'neutral',
};

const SiteContext = createContext<Site | null>(null);

let afterSaving: (() => void) | undefined;

/** Opens the form. `then` runs only if it is saved. */
export function describePremises(then?: () => void): void {
  afterSaving = then;
  router.push('/premises');
}

export function finishDescribing(): void {
  afterSaving?.();
  afterSaving = undefined;
}

export function saysAnything(premises: Premises): boolean {
  return limitsOf(premises).length > 0;
}

/** Undefined for a guest, and for a user who has no address yet. */
export function useCheckedAddress(): SiteAddress | undefined {
  const addresses = useAddresses().data ?? [];
  const chosen = usePremisesChoice((choice) => choice.addressId);
  return addresses.find(({ id }) => id === chosen) ?? addresses[0];
}

export function SiteProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const address = useCheckedAddress();
  const onPhone = usePremisesChoice((choice) => choice.onPhone);
  // What a guest stated holds after sign-in, until an address says otherwise.
  const site =
    address && saysAnything(address.premises)
      ? { name: address.label, premises: address.premises }
      : { name: t('specs.fit.yourPremises'), premises: onPhone };
  return <SiteContext value={saysAnything(site.premises) ? site : null}>{children}</SiteContext>;
}

/** Null until the buyer has stated something. */
export function useSite(): Site | null {
  return use(SiteContext);
}

type PremisesParams = { [Name in keyof Premises]?: NonNullable<Premises[Name]> };

/** The premises as a query string takes them. */
export function premisesParams(site: Site | null): PremisesParams {
  return Object.fromEntries(
    Object.entries(site?.premises ?? {}).filter(([, value]) => value !== null),
  );
}
