import { useEffect } from 'react';
import { useCartSync } from '@/api/cart';
import { useCartStore } from '@/stores/cart';

/** Long enough for a run of taps on a stepper to leave as one request. */
const PAUSE_MS = 400;

/** Keeps the cart in step with the server for as long as the app runs. */
export function CartKeeper(): null {
  const { refetch } = useCartSync();
  const lastEditAt = useCartStore((cart) =>
    Object.keys(cart.unsent).length > 0 ? cart.lastEditAt : null,
  );
  useEffect(() => {
    if (lastEditAt === null) return;
    const timer = setTimeout(() => void refetch(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [lastEditAt, refetch]);
  return null;
}
