import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddresses } from '@/api/account';
import { AccountGate } from '@/components/account';
import { AddressEditor } from '@/components/account/AddressEditor';
import { LoadedFor } from '@/components/account/LoadedFor';
import { BlankState, Screen } from '@/components/ui';

/** `/addresses/new` adds one. */
export default function AddressRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t(id === 'new' ? 'account.address.new' : 'account.address.edit');
  return (
    <AccountGate title={title}>
      <LoadedFor title={title} query={useAddresses()}>
        {(sites) => {
          const site = sites.find((candidate) => candidate.id === id);
          if (site || id === 'new') return <AddressEditor site={site} sites={sites} />;
          return (
            <Screen title={title} backTo="/addresses">
              <BlankState icon={MapPinOff} title={t('account.address.removed')} />
            </Screen>
          );
        }}
      </LoadedFor>
    </AccountGate>
  );
}
