import { addOffer, openTrade, shelfOf } from '@tajhiz/api/testing';
import { readFileSync } from 'node:fs';
import { expect, expectAccessible, restartOffline, shown, test, wordsIn } from './support';

const t = wordsIn('fr');
const as = (user) => ({ as: { token: user.token, user } });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const cardOf = (page, order) => page.getByRole('button', { name: order.number });
const steps = (page) => page.getByRole('list', { name: t('orders.timeline') });

async function downloaded(page, control) {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

test('acceptance check 5: a placed order is cancelled, and an event is written', async ({
  openApp,
  server,
}) => {
  const { offer, buyer, order } = await openTrade(server);
  const placed = await order('placed', [[offer, 2]], { paymentMethod: 'transfer' });
  const page = await openApp('/account', as(buyer));
  await expect(cardOf(page, placed)).toContainText('Livraison estimée le');
  await page.getByRole('button', { name: 'Commandes 1 en cours' }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await cardOf(page, placed).click();
  await expect(shown(page, '007 780 0001234567890123 45')).toBeVisible();

  await button(page, t('orders.cancel.action')).click();
  await button(page, t('orders.cancel.confirm')).click();
  await expect(steps(page)).toContainText('Annulée');
  await expect(page.getByTestId('transfer-details')).toHaveCount(0);
  const { events } = await buyer.api.readOwnOrder({ params: placed });
  expect(events.map((event) => event.status)).toEqual(['placed', 'cancelled']);

  await button(page, t('common.back')).click();
  await expect(cardOf(page, placed)).toContainText('Annulée');
});

test('acceptance check 6: a shipped order shows no cancel button', async ({ openApp, server }) => {
  const { buyer, order } = await openTrade(server);
  const page = await openApp(`/orders/${(await order('shipped')).id}`, as(buyer));
  await expect(steps(page)).toContainText('Expédiée');
  await expect(button(page, t('orders.again.action'))).toBeVisible();
  await expect(page.getByRole('button', { name: /annuler/i })).toHaveCount(0);
});

test('an order’s summary downloads as a PDF', async ({ openApp, server }) => {
  const { buyer, order } = await openTrade(server);
  const { id, number } = await order('delivered');
  const page = await openApp(`/orders/${id}`, as(buyer));
  const pdf = await downloaded(page, button(page, t('orders.summary')));
  expect(pdf).toEqual({ name: `${number}.pdf`, text: expect.stringMatching(/^%PDF-/) });
});

test('a cancel that loses to the vendor’s confirmation says so', async ({ openApp, server }) => {
  const { buyer, order, move } = await openTrade(server);
  const placed = await order();
  const page = await openApp(`/orders/${placed.id}`, as(buyer));
  await button(page, t('orders.cancel.action')).click();
  await page.route('**/cancel', async (route) => {
    await move(placed, 'confirmed');
    await route.continue();
  });
  await button(page, t('orders.cancel.confirm')).click();
  await expect(shown(page, t('orders.errors.move_not_allowed'))).toBeVisible();
  await expect(steps(page)).toContainText('Confirmée');
});

test('orders are filtered, searched, and opened offline', async ({ openApp, server }) => {
  const { offer, buyer, order } = await openTrade(server, { name: 'Théière inox' });
  const teapot = await order('delivered');
  const plates = await order('placed', [
    [await addOffer(server, { name: 'Assiette', vendorId: offer.vendorId }), 1],
  ]);
  const page = await openApp('/orders', as(buyer));
  const cards = page.getByRole('button', { name: /C-\d+/ });
  await expect(cards).toHaveCount(2);

  await button(page, t('orders.views.open')).click();
  await expect(cards).toHaveText([new RegExp(plates.number)]);
  await page.getByRole('searchbox').fill('theieres');
  await button(page, t('orders.noMatch.action')).click();
  await page.getByRole('searchbox').fill('theieres');
  await expect(cards).toHaveText([new RegExp(teapot.number)]);

  await page.waitForFunction(
    (id) => localStorage.getItem('tajhiz\\queries')?.includes(id),
    teapot.id,
  );
  await restartOffline(page);
  await cardOf(page, teapot).click();
  await expect(steps(page)).toContainText('Livrée');
  await expect(shown(page, t('common.network.offline'))).toBeVisible();
});

test('ordering again keeps the vendor, takes today’s prices and tells what changed', async ({
  openApp,
  server,
}) => {
  const { offer: cups, buyer, order } = await openTrade(server, { name: 'Gobelets' });
  const { vendorId } = cups;
  const napkins = await addOffer(server, { name: 'Serviettes', vendorId, onHand: 7 });
  const straws = await addOffer(server, { name: 'Pailles', vendorId });
  const bought = await order('delivered', [
    [cups, 3],
    [napkins, 5],
    [straws, 1],
  ]);
  await addOffer(server, { productId: straws.productId });
  await server.sql('update offers set active = false where id = $1', [straws.id]);
  await server.sql('update offers set price_mad = 110 where id = $1', [cups.id]);

  const page = await openApp(`/orders/${bought.id}`, as(buyer));
  await button(page, t('orders.again.action')).click();
  const report = page.getByRole('dialog');
  await expect(report).toContainText(/Gobelets\s*Le prix passe de 100,00\sMAD à 110,00\sMAD/);
  await expect(report).toContainText(/Serviettes\s*Il n’en reste que 2/);
  await expect(report).toContainText(/Pailles\s*Non ajouté/);
  await button(page, t('orders.again.seeCart')).click();
  await expect(page).toHaveURL(/\/cart$/);
  await expect
    .poll(async () => (await buyer.api.readCart()).groups)
    .toMatchObject([
      {
        vendorId,
        lines: [
          { offerId: cups.id, quantity: 3, priceAtAdd: '110.00', flags: [] },
          { offerId: napkins.id, quantity: 2, flags: [] },
        ],
      },
    ]);
});

test('My purchases shows the spending, reorders in one tap and exports', async ({
  openApp,
  server,
}) => {
  const { offer, buyer, order } = await openTrade(server, { name: 'Gobelets' });
  await order('delivered');
  const last = await order('confirmed', [[offer, 4]]);
  const page = await openApp('/purchases', as(buyer));
  await expect(page.getByTestId('month-total')).toContainText('760,00');
  await expect(shown(page, /^2 achats/)).toBeVisible();

  await page.getByRole('button', { name: /^Racheter/ }).click();
  await expect
    .poll(async () => (await buyer.api.readCart()).groups[0]?.lines)
    .toMatchObject([{ offerId: offer.id, quantity: 4 }]);

  await button(page, t('orders.purchases.export')).click();
  const csv = await downloaded(page, page.getByRole('button', { name: /^Année/ }));
  expect(csv.name).toBe(`achats-${last.createdAt.slice(0, 4)}.csv`);
  expect(csv.text).toMatch(/^\ufeffDate;/);
  expect(csv.text).toContain(`${last.number};${last.vendorName};Gobelets;4;100,00`);
});

test('a vendor rejects one order and takes another to its delivery', async ({
  openApp,
  server,
}) => {
  const { offer, buyer, seller, order } = await openTrade(server);
  const [refused, kept] = [await order(), await order()];
  const page = await openApp('/account', as(seller));
  await button(page, t('orders.vendor.title')).click();
  await cardOf(page, refused).click();
  await button(page, t('orders.vendor.reject')).click();
  await button(page, t('orders.vendor.rejectSubmit')).click();
  await expect(shown(page, t('common.errors.required'))).toBeVisible();
  await page.getByRole('textbox').fill('Modèle arrêté');
  await button(page, t('orders.vendor.rejectSubmit')).click();
  await expect(steps(page)).toContainText('Refusée');
  await button(page, t('common.back')).click();

  await cardOf(page, kept).click();
  await button(page, t('orders.vendor.confirm')).click();
  await button(page, t('orders.vendor.ship')).click();
  await page.getByRole('textbox').fill('AB 12');
  await button(page, t('orders.vendor.shipSubmit')).click();
  await button(page, t('orders.vendor.editTracking')).click();
  await page.getByRole('textbox').fill('AB 21');
  await button(page, t('common.save')).click();
  await button(page, t('orders.vendor.deliver')).click();
  await button(page, t('orders.vendor.deliverConfirm')).click();
  await expect(steps(page)).toContainText('Livrée');

  expect((await buyer.api.listOwnOrders()).items).toMatchObject([
    { status: 'delivered', trackingNumber: 'AB 21' },
    { status: 'rejected', rejectionReason: 'Modèle arrêté' },
  ]);
  expect(await shelfOf(server, offer)).toEqual({ onHand: 498, reserved: 0 });
});

for (const language of ['fr', 'ar'] as const) {
  test(`the demo’s orders and purchases are accessible in ${language}`, async ({ openApp }) => {
    const words = wordsIn(language);
    const page = await openApp('/orders', { as: 'buyer', language });
    const shipped = page
      .getByRole('button', { name: /C-\d+/ })
      .filter({ hasText: words('orders.status.shipped') });
    await expect(shipped).toBeVisible();
    await expectAccessible(page);
    await shipped.click();
    await expect(page.getByTestId('transfer-details')).toBeVisible();
    await expectAccessible(page);
    await page.goto(page.url().replace(/orders.*/, 'purchases'));
    await expect(page.getByTestId('spending')).toBeVisible();
    await expectAccessible(page);
  });
}
