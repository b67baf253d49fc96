/** Everything that buyers and vendors can leave on a server. */
import {
  addDevice,
  askAbout,
  checkoutCall,
  fillCart,
  placeOrders,
  TEST_PASSWORD,
} from '@tajhiz/api/testing';

const PATHS = [
  ['confirmed'],
  ['confirmed', 'shipped'],
  ['confirmed', 'shipped', 'delivered'],
  ['rejected'],
];

export function moveAsSeller(seller, { id }, status) {
  const body = { status, reason: 'Rupture de stock', trackingNumber: 'CTM-77120' };
  return seller.api.moveVendorOrder({ params: { id }, body });
}

async function orderInEveryStatus(buyer, seller, { oven, smallOven }) {
  const order = async (choices = {}) =>
    (
      await placeOrders(
        buyer.api,
        [
          [oven, 1],
          [smallOven, 2],
        ],
        choices,
      )
    ).orders[0];
  for (const path of PATHS) {
    const placed = await order({ paymentMethod: 'transfer', note: 'Avant 11 h' });
    for (const status of path) await moveAsSeller(seller, placed, status);
  }
  await buyer.api.cancelOwnOrder({ params: { id: (await order()).id } });
  return order();
}

async function requestInEveryStatus(buyer, seller, { listingId, oven, smallOven }, order) {
  const ask = async (fields) => ({ params: { id: (await askAbout(buyer.api, fields)).id } });
  await buyer.api.closeOwnRequest(await ask({ listingId }));
  await ask({ offerId: oven.id, contactMethod: 'phone' });
  await seller.api.openVendorRequest(await ask({ orderId: order.id }));
  await seller.api.replyToVendorRequest({
    ...(await ask({ offerId: smallOven.id, budgetMad: '14000.00' })),
    headers: {},
    body: { message: 'نعم، متوفر في فاس' },
  });
}

export async function trade({ buyer, seller, leaver }, shop) {
  const { oven, smallOven, withdrawn, listingId } = shop;
  const pushToken = await addDevice(buyer.api);
  await buyer.api.setNoticeSwitch({ body: { kind: 'requests', channel: 'email', enabled: false } });
  await buyer.api.addAddress({
    body: {
      label: 'Laboratoire',
      line: 'درب الميتر 4',
      city: 'ain-leuh',
      directions: 'Porte verte',
      contactName: 'Chef de cuisine',
      contactPhone: '0535123456',
      premises: { supply: 'single_phase', amperes: 16, gas: 'butane', doorMm: 800 },
    },
  });
  for (const targetId of [oven.productId, withdrawn.productId]) {
    await buyer.api.addFavorite({ body: { targetType: 'product', targetId } });
  }
  await buyer.api.addFavorite({ body: { targetType: 'listing', targetId: listingId } });

  const placed = await orderInEveryStatus(buyer, seller, shop);
  await requestInEveryStatus(buyer, seller, shop, placed);
  await fillCart(buyer.api, [oven, 1]);
  const checkout = await checkoutCall(buyer.api);
  const { groupId } = await buyer.api.checkOutCart(checkout);
  await fillCart(buyer.api, [smallOven, 2]);

  await placeOrders(leaver.api, [[smallOven, 1]]);
  await leaver.api.saveLanguage({ body: { language: 'ar' } });
  const { eraseAt } = await leaver.api.requestDeletion({ body: { password: TEST_PASSWORD } });
  return { pushToken, placed, lastCheckout: { call: checkout, groupId }, eraseAt };
}
