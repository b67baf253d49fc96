import { withProof, type IdentityProof } from '@tajhiz/contract';
import { spellDate } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/api/account';
import { leaveForGood, type DeletionPreview } from '@/api/erasure';
import { ProofFields } from '@/components/account';
import { FormScreen, useSchemaForm } from '@/components/form';
import { Card, LeaderRow, SectionHeading, showToast, Text } from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { useLanguage } from '@/stores/preferences';
import { DownloadButton } from './DataDownload';
import { ErasureDate } from './ErasureDate';
import { OpenOrders } from './OpenOrders';

const proofForm = withProof({});
const COUNTED = ['addresses', 'favorites', 'cartLines', 'requests'] as const;

function Consequences({ preview }: { preview: DeletionPreview }): ReactNode {
  const { t } = useTranslation();
  const sells = Boolean(useProfile().data?.vendorId);
  return (
    <Card>
      <SectionHeading title={t('erasure.erased.heading')} />
      <Text ink="soft">{t('erasure.erased.profile')}</Text>
      {COUNTED.map((kind) => (
        <LeaderRow key={kind} testID={`erased-${kind}`} label={t(`erasure.erased.${kind}`)}>
          {preview[kind]}
        </LeaderRow>
      ))}
      <SectionHeading title={t('erasure.kept.heading')} />
      <LeaderRow testID="kept-orders" label={t('erasure.kept.orders')}>
        {preview.orders}
      </LeaderRow>
      <Text voice="caption" ink="soft">
        {t('erasure.kept.invoices')}
      </Text>
      {sells && (
        <Text voice="caption" ink="soft">
          {t('erasure.kept.vendor')}
        </Text>
      )}
    </Card>
  );
}

export function DeletionForm({ preview }: { preview: DeletionPreview }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useSchemaForm(proofForm, {});

  async function leave(proof: IdentityProof): Promise<void> {
    const date = spellDate(await leaveForGood(proof), language, 'day');
    goToTab('/account');
    showToast({ message: t('erasure.requested', { date }) });
  }

  return (
    <FormScreen
      danger
      title={t('erasure.title')}
      backTo="/account"
      form={form}
      guarded={false}
      submitLabel={t('erasure.title')}
      onSubmit={leave}
    >
      <ErasureDate eraseAt={preview.eraseAt} note={t('erasure.untilThen')} />
      <Consequences preview={preview} />
      <OpenOrders />
      <DownloadButton />
      <SectionHeading title={t('account.proof.heading')} />
      <ProofFields form={form} />
    </FormScreen>
  );
}
