import { planReorder, type PastLine, type ReorderedLine } from '@tajhiz/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { showToast } from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { putInCart, useCartStore } from '@/stores/cart';
import { useDeliverTo } from '@/stores/preferences';
import { useAction } from './useAction';

export interface NamedPastLine extends PastLine {
  productId: string;
  productName: string;
  productNameAr: string | null;
}

export interface Reorder {
  run: (lines: readonly NamedPastLine[]) => void;
  busy: boolean;
  /** Set while there is a difference from last time to tell. */
  report: ReorderedLine<NamedPastLine>[] | null;
  closeReport: () => void;
}

/** Quantities are set, not added, so a second tap changes nothing. A larger one is left alone. */
function refillCart(plan: readonly ReorderedLine[]): boolean {
  const { lines } = useCartStore.getState();
  return putInCart(
    plan.flatMap(({ offer, quantity }) =>
      offer && quantity > 0
        ? [{ offer, quantity: Math.max(quantity, lines[offer.id]?.quantity ?? 0) }]
        : [],
    ),
  );
}

/** Puts past lines back in the cart, from the same vendor and at today's prices. */
export function useReorder(): Reorder {
  const { t } = useTranslation();
  const city = useDeliverTo();
  const [report, setReport] = useState<Reorder['report']>(null);
  const { run, busy } = useAction(
    (lines: readonly NamedPastLine[]) =>
      api.listCartOffers({ query: { id: lines.map((line) => line.offerId) } }),
    ({ items }, lines) => {
      const plan = planReorder(lines, items, city);
      if (!refillCart(plan)) showToast({ message: t('orders.again.cartFull'), failed: true });
      else if (plan.some(({ changes }) => changes.length > 0)) setReport(plan);
      else {
        showToast({
          message: t('orders.again.added', { count: plan.length }),
          action: { label: t('orders.again.seeCart'), onPress: () => goToTab('/cart') },
        });
      }
    },
  );
  return { run, busy, report, closeReport: () => setReport(null) };
}
