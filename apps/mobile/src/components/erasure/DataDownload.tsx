import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { useAction } from '@/components/orders/useAction';
import { Button, MenuRow } from '@/components/ui';
import { shareFile } from '@/lib/shareFile';

function useDataDownload(): { busy: boolean; start: () => void } {
  const { t } = useTranslation();
  const { run, busy } = useAction(
    () => api.exportMyData(),
    (content) =>
      shareFile({ name: t('erasure.download.file'), mimeType: 'application/json', content }),
  );
  return { busy, start: () => run(undefined) };
}

export function DownloadRow(): ReactNode {
  const { t } = useTranslation();
  const { busy, start } = useDataDownload();
  return (
    <MenuRow
      icon={Download}
      label={t('erasure.download.action')}
      value={busy ? t('erasure.download.busy') : undefined}
      aria-busy={busy}
      onPress={busy ? undefined : start}
    />
  );
}

export function DownloadButton(): ReactNode {
  const { t } = useTranslation();
  const { busy, start } = useDataDownload();
  return (
    <Button
      kind="secondary"
      icon={Download}
      label={t('erasure.download.action')}
      busy={busy}
      onPress={start}
    />
  );
}
