import { formatMad, type ReorderedLine } from '@tajhiz/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { Button, Card, Notice, Sheet, Text } from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { nameIn } from '@/lib/typesetting';
import { useDeliverTo, useLanguage } from '@/stores/preferences';
import type { NamedPastLine, Reorder } from './useReorder';

interface ChangedLineProps {
  change: ReorderedLine<NamedPastLine>;
  onCompare: () => void;
}

function ChangedLine({ change, onCompare }: ChangedLineProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const cityName = useCityName();
  const city = useDeliverTo();
  const { line, offer, quantity, changes } = change;
  const facts = {
    before: formatMad(line.unitPriceMad, language),
    now: offer && formatMad(offer.priceMad, language),
    stock: quantity,
    wanted: line.quantity,
    city: city && cityName(city),
  };
  return (
    <Card>
      <Text voice="strong">{nameIn(language, line.productName, line.productNameAr)}</Text>
      {changes.map(
        (flag) =>
          flag !== 'stock_changed' && (
            <Notice
              key={flag}
              tone={quantity === 0 ? 'danger' : 'warning'}
              message={t(`orders.again.changes.${flag}`, facts)}
            />
          ),
      )}
      <Button kind="link" label={t('orders.again.compare')} onPress={onCompare} />
    </Card>
  );
}

/** Says what changed since last time. Choosing another vendor is left to the buyer. */
export function ReorderSheet({ reorder }: { reorder: Reorder }): ReactNode {
  const { t } = useTranslation();
  const { report, closeReport } = reorder;
  const added = report?.filter(({ quantity }) => quantity > 0).length ?? 0;

  const leaveFor = (go: () => void) => (): void => {
    closeReport();
    go();
  };

  return (
    <Sheet open={report !== null} onClose={closeReport} title={t('orders.again.changedTitle')}>
      <Text ink="soft">
        {added > 0 ? t('orders.again.added', { count: added }) : t('orders.again.noneAdded')}
      </Text>
      {report
        ?.filter(({ changes }) => changes.length > 0)
        .map((change) => (
          <ChangedLine
            key={change.line.offerId}
            change={change}
            onCompare={leaveFor(() => router.push(`/products/${change.line.productId}/offers`))}
          />
        ))}
      {added > 0 && (
        <Button label={t('orders.again.seeCart')} onPress={leaveFor(() => goToTab('/cart'))} />
      )}
    </Sheet>
  );
}
