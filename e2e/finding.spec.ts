import { expect, expectAccessible, restartOffline, shown, test, wordsIn } from './support';

const t = wordsIn('fr');
const cards = (page) => page.getByRole('link').filter({ has: page.getByTestId('lowest-price') });
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** The prices on screen, from the top. A recycled list keeps its rows in any order in the page. */
const prices = (page) =>
  cards(page)
    .getByTestId('lowest-price')
    .evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((price) => Number(price.textContent.replace(/\D/g, '')) / 100),
    );

async function setPrices(page, min, max) {
  await button(page, 'Prix').click();
  await page.getByLabel('Prix minimum').fill(min);
  await page.getByLabel('Prix maximum').fill(max);
  await button(page, 'Appliquer').click();
}

test('acceptance check 10: "four mixte" finds ovens, and a price range narrows them', async ({
  openApp,
  server,
}) => {
  const count = async (range) =>
    (await server.guest.listProducts({ query: { q: 'four mixte', ...range } })).total;
  const [all, inRange] = [await count(), await count({ minPrice: '20000', maxPrice: '30000' })];
  expect(inRange).toBeLessThan(all);

  const page = await openApp();
  await button(page, /^Rechercher/).click();
  await page.getByRole('searchbox').pressSequentially('four mixte');
  await expect(page.getByRole('tab', { name: `Produits ${all}` })).toBeVisible();
  await expect(cards(page).first()).toContainText('Four mixte');
  await expectAccessible(page);

  await setPrices(page, '30 000', '20000');
  await expect(shown(page, t('catalog.errors.price_range_reversed'))).toBeVisible();
  await page.getByLabel('Prix minimum').fill('20 000');
  await page.getByLabel('Prix maximum').fill('30000,00');
  await button(page, 'Appliquer').click();
  await expect(cards(page)).toHaveCount(inRange);
  expect((await prices(page)).filter((price) => price < 20_000 || price > 30_000)).toEqual([]);

  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('four mixte');
  await expect(cards(page)).toHaveCount(inRange);
});

test('search says what it corrected or dropped, and remembers what was useful', async ({
  openApp,
}) => {
  const page = await openApp('/search');
  const box = page.getByRole('searchbox');
  await box.fill('four mixtte 220v');
  await expect(shown(page, /Résultats pour .*four mixte/)).toBeVisible();
  const tab = page.getByRole('tab', { name: /^Produits/ });
  const narrowed = await tab.textContent();
  await button(page, 'Retirer 220v').click();
  await expect(tab).not.toHaveText(narrowed);

  await box.fill('friteuse 900 l');
  await expect(shown(page, /Rien ne correspond à .*900/)).toBeVisible();
  await box.press('Enter');

  await box.fill('location');
  await page.getByRole('tab', { name: /^Annonces [1-9]/ }).click();
  await expect(shown(page, /Location/).first()).toBeVisible();
  await tab.click();

  await box.fill('zzzqqq');
  await expect(shown(page, /Aucun produit pour/)).toBeVisible();
  await expect(button(page, 'Cuisine')).toBeVisible();

  await box.fill('f');
  await button(page, 'friteuse 900 l').click();
  await expect(cards(page).first()).toContainText('Friteuse');
});

test('a late reply never replaces a newer one, and the list stays while typing', async ({
  openApp,
}) => {
  const page = await openApp('/search?q=chaise');
  await expect(cards(page).first()).toContainText('Chaise');
  const held = new Promise((resolve) => void page.route(/\/products\?.*q=friteuse/, resolve));
  await page.getByRole('searchbox').fill('friteuse');
  const late = await held;
  await expect(cards(page).first()).toContainText('Chaise');

  await page.getByRole('searchbox').fill('moulin');
  await expect(cards(page).filter({ hasText: 'Chaise' })).toHaveCount(0);
  await late.continue();
  await expect(cards(page).first()).toContainText('Moulin');
});

test('a category pages, sorts and filters, and keeps its place under a product', async ({
  openApp,
  server,
}) => {
  const page = await openApp('/catalog');
  await page.getByRole('link', { name: /^Tout voir.*Cuisine/ }).click();
  await button(page, /^Trier/).click();
  await page.getByRole('radio', { name: 'Prix croissant' }).click();

  const { items: categories } = await server.guest.listCategories();
  const idOf = (name) => categories.find((category) => category.name === name).id;
  const list = (query) => server.guest.listProducts({ query: { sort: 'price', ...query } });
  const [onSecondPage] = (await list({ category: idOf('Cuisine'), page: 2 })).items;
  const card = cards(page).filter({ hasText: `· ${onSecondPage.model}` });
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(card).toBeInViewport({ ratio: 1, timeout: 100 });
  }).toPass({ intervals: [0] });
  await card.click();
  await expect(page.getByRole('heading', { name: onSecondPage.name })).toBeVisible();
  await button(page, 'Retour').click();
  await expect(card).toBeInViewport();

  await button(page, 'Fours').click();
  await button(page, 'Fours mixtes').click();
  await button(page, 'En stock').click();
  await button(page, 'Vendeur').click();
  await page.getByRole('searchbox').fill('saiss');
  await page.getByRole('radio', { name: 'Saïss Équipement' }).click();
  const { items: sellers } = await server.guest.listVendors();
  const vendor = sellers.find(({ name }) => name === 'Saïss Équipement').id;
  const { items, total } = await list({ category: idOf('Fours mixtes'), vendor, inStock: true });
  await expect(shown(page, t('catalog.productCount', { count: total }))).toBeVisible();
  await expect
    .poll(async () => (await prices(page)).slice(0, 3))
    .toEqual(items.slice(0, 3).map((item) => Number(item.lowestPriceMad)));

  await setPrices(page, '', '1');
  await button(page, 'Retirer les filtres').click();
  await expect(button(page, 'Tout')).toHaveAttribute('aria-pressed', 'true');
  await expect(cards(page).first()).toBeVisible();
});

for (const language of ['fr', 'ar']) {
  test(`acceptance check 9: offline, Search says so and opened pages load (${language})`, async ({
    openApp,
  }) => {
    const say = wordsIn(language);
    const page = await openApp('/', { language });
    const picture = page.getByRole('img', { name: /^(Four|فرن)/ });
    const pictureWidth = () => picture.last().evaluate((image) => image.naturalWidth);
    await page.getByRole('link').first().click();
    await cards(page).first().click();
    await expect(shown(page, say('catalog.product.description'))).toBeAttached();
    await expect.poll(pictureWidth).toBeGreaterThan(300);
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('tajhiz\\queries')))
      .toContain('"imageKeys"');

    await restartOffline(page);
    await expect(shown(page, say('common.network.offline'))).toBeVisible();
    await expect(shown(page, say('common.network.savedAt', { when: '' }).trim())).toBeVisible();
    await expect(shown(page, say('catalog.product.description'))).toBeAttached();
    await expect.poll(pictureWidth).toBeGreaterThan(300);

    await button(page, say('common.back')).click();
    await expectAccessible(page);
    await page.getByRole('link').first().click();
    const first = cards(page).first();
    const [image, price] = [first.locator('img'), first.getByTestId('lowest-price')];
    await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
    const pictureLeads = (await image.boundingBox()).x < (await price.boundingBox()).x;
    expect(pictureLeads).toBe(language === 'fr');

    await button(page, say('catalog.search.label')).click();
    await page.getByRole('searchbox').fill('moulin');
    await expect(shown(page, say('catalog.search.offline'))).toBeVisible();
    await page.context().setOffline(false);
    await expect(cards(page).first()).toContainText(language === 'fr' ? 'Moulin' : 'مطحنة');
  });
}

test('a picture that fails leaves a placeholder', async ({ openApp, page }) => {
  await page.route('**/media/**', (route) => route.abort());
  await openApp('/search?q=chaise');
  await expect(cards(page).first().getByTestId('picture-placeholder')).toBeVisible();
});
