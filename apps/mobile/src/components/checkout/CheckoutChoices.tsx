import type { SiteAddress } from '@tajhiz/contract';
import { hasArabicLetters, isolateLtr } from '@tajhiz/rules';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { ChoiceField } from '@/components/form';
import { Button, Column } from '@/components/ui';
import type { CheckoutForm } from './useCheckoutForm';

/** Beside an Arabic city, the house number of a French street would move to its far end. */
function inOwnOrder(street: string): string {
  return hasArabicLetters(street) ? street : isolateLtr(street);
}

export function SiteChoice({
  form,
  sites,
}: {
  form: CheckoutForm;
  sites: SiteAddress[];
}): ReactNode {
  const { t } = useTranslation();
  const cityName = useCityName();
  const knownBeforeAdding = useRef<string[] | null>(null);

  // An address that was added from here is the one that the buyer means.
  useEffect(() => {
    const known = knownBeforeAdding.current;
    const added = known && sites.find(({ id }) => !known.includes(id));
    if (!added) return;
    knownBeforeAdding.current = null;
    form.setValue('addressId', added.id);
  }, [form, sites]);

  function addSite(): void {
    knownBeforeAdding.current = sites.map(({ id }) => id);
    router.push('/addresses/new');
  }

  return (
    <Column gap="none">
      <ChoiceField
        control={form.control}
        name="addressId"
        label={t('orders.destination')}
        choices={sites.map(({ id, label, line, city }) => ({
          value: id,
          label,
          detail: [inOwnOrder(line), cityName(city)].join(t('ordering.listSeparator')),
          icon: MapPin,
        }))}
      />
      <Button kind="link" icon={Plus} label={t('ordering.checkout.addSite')} onPress={addSite} />
    </Column>
  );
}

interface PaymentChoiceProps {
  form: CheckoutForm;
  cashOnlyVendors: string[];
}

export function PaymentChoice({ form, cashOnlyVendors }: PaymentChoiceProps): ReactNode {
  const { t } = useTranslation();
  const vendors = cashOnlyVendors.join(t('ordering.listSeparator'));
  return (
    <ChoiceField
      control={form.control}
      name="paymentMethod"
      label={t('ordering.checkout.payment')}
      choices={[
        {
          value: 'cod',
          icon: Banknote,
          label: t('ordering.checkout.cod'),
          detail: t('ordering.checkout.codDetail'),
        },
        {
          value: 'transfer',
          icon: Landmark,
          label: t('ordering.checkout.transfer'),
          detail: vendors
            ? t('ordering.checkout.noTransfer', { vendors })
            : t('ordering.checkout.transferDetail'),
          disabled: vendors !== '',
        },
      ]}
    />
  );
}
