import { addListing, addOffer, newBuyer, newVendorUser, placeOrders } from '@tajhiz/api/testing';
import { expect, expectAccessible, shown, test, wordsIn } from './support';

const t = wordsIn('fr');
const sessionOf = (user) => ({ token: user.token, user });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const onScreen = (page, id) =>
  page.getByTestId(id).and(page.locator(':visible:not([aria-hidden="true"] *)'));

for (const language of ['fr', 'ar'] as const) {
  test(`acceptance check 8: a request from a rental listing, in ${language}`, async ({
    server,
    openApp,
  }) => {
    const words = wordsIn(language);
    const page = await openApp('/services', { language, as: sessionOf(await newBuyer(server)) });
    await page.getByRole('link', { name: words('hospitality.sections.rental.hint') }).click();
    await page.getByTestId('listing-card').first().getByRole('link').click();
    await expectAccessible(page);
    await button(page, words('hospitality.sendRequest')).click();

    const message = field(page, words('hospitality.form.message'));
    await message.fill('Salut');
    await button(page, words('hospitality.form.submit')).click();
    await expect(shown(page, words('common.errors.too_short'))).toBeVisible();
    await expectAccessible(page);
    await message.fill('Libre du 3 au 5 mai?');
    await button(page, words('hospitality.form.submit')).click();
    await expect(
      page.getByRole('heading', { name: words('hospitality.myRequests') }),
    ).toBeVisible();
    await expect(page.getByTestId('request-card')).toContainText(words('hospitality.status.sent'));
  });
}

test('a buyer and a vendor exchange messages about an order, in two browsers', async ({
  server,
  openApp,
  openOnAnotherPhone,
}) => {
  const offer = await addOffer(server);
  const [buyer, vendor] = [await newBuyer(server), await newVendorUser(server, offer.vendorId)];
  const [order] = (await placeOrders(buyer.api, [[offer, 1]])).orders;
  const page = await openApp(`/orders/${order.id}`, { as: sessionOf(buyer) });
  const inbox = await openOnAnotherPhone('/vendor', { as: sessionOf(vendor) });
  const say = async (phone, message) => {
    await field(phone, t('hospitality.thread.reply')).fill(message);
    await button(phone, t('hospitality.thread.send')).click();
  };

  await button(page, t('hospitality.contactVendor')).click();
  await expect(field(page, t('hospitality.form.subject'))).toHaveValue(`Commande ${order.number}`);
  await field(page, t('hospitality.form.message')).fill('Livrez-vous le samedi ?');
  await page.getByRole('radio', { name: t('hospitality.contact.phone.label') }).click();
  await button(page, t('hospitality.form.submit')).click();

  await inbox.getByRole('tab', { name: `${t('hospitality.inbox.requests')} 1` }).click();
  await inbox.getByTestId('request-card').click();
  await expect(inbox.getByRole('button', { name: /06.12.34.56.78/ })).toBeVisible();
  await expect(page.getByTestId('request-card')).toContainText(t('hospitality.status.read'));
  await say(inbox, 'Oui, le matin.');
  await expect(page.getByTestId('request-card')).toContainText('Oui, le matin.');
  await expect(page.getByTestId('request-card')).toContainText(t('hospitality.status.answered'));

  await page.getByTestId('request-card').click();
  await say(page, 'Parfait, merci.');
  await expect(inbox.getByTestId('thread-message').last()).toContainText('Parfait, merci.');
  await expectAccessible(inbox);
  await button(inbox, t('hospitality.thread.close')).click();
  await inbox
    .getByRole('dialog')
    .getByRole('button', { name: t('hospitality.thread.close') })
    .click();
  await expect(shown(page, t('hospitality.errors.request_closed'))).toBeVisible();
});

test('the text survives sign-in, airplane mode and a lost answer, and is posted once', async ({
  server,
  openApp,
}) => {
  const [listing, buyer] = [
    await addListing(server, { section: 'experts' }),
    await newBuyer(server),
  ];
  const page = await openApp(`/requests/new?listingId=${listing.id}`);
  const message = field(page, t('hospitality.form.message'));
  const submit = button(page, t('hospitality.form.submit'));
  await message.fill('Quel est votre tarif ?');
  await button(page, t('hospitality.form.signInFirst')).click();
  await page.locator('input[autocomplete=email], input[autocomplete=username]').fill(buyer.email);
  await page.locator('input[type=password]').fill(buyer.password);
  await button(page, t('account.signIn.submit')).click();
  await expect(submit).toBeVisible();

  await page.context().setOffline(true);
  await submit.click();
  await expect(shown(page, t('common.network.offline'))).toBeVisible();
  await expect(shown(page, t('common.errors.unreachable'))).toBeVisible();
  await expect(message).toHaveValue('Quel est votre tarif ?');
  await page.context().setOffline(false);

  const loseAnswer = async (route) => (await route.fetch(), route.abort());
  await page.route(`${server.url}/requests`, loseAnswer, { times: 1 });
  await Promise.all([
    page.waitForEvent('requestfailed', (call) => call.method() === 'POST'),
    submit.click(),
  ]);
  await submit.click();
  await page.getByTestId('request-card').click();
  await expect(page.getByTestId('thread-message')).toHaveCount(1);
});

test('a row that is not stated becomes a question to the vendor that the buyer picks', async ({
  server,
  openApp,
}) => {
  const buyer = await newBuyer(server);
  const [product] = (await server.guest.listProducts({ query: { q: 'RC-350' } })).items;
  const page = await openApp(`/products/${product.id}`, { as: sessionOf(buyer) });
  await shown(page, t('specs.table.ask')).first().click();
  await button(page, t('hospitality.form.submit')).click();
  await expect(shown(page, t('common.errors.required'))).toBeVisible();
  const { vendorName } = (await server.guest.listOffers({ params: { id: product.id } })).items.at(
    -1,
  );
  await page.getByRole('radio', { name: vendorName }).click();
  await button(page, t('hospitality.form.submit')).click();
  await expect(page.getByTestId('request-card')).toContainText(
    new RegExp(`RC-350 · .+${vendorName}`),
  );
});

test('a hearted listing is in Favorites, and says so once it is withdrawn', async ({
  server,
  openApp,
}) => {
  const listing = await addListing(server, { section: 'experts', title: 'Audit de carte' });
  const buyer = await newBuyer(server);
  const page = await openApp(`/listings/${listing.id}`, { as: sessionOf(buyer) });
  await page.getByRole('button', { name: /favoris/ }).click();
  await expect.poll(async () => (await buyer.api.listFavorites()).items).toHaveLength(1);
  await server.sql('update listings set active = false where id = $1', [listing.id]);
  await openApp('/favorites', { as: sessionOf(buyer) });
  await expect(page.getByTestId('listing-card')).toContainText(t('catalog.unavailable'));
});

test('Search has a tab of listings, and a section filters by city and by price in one unit', async ({
  openApp,
}) => {
  const page = await openApp('/search');
  await page.getByRole('searchbox').fill('barista');
  await page.getByRole('tab', { name: t('hospitality.search.listings') }).click();
  await expect(onScreen(page, 'listing-card').first()).toContainText(/barista/i);

  await openApp('/services/rental');
  const cards = onScreen(page, 'listing-card');
  await button(page, t('catalog.filters.price')).click();
  await field(page, t('catalog.filters.minPrice')).fill('1');
  await button(page, t('catalog.filters.apply')).click();
  await expect(cards).toHaveText([/par jour/, /par jour/, /par jour/]);
  await button(page, t('hospitality.filters.units.per_month')).click();
  await expect(cards).toHaveText([/par mois/, /par mois/]);
  await button(page, t('common.cities.title')).click();
  await page.getByLabel(t('common.cities.search')).fill('Dakhla');
  await page.getByRole('radio').first().click();
  await button(page, t('hospitality.empty.widen')).click();
  await expect(cards).toHaveCount(5);
});
