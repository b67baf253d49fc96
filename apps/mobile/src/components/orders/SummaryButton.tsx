import type { OrderSlip } from '@tajhiz/contract';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { Button } from '@/components/ui';
import { shareFile } from '@/lib/shareFile';
import { useLanguage } from '@/stores/preferences';
import { useAction } from './useAction';

export function SummaryButton({ order }: { order: OrderSlip }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const download = useAction(
    (id: string) => api.printOrderSummary({ params: { id }, query: { language } }),
    (content) => shareFile({ name: `${order.number}.pdf`, mimeType: 'application/pdf', content }),
  );
  return (
    <Button
      compact
      kind="secondary"
      icon={FileText}
      label={t('orders.summary')}
      busy={download.busy}
      onPress={() => download.run(order.id)}
    />
  );
}
