import { addDevice, addOffer, newBuyer, newVendorUser, placeOrders } from '@tajhiz/api/testing';
import { expect, expectAccessible, shown, test, wordsIn } from './support';

const t = wordsIn('fr');
const sessionOf = (user) => ({ token: user.token, user });

test('acceptance check 7: the vendor ships, and the buyer is notified and sees the tracking number', async ({
  server,
  openApp,
  openOnAnotherPhone,
}) => {
  const offer = await addOffer(server, { name: 'Four mixte' });
  const [buyer, vendor] = [await newBuyer(server), await newVendorUser(server, offer.vendorId)];
  const device = await addDevice(buyer.api);
  const inbox = await openOnAnotherPhone('/vendor', { as: sessionOf(vendor) });
  await expect(shown(inbox, t('orders.vendor.empty.title'))).toBeVisible();

  const [{ id, number }] = (await placeOrders(buyer.api, [[offer, 1]])).orders;
  const page = await openApp('/orders', { as: sessionOf(buyer) });
  await inbox.getByTestId(`order-${number}`).click();
  await inbox.getByRole('button', { name: t('orders.vendor.confirm') }).click();
  await expect(page.getByTestId(`order-${number}`)).toContainText(t('orders.status.confirmed'));
  await inbox.getByRole('button', { name: t('orders.vendor.ship') }).click();
  await inbox.getByRole('textbox').fill('AM-778899');
  await inbox.getByRole('button', { name: t('orders.vendor.shipSubmit') }).click();

  await expect(shown(page, 'est en route')).toBeVisible();
  await page.getByRole('button', { name: t('notices.news.open'), exact: true }).click();
  await expect(shown(page, 'AM-778899')).toBeVisible();
  expect(await server.pushesTo(device)).toContainEqual(
    expect.objectContaining({
      title: `Commande ${number} expédiée`,
      data: expect.objectContaining({ orderId: id }),
    }),
  );
});

test('after a gap the app reconnects and catches up, and an ended session signs it out', async ({
  server,
  page,
  openApp,
}) => {
  const offer = await addOffer(server);
  const [buyer, vendor] = [await newBuyer(server), await newVendorUser(server, offer.vendorId)];
  const [{ id, number }] = (await placeOrders(buyer.api, [[offer, 1]])).orders;
  const lines = [];
  // The first socket reaches nobody, like one that died on the way.
  await page.routeWebSocket('**/ws', (line) => {
    if (lines.push(line) > 1) line.connectToServer();
  });
  await openApp('/orders', { as: sessionOf(buyer) });
  const card = page.getByTestId(`order-${number}`);
  await expect(card).toContainText(t('orders.status.placed'));
  await vendor.api.moveVendorOrder({ params: { id }, body: { status: 'confirmed' } });
  await lines[0].close();
  await expect(card).toContainText(t('orders.status.confirmed'));

  await buyer.api.signOut();
  await expect(page.getByRole('heading', { name: t('account.gate.lapsed') })).toBeVisible();
});

for (const language of ['fr', 'ar'] as const) {
  test(`notification settings are saved on the server, in ${language}`, async ({
    server,
    openApp,
  }) => {
    const words = wordsIn(language);
    const buyer = await newBuyer(server);
    const page = await openApp('/account', { language, as: sessionOf(buyer) });
    await page.getByRole('button', { name: words('notices.title') }).click();
    const orders = page.getByRole('group', { name: words('notices.kinds.orders.title') });
    const mail = orders.getByRole('switch', { name: words('notices.channels.email') });
    await mail.click();
    await expect
      .poll(async () =>
        (await buyer.api.readNoticeSettings()).items.filter((item) => !item.enabled),
      )
      .toEqual([{ kind: 'orders', channel: 'email', enabled: false }]);
    await expect(mail).toBeEnabled();
    await expectAccessible(page);

    await page.context().setOffline(true);
    await mail.click();
    await expect(shown(page, words('common.errors.unreachable'))).toBeVisible();
    await expect(mail).not.toBeChecked();
  });
}
