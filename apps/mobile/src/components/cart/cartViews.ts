/** Narrow views of the cart, so that an edit renders its own row and the totals, not the list. */
import { priceCart, type PricedCart, type VendorGroup } from '@tajhiz/rules';
import { useShallow } from 'zustand/react/shallow';
import { useCartStore, type LinesByOffer } from '@/stores/cart';

const pricedCarts = new WeakMap<LinesByOffer, PricedCart>();

/** The city changes flags only, never an amount, so the totals are worked out once without it. */
function priced(lines: LinesByOffer): PricedCart {
  const cart = pricedCarts.get(lines) ?? priceCart(Object.values(lines), null);
  pricedCarts.set(lines, cart);
  return cart;
}

export function useCartView<View>(pick: (cart: PricedCart) => View): View {
  return useCartStore(useShallow((state) => pick(priced(state.lines))));
}

export function useVendorView<View>(
  vendorId: string,
  pick: (group: VendorGroup) => View,
): View | undefined {
  return useCartView(({ groups }) => {
    const group = groups.find((candidate) => candidate.vendorId === vendorId);
    return group && pick(group);
  });
}

/** Each vendor's subtotal without this product, so that adding one of its offers moves no quote. */
export function useSubtotalsBeside(productId: string): Record<string, string> {
  return useCartStore(
    useShallow(({ lines }) => {
      const others = Object.values(lines).filter((line) => line.offer.productId !== productId);
      const { groups } = priceCart(others, null);
      return Object.fromEntries(groups.map((group) => [group.vendorId, group.subtotalMad]));
    }),
  );
}

export function useCartLineCount(): number {
  return useCartStore((cart) => Object.keys(cart.lines).length);
}
