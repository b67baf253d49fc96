import { MAX_ADDRESSES } from '@tajhiz/contract';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddresses } from '@/api/account';
import { AccountGate } from '@/components/account';
import { AddressCard } from '@/components/account/AddressCard';
import { BlankState, Button, QueryView, Screen } from '@/components/ui';

export default function AddressesRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useAddresses();
  const count = query.data?.length ?? 0;
  const title = t('account.addresses.title');
  const add = { label: t('account.addresses.add'), onPress: () => router.push('/addresses/new') };
  return (
    <AccountGate title={title}>
      <Screen
        title={title}
        backTo="/account"
        footer={count > 0 && count < MAX_ADDRESSES && <Button icon={Plus} {...add} />}
      >
        <QueryView query={query}>
          {(sites) =>
            sites.length > 0 ? (
              sites.map((site) => <AddressCard key={site.id} site={site} />)
            ) : (
              <BlankState
                icon={MapPin}
                title={t('account.addresses.emptyTitle')}
                message={t('account.addresses.emptyMessage')}
                action={add}
              />
            )
          }
        </QueryView>
      </Screen>
    </AccountGate>
  );
}
