import type { PeriodSpending, SpendingHistory } from '@tajhiz/contract';
import { spellDate } from '@tajhiz/rules';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { useAction } from '@/components/orders/useAction';
import { Button, MenuGroup, MenuRow, Price, Sheet, Text } from '@/components/ui';
import { shareFile } from '@/lib/shareFile';
import { useLanguage } from '@/stores/preferences';

const RECENT_MONTHS = 4;

/** The CSV of a recent month or of a whole year, through the share sheet. */
export function AccountantExport({ history }: { history: SpendingHistory }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [choosing, setChoosing] = useState(false);
  const download = useAction(
    (period: string) => api.exportPurchases({ query: { period } }),
    (content, period) => shareFile({ name: `achats-${period}.csv`, mimeType: 'text/csv', content }),
  );

  const choice = ({ period, orderCount, totalMad }: PeriodSpending, label: string): ReactNode => (
    <MenuRow
      key={period}
      label={label}
      detail={t('orders.purchases.monthOrders', { count: orderCount })}
      end={<Price mad={totalMad} />}
      onPress={() => {
        setChoosing(false);
        download.run(period);
      }}
    />
  );
  const months = history.months
    .filter((month) => month.orderCount > 0)
    .reverse()
    .slice(0, RECENT_MONTHS);

  return (
    <>
      <Button
        compact
        kind="secondary"
        icon={FileSpreadsheet}
        label={t('orders.purchases.export')}
        busy={download.busy}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('orders.purchases.exportTitle')}
      >
        <Text ink="soft">{t('orders.purchases.exportHint')}</Text>
        <MenuGroup>
          {history.years.map((year) =>
            choice(year, t('orders.purchases.year', { year: year.period })),
          )}
        </MenuGroup>
        {months.length > 0 && (
          <MenuGroup>
            {months.map((month) => choice(month, spellDate(month.period, language, 'month')))}
          </MenuGroup>
        )}
      </Sheet>
    </>
  );
}
