import { addListedOffer, fillCart, mailedCode, newBuyer, placeOrders } from '@tajhiz/api/testing';
import { readFile } from 'node:fs/promises';
import { accountSteps, expect, expectAccessible, shown, test, wordsIn } from './support';

const stored = (page) =>
  page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));

for (const [language, proof] of [
  ['fr', 'password'],
  ['ar', 'code'],
] as const) {
  test(`acceptance check 11: deleting an account by ${proof} wipes the phone, and can be undone (${language})`, async ({
    openApp,
    server,
  }) => {
    const t = wordsIn(language);
    const marker = `zqleaver${language}`;
    const user = await newBuyer(server, {
      email: `${marker}@example.test`,
      verified: true,
      profile: { fullName: `Nom ${marker}`, businessName: `Café ${marker}` },
      address: { label: `Site ${marker}`, line: `Rue ${marker}` },
    });
    const offer = await addListedOffer(server);
    const [order] = (await placeOrders(user.api, [[offer, 1]])).orders;
    await fillCart(user.api, [offer, 2]);
    const requestedAt = async () =>
      (
        await server.sql('select deletion_requested_at as at from users where id = $1', [user.id])
      )[0].at;

    const page = await openApp('/account', { language, as: { token: user.token, user } });
    const { button, confirm, field, heading, row, signIn } = accountSteps(page, t);
    const cartTab = page.getByRole('tab', { name: t('common.tabs.cart') });
    await expect.poll(() => stored(page)).toContain(`Rue ${marker}`);
    await expect(cartTab).toContainText('1');
    await row('erasure.title').click();
    await expect(page.getByTestId('erased-cartLines')).toContainText('1');
    await expect(page.getByTestId('erased-favorites')).toContainText('0');
    await expect(page.getByTestId('kept-orders')).toContainText('1');
    await expect(button('orders.cancel.action')).toBeVisible();
    await expectAccessible(page);

    if (proof === 'password') {
      await button('erasure.title').click();
      await expect(shown(page, t('common.errors.required'))).toBeInViewport({ ratio: 1 });
      await field('account.proof.password').fill('not the password');
      await button('erasure.title').click();
      await expect(shown(page, t('account.errors.wrong_password'))).toBeVisible();
      expect(await requestedAt()).toBeNull();
      await field('account.proof.password').fill(user.password);
    } else {
      const sent = page.waitForResponse('**/me/code');
      await button('account.proof.useCode').click();
      await sent;
      await field('account.code.label').fill(await mailedCode(server, user.email));
    }
    await button('erasure.title').click();
    await expect(button('account.home.signInOrUp')).toBeVisible();
    await expect(shown(page, t('erasure.requested').split('{{')[0])).toBeVisible();
    const traces = new RegExp([marker, user.id, user.token, order.id, offer.id].join('|'));
    expect(await stored(page)).not.toMatch(traces);
    expect(await page.content()).not.toMatch(traces);
    await expect(user.api.readProfile()).rejects.toMatchObject({ status: 401 });

    await button('account.home.signInOrUp').click();
    await signIn(user);
    await expect(heading('erasure.pending.title')).toBeVisible();
    expect(await requestedAt()).not.toBeNull();
    await expect(button('orders.cancel.action')).toBeVisible();
    await expectAccessible(page);
    await button('orders.cancel.action').click();
    await confirm('orders.cancel.confirm');
    await expect(shown(page, order.number)).toHaveCount(0);

    const download = page.waitForEvent('download');
    await row('erasure.download.action').click();
    const data = JSON.stringify(JSON.parse(await readFile(await (await download).path(), 'utf8')));
    for (const fact of [user.email, `Rue ${marker}`, order.number]) expect(data).toContain(fact);

    await button('erasure.pending.cancel').click();
    await expect(shown(page, `Café ${marker}`)).toBeVisible();
    await expect(cartTab).toContainText('1');
    expect(await requestedAt()).toBeNull();
  });
}

test('while deletion is pending the catalog stays open, and the rest says why it is not', async ({
  openApp,
  server,
}) => {
  const t = wordsIn('fr');
  const user = await newBuyer(server);
  await user.api.requestDeletion({ body: { password: user.password } });
  const as = await server.guest.signIn({ body: user });
  const [product] = (await server.guest.listProducts({ query: { q: 'FM-623' } })).items;
  const [listing] = (await server.guest.listListings({ query: {} })).items;
  const page = await openApp('/cart', { as });
  const { button, heading, tab } = accountSteps(page, t);
  const explained = shown(page, t('common.errors.deletion_pending'));
  await expect(explained).toBeVisible();

  await page.goto(`${server.url}/app/products/${product.id}`);
  await button('account.favorites.add', { name: product.name }).click();
  await expect(explained).toBeVisible();
  await page.goto(`${server.url}/app/listings/${listing.id}`);
  await button('hospitality.sendRequest').click();
  await expect(explained).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await button('erasure.pending.open').click();
  await expect(heading('erasure.pending.title')).toBeVisible();
  await button('erasure.pending.cancel').click();
  await tab('cart');
  await expect(shown(page, t('ordering.cart.empty'))).toBeVisible();
});

for (const [language, words] of [
  [
    'fr',
    { email: 'Adresse e-mail du compte', code: 'Code reçu par e-mail', done: 'Demande reçue' },
  ],
  ['ar', { email: 'البريد الإلكتروني للحساب', code: 'الرمز المرسل بالبريد', done: 'توصلنا بطلبك' }],
] as const) {
  test(`the public page deletes an account without the app (${language})`, async ({
    page,
    server,
  }) => {
    const user = await newBuyer(server);
    const submit = async (label, text) => {
      await page.getByLabel(label).fill(text);
      await page.getByRole('button').click();
    };
    await page.goto(`${server.url}/delete-account?lang=${language}`);
    await submit(words.email, user.email.toUpperCase());
    await submit(words.code, '12345');
    await expect(page.getByRole('alert')).toBeVisible();
    await expectAccessible(page);
    await submit(words.code, await mailedCode(server, user.email));
    await expect(page.getByRole('heading', { name: words.done })).toBeVisible();
    await expect(user.api.readProfile()).rejects.toMatchObject({ status: 401 });
    const faces = await page.evaluate(async () =>
      [...(await document.fonts.ready)]
        .filter((face) => face.status === 'loaded')
        .map((face) => face.family),
    );
    expect(faces).toContain(language === 'fr' ? 'Display' : 'Arabic');
  });
}

test('a guest opens the legal pages in the language of the app', async ({ openApp, server }) => {
  const page = await openApp('/account', { language: 'ar' });
  const { row } = accountSteps(page, wordsIn('ar'));
  for (const [key, path] of [
    ['privacy', '/privacy'],
    ['deletion', '/delete-account'],
  ]) {
    const opened = page.context().waitForEvent('page');
    await row(`erasure.legal.${key}`).click();
    await expect(await opened).toHaveURL(`${server.url}${path}?lang=ar`);
  }
});
