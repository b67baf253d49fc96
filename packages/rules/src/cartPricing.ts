/** Prices and flags a cart. The server charges by it, and the phone shows the same offline. */
import { obstaclesToOrdering } from './availability';
import type { CartLine } from './cartEdits';
import { deliveryFeeFor, type DeliveryArea, type DeliveryTerms } from './delivery';
import { toCentimes, toMad } from './money';

/** What a cart needs to know about an offer, its product and its vendor. */
export interface CartOffer extends DeliveryTerms, DeliveryArea {
  id: string;
  productId: string;
  productName: string;
  productNameAr: string | null;
  imageKey: string | null;
  vendorId: string;
  vendorName: string;
  acceptsTransfer: boolean;
  priceMad: string;
  stock: number;
  deliveryDays: number;
  /** False once the offer, its product or its vendor is archived. */
  available: boolean;
}

export const CART_FLAGS = [
  'withdrawn',
  'city_not_served',
  'out_of_stock',
  'short_stock',
  'price_changed',
  'stock_changed',
] as const;
export type CartFlag = (typeof CART_FLAGS)[number];
export type BlockingFlag = Exclude<CartFlag, 'stock_changed'>;

export interface OfferedLine<Offer extends CartOffer = CartOffer> extends CartLine {
  offer: Offer;
}

interface LinePrice {
  unitPriceMad: string;
  lineTotalMad: string;
  flags: CartFlag[];
}
export type PricedLine<Line extends OfferedLine = OfferedLine> = Line & LinePrice;

export interface VendorGroup<Line extends OfferedLine = OfferedLine> {
  vendorId: string;
  vendorName: string;
  lines: PricedLine<Line>[];
  subtotalMad: string;
  deliveryFeeMad: string;
  totalMad: string;
  /** What is still to be bought from this vendor before delivery is free. */
  shortOfFreeDeliveryMad: string | null;
  /** The longest delay among the lines. */
  deliveryDays: number;
}

export interface PricedCart<Line extends OfferedLine = OfferedLine> {
  groups: VendorGroup<Line>[];
  subtotalMad: string;
  deliveryFeeMad: string;
  totalMad: string;
}

export function blocksCheckout(flag: CartFlag): flag is BlockingFlag {
  return flag !== 'stock_changed';
}

function flagsOf(line: OfferedLine, city: string | null): CartFlag[] {
  const { offer, quantity, priceAtAdd, stockAtAdd } = line;
  if (!offer.available) return ['withdrawn'];
  const flags: CartFlag[] = obstaclesToOrdering(offer, quantity, city);
  if (toCentimes(priceAtAdd) !== toCentimes(offer.priceMad)) flags.push('price_changed');
  const stockMoved = (stockAtAdd ?? offer.stock) !== offer.stock;
  if (stockMoved && offer.stock >= quantity) flags.push('stock_changed');
  return flags;
}

/** A line costs the offer's current price, and nothing once the offer is withdrawn. */
export function priceLine<Line extends OfferedLine>(
  line: Line,
  city: string | null,
): PricedLine<Line> {
  const { priceMad, available } = line.offer;
  return {
    ...line,
    unitPriceMad: priceMad,
    lineTotalMad: toMad(available ? toCentimes(priceMad) * line.quantity : 0),
    flags: flagsOf(line, city),
  };
}

function sumOf(amounts: string[]): number {
  return amounts.reduce((sum, amount) => sum + toCentimes(amount), 0);
}

function priceGroup<Line extends OfferedLine>(
  unpriced: [Line, ...Line[]],
  city: string | null,
): VendorGroup<Line> {
  const lines = unpriced.map((line) => priceLine(line, city));
  const onSale = unpriced.filter((line) => line.offer.available);
  // A phone keeps a withdrawn offer as it last saw it, so a live one has the fresher terms.
  const { offer: terms } = onSale[0] ?? unpriced[0];
  const subtotal = sumOf(lines.map((line) => line.lineTotalMad));
  const fee = deliveryFeeFor(terms, subtotal);
  const threshold = fee > 0 ? terms.freeDeliveryFromMad : null;
  return {
    vendorId: terms.vendorId,
    vendorName: terms.vendorName,
    lines,
    subtotalMad: toMad(subtotal),
    deliveryFeeMad: toMad(fee),
    totalMad: toMad(subtotal + fee),
    shortOfFreeDeliveryMad: threshold === null ? null : toMad(toCentimes(threshold) - subtotal),
    deliveryDays: Math.max(0, ...onSale.map((line) => line.offer.deliveryDays)),
  };
}

/** By name, so that no edit or sync ever moves a line under the buyer's thumb. */
function inShelfOrder({ offer: a }: OfferedLine, { offer: b }: OfferedLine): number {
  const key = (['vendorName', 'productName', 'id'] as const).find((name) => a[name] !== b[name]);
  if (!key) return 0;
  return a[key] < b[key] ? -1 : 1;
}

/** With no city, whether each line can be delivered is left unjudged. */
export function priceCart<Line extends OfferedLine>(
  lines: readonly Line[],
  city: string | null,
): PricedCart<Line> {
  const byVendor = new Map<string, [Line, ...Line[]]>();
  for (const line of [...lines].sort(inShelfOrder)) {
    const group = byVendor.get(line.offer.vendorId);
    if (group) group.push(line);
    else byVendor.set(line.offer.vendorId, [line]);
  }
  const groups = [...byVendor.values()].map((group) => priceGroup(group, city));
  const subtotal = sumOf(groups.map((group) => group.subtotalMad));
  const fees = sumOf(groups.map((group) => group.deliveryFeeMad));
  return {
    groups,
    subtotalMad: toMad(subtotal),
    deliveryFeeMad: toMad(fees),
    totalMad: toMad(subtotal + fees),
  };
}

/** The lines that must be put right before the cart can be ordered. */
export function blockedLines<Line extends OfferedLine>(cart: PricedCart<Line>): PricedLine<Line>[] {
  return cart.groups.flatMap(({ lines }) =>
    lines.filter(({ flags }) => flags.some(blocksCheckout)),
  );
}

/** A bank transfer needs a RIB from every vendor in the cart. */
export function vendorsWithoutTransfer(cart: PricedCart): string[] {
  return cart.groups
    .filter(({ lines }) => lines.some(({ offer }) => offer.available && !offer.acceptsTransfer))
    .map((group) => group.vendorName);
}
