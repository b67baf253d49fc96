import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionPreview } from '@/api/erasure';
import { AccountGate } from '@/components/account';
import { LoadedFor } from '@/components/account/LoadedFor';
import { DeletionForm } from '@/components/erasure/DeletionForm';

export default function AccountDeletionRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useDeletionPreview();
  return (
    <AccountGate title={t('erasure.title')}>
      <LoadedFor title={t('erasure.title')} query={query}>
        {(preview) => <DeletionForm preview={preview} />}
      </LoadedFor>
    </AccountGate>
  );
}
