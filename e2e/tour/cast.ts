import {
  askAbout,
  demoUser,
  fillCart,
  newBuyer,
  placeOrders,
  signedUpUser,
} from '@tajhiz/api/testing';
import { randomUUID } from 'node:crypto';
import { test as onDemo } from '../support';

const sessionOf = (user) => ({ token: user.token, user });
const LONG_NAMES = {
  profile: { businessName: 'Grand Hôtel des Voyageurs et de la Gare', businessType: 'hotel' },
  address: { label: 'Restaurant du rez-de-chaussée' },
};

/** Adds to the demo what the tour needs: the people who take it, and the ids in its paths. */
async function gatherCast(server) {
  const product = async (model) =>
    (await server.guest.listProducts({ query: { q: model } })).items.find((p) => p.model === model);
  async function offerOf(model, vendorName) {
    const { items } = await server.guest.listOffers({ params: await product(model) });
    return items.find((offer) => offer.vendorName === vendorName);
  }
  const ovens = await Promise.all(['FM-623', 'TX-611M', 'C4-V', 'FM-1011X'].map(product));
  const oven = await offerOf('FM-623', 'Saïss Équipement');
  const glasses = await offerOf('Beldi-12', 'Saïss Équipement');
  const bleach = await offerOf('JV5', 'Nakaa Hygiène');
  const categories = (await server.guest.listCategories()).items;
  const [listing] = (await server.guest.listListings({ query: { section: 'rental' } })).items;

  const [buyer, vendor] = [await demoUser(server, 'buyer'), await demoUser(server, 'vendor')];
  await demoUser(server, 'buyer'); // A second device, for the list of them.
  const orders = (await buyer.api.listOwnOrders()).items;
  const orderThatIs = (status) => orders.find((order) => order.status === status).id;
  await fillCart(buyer.api, [oven, 1], [glasses, 4], [bleach, 6]);
  await buyer.api.addFavorite({ body: { targetType: 'product', targetId: ovens[1].id } });
  await buyer.api.addFavorite({ body: { targetType: 'listing', targetId: listing.id } });
  await askAbout(buyer.api, { listingId: listing.id, budgetMad: '4500.00' });
  const request = await askAbout(buyer.api, { offerId: oven.id, contactMethod: 'phone' });
  const message = 'Oui, il reste deux fours au dépôt. Nous pouvons l’installer la même semaine.';
  await vendor.api.replyToVendorRequest({ params: request, body: { message } });

  const hotel = await newBuyer(server, LONG_NAMES);
  const key = randomUUID();
  const wanted = [glasses, bleach].map((offer) => [offer, 2]);
  const placed = await placeOrders(hotel.api, wanted, { key, paymentMethod: 'transfer' });
  const confirmed = placed.orders.find((order) => order.vendorId === vendor.vendorId);
  await vendor.api.moveVendorOrder({ params: confirmed, body: { status: 'confirmed' } });
  await fillCart(hotel.api, [{ ...oven, priceMad: '27500.00' }, 1], [glasses, 999]);

  const leaver = await newBuyer(server);
  await placeOrders(leaver.api, [[bleach, 1]]);
  await leaver.api.requestDeletion({ body: { password: leaver.password } });
  const { email, password } = leaver;

  return {
    sessions: {
      admin: sessionOf(await demoUser(server, 'admin')),
      buyer: sessionOf(buyer),
      vendor: sessionOf(vendor),
      hotel: sessionOf(hotel),
      newcomer: sessionOf(await signedUpUser(server)),
      leaver: await server.guest.signIn({ body: { email, password } }),
    },
    ovens: ovens.map(({ id }) => id),
    ids: {
      oven: ovens[0].id,
      bigOven: ovens[3].id,
      glasses: glasses.productId,
      ovens: ovens[0].categoryId,
      aisle: categories.find(({ parentId }) => parentId === null).id,
      listing: listing.id,
      request: request.id,
      address: (await buyer.api.listAddresses()).items[0].id,
      placed: orderThatIs('placed'),
      shipped: orderThatIs('shipped'),
      rejected: orderThatIs('rejected'),
      restocked: orders.find(({ vendorName }) => vendorName === 'Emballages Zenata').id,
      confirmed: confirmed.id,
      checkout: key,
      unknown: randomUUID(),
    },
  };
}

/** A worker fixture of its own gives a tour its own server, where it may change the demo's data. */
export const test = onDemo.extend({
  cast: [
    async ({ server }, provide) => provide(await gatherCast(server)),
    { scope: 'worker', timeout: 300_000 },
  ],
});
