import { ORDER_NOTE_LENGTH, type SiteAddress, type UserProfile } from '@tajhiz/contract';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddresses, useProfile } from '@/api/account';
import { LoadedFor } from '@/components/account/LoadedFor';
import { CartFreshness, EmptyCart } from '@/components/cart/CartStates';
import { FirstBlock } from '@/components/cart/LineNotices';
import { FormProblem, TypedField } from '@/components/form';
import { MisfitNotice } from '@/components/specs/MisfitNotice';
import { Button, Column, Screen, SectionHeading, TotalBar } from '@/components/ui';
import { PaymentChoice, SiteChoice } from './CheckoutChoices';
import { CheckoutSummary } from './CheckoutSummary';
import { useOpenCheckoutFirst } from './OpenCheckout';
import { useCheckoutForm } from './useCheckoutForm';

function CheckoutFields({
  profile,
  sites,
}: {
  profile: UserProfile;
  sites: SiteAddress[];
}): ReactNode {
  const { t } = useTranslation();
  const { form, site, cart, cashOnlyVendors, submit } = useCheckoutForm(profile, sites);
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const title = t('ordering.checkout.title');
  const city = site?.city ?? null;

  // While it is being sent, a refresh may find the cart emptied by this very order.
  if (cart.groups.length === 0 && !isSubmitting) {
    return (
      <Screen title={title} backTo="/cart">
        <EmptyCart />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      backTo="/cart"
      top={<CartFreshness />}
      footer={
        <>
          <FormProblem control={control} />
          {!isSubmitting && <FirstBlock cart={cart} city={city} />}
          <TotalBar label={t('ordering.total')} mad={cart.totalMad} testID="checkout-total">
            <Button label={t('ordering.checkout.confirm')} busy={isSubmitting} onPress={submit} />
          </TotalBar>
        </>
      }
    >
      <Column gap="lg">
        <SiteChoice form={form} sites={sites} />
        {site && (
          <MisfitNotice
            address={site}
            productIds={cart.groups.flatMap(({ lines }) =>
              lines.map(({ offer }) => offer.productId),
            )}
          />
        )}
        <TypedField
          control={control}
          name="phone"
          kind="phone"
          label={t('orders.phone')}
          hint={t('ordering.checkout.phoneHint')}
        />
        <PaymentChoice form={form} cashOnlyVendors={cashOnlyVendors} />
        <TypedField
          optional
          multiline
          control={control}
          name="note"
          maxLength={ORDER_NOTE_LENGTH}
          label={t('orders.note')}
          placeholder={t('ordering.checkout.noteExample')}
        />
      </Column>
      <SectionHeading title={t('ordering.checkout.summary', { count: cart.groups.length })} />
      <CheckoutSummary cart={cart} city={city} />
    </Screen>
  );
}

export function CheckoutScreen(): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const sitesQuery = useAddresses();
  const title = t('ordering.checkout.title');
  useOpenCheckoutFirst();
  return (
    <LoadedFor title={title} query={profileQuery}>
      {(profile) => (
        <LoadedFor title={title} query={sitesQuery}>
          {(sites) => <CheckoutFields profile={profile} sites={sites} />}
        </LoadedFor>
      )}
    </LoadedFor>
  );
}
