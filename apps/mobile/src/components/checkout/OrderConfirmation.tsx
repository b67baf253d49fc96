import type { OrderSlip } from '@tajhiz/contract';
import { toCentimes, toMad } from '@tajhiz/rules';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { concludeCheckout, useCheckoutOutcome } from '@/api/checkout';
import { useOrderSlip } from '@/api/orders';
import { offerPush } from '@/components/notices/pushPermission';
import { OrderCard } from '@/components/orders/OrderCard';
import { TransferDetails } from '@/components/orders/TransferDetails';
import {
  BlankState,
  Button,
  Column,
  Icon,
  Price,
  RetryBanner,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { RADIUS, SPACE, themedStyles } from '@/theme';

/** Comes down like a rubber stamp. */
const STAMPING = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 1.7 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: 280,
  animationTimingFunction: 'ease-out',
} as const;

function PlacedHead({ orders }: { orders: OrderSlip[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const still = useReducedMotion();
  const count = orders.length;
  const total = orders.reduce((sum, order) => sum + toCentimes(order.totalMad), 0);
  const method = orders[0]?.paymentMethod ?? 'cod';
  useEffect(() => void offerPush(), []);
  return (
    <Column gap="sm" align="center" style={styles.head}>
      <Animated.View style={[styles.stamp, !still && STAMPING]}>
        <Icon icon={Check} size={34} ink="success" />
      </Animated.View>
      <Text role="heading" aria-level={1} aria-live="polite" voice="title" align="center">
        {t('ordering.outcome.placed', { count })}
      </Text>
      <Column gap="none" align="center">
        <Text voice="eyebrow" ink="faint" align="center">
          {t(`orders.totalBy.${method}`)}
        </Text>
        <Price voice="hero" mad={toMad(total)} testID="placed-total" />
      </Column>
      <Text ink="soft" align="center">
        {t(`ordering.outcome.next.${method}`, { count })}
      </Text>
    </Column>
  );
}

/** Follows the order from here on: one that is cancelled must stop inviting a transfer. */
function PlacedOrder({ placed }: { placed: OrderSlip }): ReactNode {
  const order = useOrderSlip('buyer', placed.id).data ?? placed;
  return (
    <>
      <OrderCard order={order} party="buyer" />
      <TransferDetails order={order} />
    </>
  );
}

/** Says nothing about a checkout until the server has said what became of its key. */
export function OrderConfirmation({ checkoutKey }: { checkoutKey: string }): ReactNode {
  const { t } = useTranslation();
  const query = useCheckoutOutcome(checkoutKey);
  const outcome = query.data;
  useEffect(() => {
    if (outcome) concludeCheckout(checkoutKey, outcome);
  }, [checkoutKey, outcome]);

  if (!outcome) {
    return (
      <Screen title={t('orders.one')} backTo="/cart" top={<RetryBanner query={query} />}>
        <BlankState
          icon={Hourglass}
          title={t('ordering.outcome.checking')}
          message={t('ordering.outcome.checkingMessage')}
        />
      </Screen>
    );
  }
  if (outcome.orders.length === 0) {
    return (
      <Screen title={t('orders.one')} backTo="/cart">
        <BlankState
          failed
          icon={CircleAlert}
          title={t('ordering.outcome.notPlaced')}
          message={t('ordering.outcome.notPlacedMessage')}
          action={{
            label: t('ordering.outcome.resume'),
            onPress: () => router.replace('/checkout'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      backTo="/cart"
      footer={
        <Row align="stretch">
          <Button
            kind="secondary"
            label={t('ordering.outcome.keepShopping')}
            onPress={() => goToTab('/')}
          />
          <Button
            fill
            label={t('ordering.outcome.myOrders')}
            onPress={() => router.replace('/orders')}
          />
        </Row>
      }
    >
      <PlacedHead orders={outcome.orders} />
      {[...outcome.orders]
        .sort((a, b) => (a.vendorName < b.vendorName ? -1 : 1))
        .map((order) => (
          <PlacedOrder key={order.id} placed={order} />
        ))}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  head: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.sm },
  stamp: {
    padding: SPACE.lg,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: palette.tones.success.ink,
    backgroundColor: palette.tones.success.fill,
  },
}));
