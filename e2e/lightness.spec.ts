import { addOffer, fillCart, newBuyer } from '@tajhiz/api/testing';
import { expect, shown, test, wordsIn } from './support';
import { rendersDuring, watchRenders } from './support/renders';

const t = wordsIn('fr');
const sessionOf = (buyer) => ({ token: buyer.token, user: buyer });

/** What renders from a tap until two frames after the server's answer to `call`. */
function rendersOfTap(page, target, call) {
  return rendersDuring(page, async () => {
    const answer = page.waitForResponse(
      (reply) => `${reply.request().method()} ${new URL(reply.url()).pathname}` === call,
    );
    await target.click();
    await (await answer).finished();
    await page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
  });
}

/** A screen that has just opened still renders by itself. A tap that renders the list always does. */
async function expectRowAlone(page, taps, call) {
  await expect(async () => {
    const renders = [];
    for (const target of taps) renders.push(await rendersOfTap(page, target, call));
    expect(renders).toMatchObject(taps.map(() => ({ rows: 1, lists: 0 })));
  }).toPass({ timeout: 60_000 });
}

test.beforeEach(({ page }) => watchRenders(page));

test('a heart renders its own card, and not the list', async ({ server, openApp }) => {
  const page = await openApp('/products', { as: sessionOf(await newBuyer(server)) });
  const heart = page.getByTestId('heart').nth(1);
  await expectRowAlone(page, [heart, heart], 'GET /favorites');
});

test('a quantity renders its own line and the totals, and not the cart', async ({
  server,
  openApp,
}) => {
  const buyer = await newBuyer(server);
  const first = await addOffer(server);
  const others = [await addOffer(server, { vendorId: first.vendorId }), await addOffer(server)];
  await fillCart(buyer.api, ...[first, ...others].map((offer) => [offer, 1]));
  const page = await openApp('/cart', { as: sessionOf(buyer) });
  await expect(page.getByTestId('cart-line')).toHaveCount(3);
  const steps = ['more', 'less'].map((way) =>
    page.getByRole('button', { name: t(`common.quantity.${way}`) }).first(),
  );
  await expectRowAlone(page, steps, 'PUT /cart');
});

test('a product opens on its card with no answer, and the list is back in place with no call', async ({
  openApp,
}) => {
  const page = await openApp('/products');
  const cards = page.getByTestId('product-card');
  // Rows are recycled, so the card is found again by its text.
  const card = cards.filter({ hasText: await cards.nth(4).textContent() });
  await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const price = await card.getByTestId('lowest-price').textContent();
  const place = await card.boundingBox();
  const calls = [];
  await page.route(
    ({ pathname }) => pathname.startsWith('/products'),
    (unanswered) => void calls.push(new URL(unanswered.request().url()).pathname),
  );

  await card.getByRole('link').click();
  await expect(card).toBeHidden();
  await expect(shown(page, price)).toBeVisible();
  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(card).toBeVisible();
  expect(await card.boundingBox()).toEqual(place);
  expect(calls).not.toContain('/products');
});
