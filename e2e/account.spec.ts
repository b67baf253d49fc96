import {
  addListing,
  addOffer,
  DEMO_PASSWORD,
  fillCart,
  freshEmail,
  mailedCode,
  newBuyer,
  signedUpUser,
  TEST_PASSWORD,
} from '@tajhiz/api/testing';
import { accountSteps, expect, expectAccessible, shown, test, wordsIn } from './support';

const t = wordsIn('fr');
const signedIn = (user) => ({ as: { token: user.token, user } });

test('acceptance check 1: a guest’s heart asks to sign in, and the product is then a favorite', async ({
  openApp,
}) => {
  const page = await openApp('/');
  const { button, field, row, tab } = accountSteps(page, t);
  await expect(page.getByRole('tab', { name: 'Accueil', selected: true })).toBeVisible();
  await page.getByRole('link', { name: 'Froid' }).click();
  const heart = page.getByRole('button', { name: /^Ajouter .+ aux favoris$/ }).first();
  const name = (await heart.getAttribute('aria-label')).replace(/^Ajouter | aux favoris$/g, '');
  await heart.click();

  await page.getByRole('tab', { name: t('account.signUp.tab') }).click();
  await field('account.email').fill(freshEmail());
  await field('account.password.label').fill(TEST_PASSWORD);
  await button('account.signUp.submit').click();
  await button('account.setup.later').click();
  await expect(button('account.favorites.remove', { name })).toBeVisible();

  await button('common.back').click();
  await tab('account');
  await row('account.favorites.title').click();
  await expect(shown(page, name)).toBeVisible();
});

test('a new user signs in by code, sets up a profile as people type it, and edits it', async ({
  openApp,
  server,
}) => {
  const email = freshEmail();
  const page = await openApp('/account');
  const { button, field, row, tab, confirm } = accountSteps(page, t);
  await button('account.home.signInOrUp').click();
  await field('account.email').fill(email);
  await button('account.code.ask').click();
  await expect(shown(page, email)).toBeVisible();
  await button('common.back').click();
  await expect(field('account.email')).toHaveValue(email);
  await button('account.code.ask').click();
  await field('account.code.label').fill(await mailedCode(server, email));

  await field('account.profile.fullName').fill('Nour Amrani');
  await field('account.profile.phone').fill('0612');
  await button('account.setup.submit').click();
  await expect(shown(page, t('common.errors.invalid_phone'))).toBeVisible();
  await field('account.profile.phone').fill('+212 6 12-34-56-78');
  await field('account.profile.businessName').fill('Four Nour');
  await page.getByRole('radio', { name: 'Boulangerie' }).click();
  await row('account.profile.city').click();
  await page.getByRole('radio', { name: 'Rabat' }).click();
  await field('account.profile.ice').fill('001 234 567 000 063');
  await expect(shown(page, t('account.profile.iceDoubt'))).toBeVisible();
  await field('account.setup.line').fill('3, rue du Four');
  await button('account.setup.submit').click();
  await expect(page.getByRole('button', { name: 'Livrer à Rabat' })).toBeVisible();

  await tab('account');
  await expect(shown(page, 'Boulangerie · Rabat')).toBeVisible();
  await expect(shown(page, t('account.setup.notice'))).toBeHidden();
  await row('account.profile.title').click();
  await expect(field('account.profile.phone')).toHaveValue('06 12 34 56 78');
  await field('account.profile.businessName').fill('Four Nour et fils');
  await button('common.back').click();
  await confirm('common.form.stay');
  await button('common.save').click();
  await expect(page.getByRole('heading', { name: 'Four Nour et fils' })).toBeVisible();
});

test('a profile that was put off is asked for at checkout, which then opens', async ({
  openApp,
  server,
}) => {
  const user = await signedUpUser(server);
  await fillCart(user.api, [await addOffer(server), 1]);
  const page = await openApp('/checkout', { ...signedIn(user), city: 'fes' });
  const { button, field } = accountSteps(page, t);
  await button('account.setup.open').click();
  await field('account.profile.fullName').fill('Nour Amrani');
  await expect(button('account.setup.later')).toBeHidden();
  await field('account.profile.phone').fill('0612345678');
  await field('account.profile.businessName').fill('Four Nour');
  await page.getByRole('radio', { name: 'Boulangerie' }).click();
  await field('account.setup.line').fill('3, rue du Four');
  await button('account.setup.submit').click();
  await button('ordering.checkout.confirm').click();
  await expect.poll(async () => (await user.api.listOwnOrders()).items).toHaveLength(1);
});

test('a buyer adds a default site, then removes it', async ({ openApp, server }) => {
  const user = await newBuyer(server);
  const page = await openApp('/addresses', signedIn(user));
  const { button, field, confirm } = accountSteps(page, t);
  const cards = page.getByRole('button', { name: /Fès/ });
  await button('account.addresses.add').click();
  await field('account.address.label').fill('Dépôt');
  await field('account.address.line').fill('Lot 4, Sidi Brahim');
  await page.getByRole('switch').click();
  await field('specs.premises.doorMm.label').fill('82,5');
  await button('common.save').click();
  await expect(cards).toHaveText([/Par défaut.*Dépôt.*82,5 cm/, /^FèsSalle/]);

  await cards.first().click();
  await button('account.address.remove').click();
  await confirm('account.address.remove');
  await expect(cards).toHaveText([/Par défaut.*Salle/]);
});

test('a user verifies and changes their email, changes their password, and resets it', async ({
  openApp,
  server,
}) => {
  const user = await newBuyer(server, { verified: false });
  const page = await openApp('/security', signedIn(user));
  const { button, field, row, tab, signOut, heading } = accountSteps(page, t);
  async function typeCodeSentTo(email) {
    await expect(shown(page, t('account.code.sentTo'))).toBeVisible();
    await field('account.code.label').fill(await mailedCode(server, email));
  }
  await button('account.verify.action').click();
  await typeCodeSentTo(user.email);
  await expect(row('account.email')).toContainText('Vérifié');

  const newEmail = freshEmail();
  await row('account.email').click();
  await field('account.emailChange.label').fill(newEmail);
  await field('account.proof.password').fill('not the password');
  await button('account.emailChange.submit').click();
  await expect(shown(page, t('account.errors.wrong_password'))).toBeVisible();
  await field('account.proof.password').fill(user.password);
  await button('account.emailChange.submit').click();
  await typeCodeSentTo(newEmail);
  await expect(row('account.email')).toContainText(newEmail);

  await row('account.password.label').click();
  await field('account.password.new').fill('the second password');
  await button('account.proof.useCode').click();
  await typeCodeSentTo(newEmail);
  await button('account.password.change').click();
  await expect(heading('account.security.title')).toBeVisible();
  await server.guest.signIn({ body: { email: newEmail, password: 'the second password' } });

  await button('common.back').click();
  await signOut();
  await button('account.home.signInOrUp').click();
  await field('account.email').fill(newEmail);
  await button('account.reset.open').click();
  await typeCodeSentTo(newEmail);
  await field('account.password.new').fill('the third password');
  await button('account.reset.submit').click();
  await tab('account');
  await expect(shown(page, newEmail)).toBeVisible();
  await server.guest.signIn({ body: { email: newEmail, password: 'the third password' } });
});

test('a favorite is swiped away and restored, and says when it is no longer available', async ({
  openApp,
  server,
}) => {
  const user = await newBuyer(server);
  const [product] = (await server.guest.listProducts()).items;
  const listing = await addListing(server, { title: 'Vitrine à louer' });
  await user.api.addFavorite({ body: { targetType: 'listing', targetId: listing.id } });
  await user.api.addFavorite({ body: { targetType: 'product', targetId: product.id } });
  await server.sql('update listings set active = false where id = $1', [listing.id]);
  const saved = async () => (await user.api.listFavorites()).items.map((item) => item.targetId);

  const page = await openApp('/favorites', signedIn(user));
  const { button } = accountSteps(page, t);
  await expect(page.getByTestId('listing-card')).toContainText(t('catalog.unavailable'));
  const { x, y } = await shown(page, product.name).boundingBox();
  await page.mouse.move(x + 150, y + 8);
  await page.mouse.down();
  await page.mouse.move(x - 50, y + 8, { steps: 8 });
  await page.mouse.up();
  await expect.poll(saved).toEqual([listing.id]);
  await expect(page).toHaveURL(/favorites$/);
  await button('common.undo').click();
  await expect.poll(saved).toEqual([product.id, listing.id]);

  await page.context().setOffline(true);
  await button('account.favorites.remove', { name: product.name }).click();
  await expect(shown(page, t('common.errors.unreachable'))).toBeVisible();
  await page.context().setOffline(false);
  for (const name of [product.name, 'Vitrine à louer']) {
    await button('account.favorites.remove', { name }).click();
  }
  await expect(shown(page, t('account.favorites.emptyMessage'))).toBeVisible();
  await expect.poll(saved).toEqual([]);
});

for (const language of ['fr', 'ar'] as const) {
  test(`the account's screens have no serious accessibility fault in ${language}`, async ({
    openApp,
  }) => {
    const words = wordsIn(language);
    const page = await openApp('/account', { language });
    const { button, row, heading, tab, signIn } = accountSteps(page, words);
    async function check(title) {
      await expect(heading(title)).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expectAccessible(page);
    }
    async function visit(title, ...inner) {
      await row(title).click();
      await check(title);
      for (const [open, innerTitle] of inner) {
        await row(open).click();
        await check(innerTitle);
        await button('common.back').click();
      }
      await button('common.back').click();
    }

    await check('common.tabs.account');
    await button('account.home.signInOrUp').click();
    await button('account.signIn.submit').click();
    await check('account.signIn.title');
    await signIn({ email: 'buyer@demo.test', password: DEMO_PASSWORD });
    await tab('account');
    await check('common.tabs.account');
    await visit('account.favorites.title');
    await visit('account.profile.title');
    await visit('account.addresses.title', ['account.addresses.add', 'account.address.new']);
    await visit('account.security.title', ['account.email', 'account.emailChange.title']);
  });
}
