import {
  addListedOffer,
  addOffer,
  addSeller,
  fillCart,
  newBuyer,
  TEST_PASSWORD,
} from '@tajhiz/api/testing';
import { expect, expectAccessible, shown, test, wordsIn } from './support';

const t = wordsIn('fr');
const button = (page, name) => page.getByRole('button', { name, exact: true });
const sessionOf = (buyer) => ({ token: buyer.token, user: buyer });
const ordersOf = async (buyer) => (await buyer.api.listOwnOrders()).items;
const addButton = (page, offer) =>
  button(page, t('ordering.offers.addFrom', { vendor: offer.vendorName }));
const quantityField = (page, name) => page.getByLabel(t('ordering.cart.quantityOf', { name }));

async function quantitiesOf(buyer) {
  const lines = (await buyer.api.readCart()).groups.flatMap((group) => group.lines);
  return Object.fromEntries(lines.map((line) => [line.offer.productName, line.quantity]));
}

/** A buyer with two vendors in the cart, on the checkout screen. */
async function atCheckout(server, openApp) {
  const buyer = await newBuyer(server);
  const offers = [await addOffer(server), await addOffer(server)];
  await fillCart(buyer.api, [offers[0], 5], [offers[1], 1]);
  const page = await openApp('/checkout', { as: sessionOf(buyer) });
  await expect(page.getByTestId('checkout-total')).toHaveText('760,00 MAD');
  return { buyer, offers, page, confirm: button(page, t('ordering.checkout.confirm')) };
}

test('acceptance checks 2 and 4: two vendors’ offers become two groups, then two orders', async ({
  server,
  openApp,
}) => {
  const buyer = await newBuyer(server);
  const slow = await addOffer(server, {
    vendorId: await addSeller(server, { freeDeliveryFromMad: '500.00' }),
    priceMad: '324.00',
    deliveryDays: 6,
  });
  const { productId } = slow;
  const fast = await addOffer(server, { productId, priceMad: '310.00' });
  await addListedOffer(server, { productId, priceMad: '9.00', deliversEverywhere: false });
  const page = await openApp(`/products/${productId}/offers`, {
    city: 'fes',
    as: sessionOf(buyer),
  });

  const quotes = page.getByTestId('offer-quote');
  await expect(quotes).toContainText([fast.vendorName, slow.vendorName, 'Ne livre pas à Fès']);
  await addButton(page, fast).click();
  await page.getByLabel(t('common.quantity.label')).fill('4');
  await expect(quotes).toContainText([/Moins cher livré.*1\s296,00/, /Plus rapide.*1\s320,00/]);
  await addButton(page, slow).click();
  await button(page, t('ordering.offers.sorts.price')).click();
  await expect(quotes.first()).toContainText(fast.vendorName);
  await expectAccessible(page);

  await button(page, t('ordering.seeCart')).click();
  const groups = page.getByTestId('cart-group');
  const subtotalAt = ({ vendorName }) =>
    groups.filter({ hasText: vendorName }).getByTestId('vendor-subtotal');
  await expect(groups).toHaveCount(2);
  await expect(subtotalAt(slow)).toHaveText('1 296,00 MAD');
  await expect(subtotalAt(fast)).toHaveText('310,00 MAD');
  await expect(page.getByTestId('cart-total')).toHaveText('1 686,00 MAD');
  await expectAccessible(page);

  await button(page, t('ordering.cart.order')).click();
  await page.getByLabel(t('orders.note')).fill('Avant 11 h');
  await expectAccessible(page);
  await button(page, t('ordering.checkout.confirm')).dblclick();
  await expect(shown(page, '2 commandes passées')).toBeVisible();
  const orders = await ordersOf(buyer);
  const placed = { status: 'placed', groupId: orders[0].groupId, note: 'Avant 11 h' };
  expect(orders).toMatchObject([placed, placed]);
  await page.goto(`${server.url}/app/cart`);
  await expect(shown(page, t('ordering.cart.empty'))).toBeVisible();
});

test('an offer’s delivered total is what it adds to a cart that already has its vendor', async ({
  server,
  openApp,
}) => {
  const buyer = await newBuyer(server);
  const vendorId = await addSeller(server, { freeDeliveryFromMad: '500.00' });
  await fillCart(buyer.api, [await addOffer(server, { vendorId }), 1]);
  const usual = await addOffer(server, { vendorId, priceMad: '200.00' });
  const other = await addListedOffer(server, { productId: usual.productId, priceMad: '190.00' });
  const page = await openApp(`/products/${usual.productId}/offers`, { as: sessionOf(buyer) });

  const quotes = page.getByTestId('offer-quote');
  await expect(quotes).toContainText([/Moins cher.*Déjà comptée.*200,00/, other.vendorName]);
  await page.getByLabel(t('common.quantity.label')).fill('2');
  await expect(quotes.first()).toContainText(/−80,00.*320,00/);
  await addButton(page, usual).click();
  await expect(quotes.first()).toContainText(/−80,00.*320,00.*2 au panier/);
  await button(page, t('ordering.seeCart')).click();
  await expect(page.getByTestId('cart-total')).toHaveText('500,00 MAD');
});

test('acceptance check 3: 5 of a stock of 3 is refused with "Only 3 left", and orders nothing', async ({
  server,
  openApp,
}) => {
  const { buyer, offers, page, confirm } = await atCheckout(server, openApp);
  await server.sql('update offers set on_hand = 3 where id = $1', [offers[0].id]);
  await confirm.click();
  await expect(page.getByTestId('first-block')).toContainText('Plus que 3 en stock');
  await expect(shown(page, t('ordering.errors.cart_blocked'))).toBeVisible();
  expect(await ordersOf(buyer)).toEqual([]);

  await button(page.getByTestId('first-block'), 'En prendre 3').click();
  await confirm.click();
  await expect(page.getByTestId('placed-total')).toHaveText('560,00 MAD');
});

test('the cart stops at each flagged line until its fix is tapped', async ({ server, openApp }) => {
  const buyer = await newBuyer(server);
  const vendorId = await addSeller(server);
  const changes = [
    'price_mad = 120',
    'on_hand = 3',
    'active = false',
    'delivers_everywhere = false',
  ];
  for (const [index, change] of changes.entries()) {
    const offer = await addOffer(server, { name: `Lot ${index}`, vendorId });
    await fillCart(buyer.api, [offer, 5]);
    await server.sql(`update offers set ${change} where id = $1`, [offer.id]);
  }
  const page = await openApp('/cart', { city: 'fes', as: sessionOf(buyer) });
  await button(page, t('ordering.cart.order')).click();
  const block = page.getByTestId('first-block');
  for (const problem of [/100,00.*120,00/, 'Plus que 3', 'plus disponible', 'Ne livre pas à Fès']) {
    await expect(block).toContainText(problem);
    await block.getByRole('button').click();
  }
  await expect(page.getByTestId('cart-total')).toHaveText('980,00 MAD');
  await expect.poll(() => quantitiesOf(buyer)).toEqual({ 'Lot 0': 5, 'Lot 1': 3 });
});

test('a guest orders in Arabic, from the search to the transfer details', async ({
  server,
  openApp,
}) => {
  const words = wordsIn('ar');
  const buyer = await newBuyer(server);
  const page = await openApp('/search?q=FM-623', { language: 'ar', city: 'fes' });
  await shown(page, /فرن مختلط 6/)
    .first()
    .click();
  await button(page, words('catalog.product.compareOffers', { count: 4 })).click();
  const cheapest = page
    .getByTestId('offer-quote')
    .filter({ hasText: words('ordering.offers.cheapest') });
  await cheapest.getByText(words('ordering.offers.add'), { exact: true }).click();
  await button(page, words('ordering.seeCart')).click();
  await button(page, words('ordering.cart.order')).click();

  await page.getByLabel(words('account.email'), { exact: true }).fill(buyer.email);
  await page.getByLabel(words('account.password.label'), { exact: true }).fill(TEST_PASSWORD);
  await button(page, words('account.signIn.submit')).click();
  await page.getByRole('radio', { name: words('ordering.checkout.transfer') }).click();
  await button(page, words('ordering.checkout.confirm')).click();

  const transfer = page.getByTestId('transfer-details');
  await expect(transfer).toContainText('28 900,00');
  const [order] = await ordersOf(buyer);
  await expect(transfer).toContainText(order.number);
  await expectAccessible(page);
});

test('at sign-in a line in both carts stays, once, beside the others', async ({
  server,
  openApp,
}) => {
  const buyer = await newBuyer(server);
  const [both, own] = [
    await addListedOffer(server, { name: 'Verres' }),
    await addOffer(server, { name: 'Seau' }),
  ];
  const page = await openApp(`/products/${both.productId}/offers`, { city: 'fes' });
  await page.getByLabel(t('common.quantity.label')).fill('3');
  await addButton(page, both).click();
  await fillCart(buyer.api, [both, 2], [own, 1]);

  await page.goto(`${server.url}/app/sign-in`);
  await page.getByLabel(t('account.email'), { exact: true }).fill(buyer.email);
  await page.getByLabel(t('account.password.label'), { exact: true }).fill(TEST_PASSWORD);
  await button(page, t('account.signIn.submit')).click();
  await expect(page.getByRole('tab', { name: 'Panier, 2' })).toBeVisible();
  expect(await quantitiesOf(buyer)).toEqual({ Verres: 3, Seau: 1 });
});

test('offline, the cart is edited and checkout is refused; the edits leave on reconnection', async ({
  server,
  openApp,
}) => {
  const buyer = await newBuyer(server);
  const [cups, trays] = [
    await addOffer(server, { name: 'Tasses' }),
    await addOffer(server, { name: 'Bacs' }),
  ];
  await fillCart(buyer.api, [cups, 1], [trays, 1]);
  const page = await openApp('/cart', { as: sessionOf(buyer) });
  await expect(page.getByTestId('cart-group')).toHaveCount(2);
  await expect(button(page, 'Livrer à Fès')).toBeVisible();

  await page.context().setOffline(true);
  await quantityField(page, 'Tasses').fill('4');
  await button(page, 'Retirer Bacs').click();
  await expect(page.getByTestId('cart-total')).toHaveText('480,00 MAD');
  await button(page, t('ordering.cart.order')).click();
  await button(page, t('ordering.checkout.confirm')).click();
  await expect(shown(page, t('common.errors.unreachable'))).toBeVisible();
  await expect(shown(page, t('common.network.offline'))).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => quantitiesOf(buyer)).toEqual({ Tasses: 4 });
  expect(await ordersOf(buyer)).toEqual([]);
});

test.describe('a checkout with no answer', () => {
  const loseTheReply = (page) =>
    page.route('**/checkout', async (route) => {
      if (route.request().method() !== 'POST') return route.continue();
      await route.fetch();
      await route.abort('connectionreset');
    });

  test('ends on the confirmation, with one set of orders, when cut after the commit', async ({
    server,
    openApp,
  }) => {
    const { buyer, page, confirm } = await atCheckout(server, openApp);
    await loseTheReply(page);
    await confirm.click();
    await expect(shown(page, '2 commandes passées')).toBeVisible();
    expect(await ordersOf(buyer)).toHaveLength(2);
  });

  test('claims nothing while in doubt, and finds out after a restart', async ({
    server,
    openApp,
  }) => {
    const { buyer, page, confirm } = await atCheckout(server, openApp);
    await loseTheReply(page);
    await page.route('**/checkout/outcome', (route) => route.abort());
    await confirm.click();
    await expect(shown(page, t('ordering.outcome.checking'))).toBeVisible();

    await page.goto('about:blank');
    await page.unrouteAll();
    await page.goto(`${server.url}/app/`);
    await expect(shown(page, '2 commandes passées')).toBeVisible();
    expect(await ordersOf(buyer)).toHaveLength(2);
  });

  test('orders once when the first request turns up after the second', async ({
    server,
    openApp,
  }) => {
    const { buyer, offers, page, confirm } = await atCheckout(server, openApp);
    let delayed;
    const holdBack = (route) => {
      delayed = { headers: route.request().headers(), body: route.request().postDataJSON() };
      return route.abort('timedout');
    };
    await page.route('**/checkout', holdBack, { times: 1 });
    await page.getByLabel(t('orders.note')).fill('Porte de service');
    await confirm.click();
    await button(page, t('ordering.outcome.resume')).click();
    await expect(page.getByLabel(t('orders.note'))).toHaveValue('Porte de service');
    await confirm.click();
    await expect(shown(page, '2 commandes passées')).toBeVisible();

    await fillCart(buyer.api, [offers[0], 5], [offers[1], 1]);
    const headers = { 'idempotency-key': delayed.headers['idempotency-key'] };
    const late = buyer.api.checkOutCart({ headers, body: delayed.body });
    await expect(late).rejects.toMatchObject({ code: 'checkout_closed' });
    expect(await ordersOf(buyer)).toHaveLength(2);
  });
});
