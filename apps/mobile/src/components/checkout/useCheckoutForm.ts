import { checkoutForm, type SiteAddress, type UserProfile } from '@tajhiz/contract';
import { formatPhone, priceCart, vendorsWithoutTransfer, type PricedCart } from '@tajhiz/rules';
import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { sendCheckout } from '@/api/checkout';
import { submitForm, useSchemaForm, type SchemaForm } from '@/components/form';
import { useCartStore } from '@/stores/cart';
import { noteCheckout, useCheckoutStore, type CheckoutDraft } from '@/stores/checkout';
import { setPreferences, usePreferences } from '@/stores/preferences';

export type CheckoutForm = SchemaForm<CheckoutDraft, z.output<typeof checkoutForm>>;

interface Checkout {
  form: CheckoutForm;
  site: SiteAddress | undefined;
  /** Priced and flagged for the chosen site. */
  cart: PricedCart;
  cashOnlyVendors: string[];
  submit: () => void;
}

/** A site in the city for which the offers were compared, or else the default one. */
function startingValues(profile: UserProfile, sites: SiteAddress[]): CheckoutDraft {
  const { draft } = useCheckoutStore.getState();
  const inCity = sites.filter(({ city }) => city === usePreferences.getState().deliverTo);
  const likely = inCity.length > 0 ? inCity : sites;
  const site = likely.find(({ id }) => id === draft.addressId) ?? likely[0];
  const phone = formatPhone(profile.phone ?? '');
  return { phone, note: '', paymentMethod: 'cod', ...draft, addressId: site?.id ?? '' };
}

export function useCheckoutForm(profile: UserProfile, sites: SiteAddress[]): Checkout {
  const navigation = useNavigation();
  const form = useSchemaForm(checkoutForm, startingValues(profile, sites));
  const addressId = useWatch({ control: form.control, name: 'addressId' });
  const lines = useCartStore((state) => state.lines);
  const site = sites.find(({ id }) => id === addressId);
  const city = site?.city ?? null;
  const cart = priceCart(Object.values(lines), city);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Sending resets the form, which is no edit and must not bring a finished draft back.
        callback: ({ values, name }) => name && noteCheckout(profile.id, { draft: { ...values } }),
      }),
    [form, profile.id],
  );
  // The cart and the offers then judge delivery to the same city as this screen.
  useEffect(() => {
    if (city !== null) setPreferences({ deliverTo: city });
  }, [city]);

  function submit(): void {
    void submitForm(form, async (values) => {
      const key = await sendCheckout({ ...values, expectedTotalMad: cart.totalMad });
      if (navigation.isFocused()) router.replace(`/checkout/${key}`);
      else if (useCheckoutStore.getState().openKey === key) router.navigate(`/checkout/${key}`);
    });
  }

  return { form, site, cart, cashOnlyVendors: vendorsWithoutTransfer(cart), submit };
}
