import { addListedOffer, fillCart, newBuyer, placeOrders } from '@tajhiz/api/testing';
import { accountSteps, expect, shown, test, wordsIn } from './support';

const t = wordsIn('fr');

/** A buyer with a marker in every text, and an order, a favorite and a cart line. */
async function busyBuyer(server, marker) {
  const user = await newBuyer(server, {
    email: `${marker}@example.test`,
    city: 'sefrou',
    profile: { fullName: `Nom ${marker}`, businessName: `Café ${marker}` },
    address: { label: `Site ${marker}`, line: `Rue ${marker}` },
  });
  const offer = await addListedOffer(server);
  const { orders } = await placeOrders(user.api, [[offer, 1]]);
  await fillCart(user.api, [offer, 2]);
  await user.api.addFavorite({ body: { targetType: 'product', targetId: offer.productId } });
  return { ...user, offer, order: orders[0], session: { as: { token: user.token, user } } };
}

const stored = (page, except = '') =>
  page.evaluate(
    (skipped) =>
      JSON.stringify(Object.entries({ ...localStorage, ...sessionStorage, [skipped]: '' })),
    except,
  );
const cartTab = (page) => page.getByRole('tab', { name: t('common.tabs.cart') });

for (const network of ['offline', 'with a slow reply in flight']) {
  test(`signing out ${network} leaves nothing of the user for the next one`, async ({
    openApp,
    server,
  }) => {
    const marker = `zq${network.length}first`;
    const [first, second] = [await busyBuyer(server, marker), await newBuyer(server)];
    const traces = new RegExp(
      [marker, first.id, first.token, first.order.id, first.order.number].join('|'),
    );
    const page = await openApp(`/products/${first.offer.productId}`, first.session);
    const { button, row, tab, signIn, signOut } = accountSteps(page, t);
    await expect(page.getByRole('button', { name: /des favoris$/ })).toBeVisible();
    await expect.poll(() => stored(page, 'tajhiz\\queries')).toContain('viewed\\":[\\"');
    await button('common.back').click();
    await tab('account');
    await expect(shown(page, first.order.number)).toBeVisible();
    await expect(cartTab(page)).toContainText('1');
    await expect.poll(() => stored(page)).toContain(`Rue ${marker}`);

    let release = () => {};
    if (network === 'offline') await page.context().setOffline(true);
    else {
      // The server answers a save while its user is signed in, and the answer arrives long after.
      const answered = new Promise<void>((resolve) => {
        void page.route('**/me', async (route) => {
          if (route.request().method() !== 'PUT') return route.continue();
          const response = await route.fetch();
          release = () => route.fulfill({ response }).catch(() => {});
          resolve();
        });
      });
      await row('account.profile.title').click();
      await button('common.save').click();
      await answered;
      await button('common.back').click();
    }
    const cancelled = network !== 'offline' && page.waitForEvent('requestfailed');
    await signOut();
    await cancelled;
    await expect(button('account.home.signInOrUp')).toBeVisible();
    expect(await stored(page)).not.toMatch(traces);
    expect(await page.content()).not.toMatch(traces);

    await page.context().setOffline(false);
    await button('account.home.signInOrUp').click();
    await signIn(second);
    await tab('account');
    await expect(shown(page, second.email)).toBeVisible();
    await release();
    await expect.poll(() => stored(page)).toContain(second.email);
    await expect(cartTab(page)).not.toContainText('1');
    expect(await stored(page)).not.toMatch(traces);
    expect(await page.content()).not.toMatch(traces);
    // The catalog's cache is nobody's. All else must be free of what the first user looked at.
    expect(await stored(page, 'tajhiz\\queries')).not.toMatch(
      new RegExp(`${first.offer.productId}|${first.offer.id}|sefrou`),
    );
    await expect
      .poll(() => server.sql('select from device_sessions where user_id = $1', [first.id]))
      .toEqual([]);
  });
}

test('a phone signed out from another returns to its form and cart, for the same user only', async ({
  openApp,
  openOnAnotherPhone,
  server,
}) => {
  const [owner, colleague] = [await busyBuyer(server, 'zqowner'), await newBuyer(server)];
  const page = await openApp('/profile', owner.session);
  const { button, field, signIn } = accountSteps(page, t);
  await field('account.profile.fullName').fill('Pas encore enregistré');

  const { email, password } = owner;
  const office = await server.guest.signIn({ body: { email, password } });
  const elsewhere = accountSteps(await openOnAnotherPhone('/security', { as: office }), t);
  await elsewhere.button('account.devices.signOutOthers').click();
  await elsewhere.confirm('account.devices.signOut');

  const lapsed = page.getByRole('heading', { name: t('account.gate.lapsed') });
  await expect(lapsed).toBeVisible();
  await expect(field('account.profile.fullName')).toBeHidden();
  await button('account.signIn.submit').click();
  await signIn(owner);
  await expect(field('account.profile.fullName')).toHaveValue('Pas encore enregistré');
  expect(await stored(page, 'tajhiz\\queries')).toContain(owner.offer.id);

  await server.caller(office.token).signOutOtherDevices();
  await expect(lapsed).toBeVisible();
  await button('account.signIn.submit').click();
  await signIn(colleague);
  await expect(field('account.profile.fullName')).toHaveValue('Gérance du snack');
  expect(await stored(page, 'tajhiz\\queries')).not.toContain(owner.offer.id);
  expect(await page.content()).not.toMatch(/zqowner|Pas encore enregistré/);
});
