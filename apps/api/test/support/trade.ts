import { addOffer, placeOrders } from './ordering';
import { newBuyer, newVendorUser } from './people';

const ROUTES_TO = {
  placed: [],
  confirmed: ['confirmed'],
  shipped: ['confirmed', 'shipped'],
  delivered: ['confirmed', 'shipped', 'delivered'],
  rejected: ['rejected'],
  cancelled: ['cancelled'],
};

/** A buyer, an offer, and a user who answers for its vendor. */
export async function openTrade(server, offerColumns = {}, buyerOptions = {}) {
  const offer = await addOffer(server, { onHand: 500, ...offerColumns });
  const buyer = await newBuyer(server, buyerOptions);
  const seller = await newVendorUser(server, offer.vendorId);

  const move = ({ id }, status, more = {}) =>
    status === 'cancelled'
      ? buyer.api.cancelOwnOrder({ params: { id } })
      : seller.api.moveVendorOrder({
          params: { id },
          body: { status, reason: 'Rupture', ...more },
        });

  async function order(status = 'placed', wanted = [[offer, 2]], choices = {}) {
    let [current] = (await placeOrders(buyer.api, wanted, choices)).orders;
    for (const next of ROUTES_TO[status]) current = await move(current, next);
    return current;
  }

  return { offer, buyer, seller, move, order };
}

export async function shelfOf(server, offer) {
  return (await server.sql('select on_hand, reserved from offers where id = $1', [offer.id]))[0];
}

/** The HTTP status of a call. */
export const outcomeOf = (call) =>
  call.then(
    () => 200,
    (failure) => failure.status,
  );
