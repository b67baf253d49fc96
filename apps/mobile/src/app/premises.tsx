import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddresses } from '@/api/account';
import { PremisesForm } from '@/components/specs/PremisesForm';
import { useCheckedAddress } from '@/components/specs/site';
import { Screen, Skeleton } from '@/components/ui';

export default function PremisesRoute(): ReactNode {
  const { t } = useTranslation();
  const addresses = useAddresses();
  const address = useCheckedAddress();
  if (addresses.isLoading) {
    return (
      <Screen title={t('specs.premises.title')}>
        <Skeleton />
      </Screen>
    );
  }
  return <PremisesForm key={address?.id} address={address} addresses={addresses.data ?? []} />;
}
