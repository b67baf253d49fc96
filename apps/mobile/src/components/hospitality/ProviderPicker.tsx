import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useListingProviders } from '@/api/listings';
import { PickerScreen } from '@/components/ui';
import { goBack } from '@/lib/navigation';

/** Who the picker answers. A link straight to it has nobody. */
const useAsker = create<{ onChoose?: (id: string) => void }>(() => ({}));

export function chooseProvider(onChoose: (id: string) => void): void {
  useAsker.setState({ onChoose });
  router.push('/listings/provider');
}

export function ProviderPicker(): ReactNode {
  const { t } = useTranslation();
  const { onChoose } = useAsker();
  const providers = useListingProviders();
  if (!onChoose) return <Redirect href="/services" />;
  return (
    <PickerScreen
      title={t('hospitality.provider')}
      searchLabel={t('hospitality.filters.searchProvider')}
      query={providers}
      labelOf={({ name }) => name}
      namesOf={({ name }) => [name]}
      selected={null}
      onChoose={(id) => {
        onChoose(id);
        goBack();
      }}
    />
  );
}
