import type { OrderStatus } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusSeal } from '@/components/ui';
import type { Tone } from '@/theme';

const TONES: Record<OrderStatus, Tone> = {
  placed: 'neutral',
  confirmed: 'info',
  shipped: 'warning',
  delivered: 'success',
  cancelled: 'neutral',
  rejected: 'danger',
};

export function OrderStatusSeal({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusSeal label={t(`orders.status.${status}`)} tone={TONES[status]} />;
}
