import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTiles } from '@/components/hospitality/SectionTiles';
import { RequestsChip } from '@/components/requests/requestEntries';
import { Screen } from '@/components/ui';

export default function ServicesTab(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('common.tabs.services')} actions={<RequestsChip />}>
      <SectionTiles />
    </Screen>
  );
}
