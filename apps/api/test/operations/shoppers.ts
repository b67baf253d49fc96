import { CallFailure } from '@tajhiz/contract';
import { setTimeout as delay } from 'node:timers/promises';
import { expect } from 'vitest';
import {
  addDevice,
  checkedCaller,
  checkoutCall,
  demoUser,
  fillCart,
  siteAt,
  verifiedBuyer,
} from '../support';

const BUYERS = 6;
const CHECKOUTS_PER_FAULT = 27;

/** The best-stocked of a vendor's cheapest offers that reach the buyers. */
async function plentifulOffer(guest, vendor) {
  const { items } = await guest.listProducts({ query: { vendor, sort: 'price' } });
  const lists = await Promise.all(items.map(({ id }) => guest.listOffers({ params: { id } })));
  return lists
    .flatMap((list) => list.items)
    .filter((offer) => offer.vendorId === vendor)
    .filter((offer) => offer.deliversEverywhere || offer.deliveryCities.includes('fes'))
    .sort((a, b) => b.stock - a.stock)[0];
}

/** Buyers who all compete for two offers, of which one is the demo vendor's. */
export async function startShopping(fleet) {
  const site = siteAt(fleet.nextUrl(0));
  const vendor = await demoUser(site, 'vendor');
  const pushToken = await addDevice(vendor.api);
  const [rival] = (await site.guest.listVendors()).items.filter(({ name }) => /Hygi/.test(name));
  const offers = await Promise.all(
    [vendor.vendorId, rival.id].map((id) => plentifulOffer(site.guest, id)),
  );
  const buyers = await Promise.all(
    Array.from({ length: BUYERS }, () => verifiedBuyer(site, fleet.mailbox)),
  );
  const confirmed = [];
  let wanted = 0;
  let turn = 0;

  /** Repeats a call that got no answer, as the app does. Any refusal fails the test. */
  async function insist(buyer, server, call) {
    for (let tries = 0; ; tries += 1) {
      try {
        return await call(checkedCaller(server?.url ?? fleet.nextUrl(turn++), buyer.token));
      } catch (error) {
        if (!(error instanceof CallFailure) || ![null, 503].includes(error.status) || tries > 600)
          throw error;
        await delay(100);
      }
    }
  }

  /** Through the one server named, or else through each in turn. */
  async function checkOut(buyer, server?) {
    await insist(buyer, server, (api) => fillCart(api, ...offers.map((offer) => [offer, 1])));
    const call = await insist(buyer, server, checkoutCall);
    const placed = await insist(buyer, server, (api) => api.checkOutCart(call));
    confirmed.push({ ...placed, buyer });
    return placed.orders.find((order) => order.vendorId === vendor.vendorId);
  }

  async function shop(buyer) {
    while (wanted > 0) {
      wanted -= 1;
      await checkOut(buyer);
    }
  }

  return {
    buyers,
    vendor: { ...vendor, pushToken },
    confirmed,
    checkOut,
    /** Causes the fault in the middle of a run of checkouts, and waits for both to end. */
    async through(fault) {
      const before = confirmed.length;
      wanted = CHECKOUTS_PER_FAULT;
      const shopping = Promise.all(buyers.map(shop));
      const struck = expect
        .poll(() => confirmed.length, { timeout: 90_000, interval: 1 })
        .toBeGreaterThan(before + 2)
        .then(fault);
      await Promise.all([shopping, struck]);
    },
  };
}
