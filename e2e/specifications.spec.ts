import { fillCart, newBuyer } from '@tajhiz/api/testing';
import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, restartOffline, shown, test, wordsIn } from './support';

const t = wordsIn('fr');

async function productOf(server, model) {
  const { items } = await server.guest.listProducts({ query: { q: model } });
  return items.find((product) => product.model === model);
}

const cardOf = (page, model) =>
  page
    .getByTestId('product-card')
    .filter({ hasText: new RegExp(`^\\w+ · ${model}`), visible: true });

test('a buyer with 16 A single-phase and an 80 cm door finds the combi ovens that fit, compares two and gets the data sheet', async ({
  openApp,
}) => {
  const page = await openApp('/search?q=four mixte');
  await expect(cardOf(page, 'TX-611M')).toContainText('6 niveaux · GN 1/1 · 230 V mono · 5,3 kW');

  await page.getByRole('button', { name: t('specs.filters.fits') }).click();
  await page.getByRole('radio', { name: 'Monophasé' }).click();
  await page.getByRole('textbox', { name: t('specs.premises.amperes.label') }).fill('16');
  await page.getByRole('textbox', { name: t('specs.premises.doorMm.label') }).fill('80');
  await expectAccessible(page);
  await page.getByRole('button', { name: t('common.save') }).click();

  // One draws 23 A, one gives no dimensions, and one does not say which supply it is for.
  for (const model of ['TX-611M', 'C5-D', 'EC-611B'])
    await expect(cardOf(page, model)).toHaveCount(0);
  for (const model of ['FM-623', 'C4-V']) {
    await expect(cardOf(page, model)).toContainText('Convient à votre local');
    await cardOf(page, model)
      .getByRole('checkbox', { name: /^Comparer/ })
      .click();
  }
  await page
    .getByRole('button', { name: t('specs.compare.open'), exact: true })
    .last()
    .click();

  const row = (label) => page.getByTestId('compared-row').filter({ hasText: label });
  await expect(row('Puissance électrique')).toContainText('3,4 kW');
  await expect(row('Phases')).toHaveCount(0);
  await page.getByRole('button', { name: t('specs.compare.allRows') }).click();
  await expect(row('Phases')).toHaveText('PhasesMonophaséMonophasé');
  await expectAccessible(page);

  await page.getByRole('link', { name: /FM-623/ }).click();
  await expect(page.getByTestId('fit')).toContainText('15 A calculés, pour 16 A sur place.');
  await expectAccessible(page);
  await page.getByRole('button', { name: t('specs.dataSheet.share') }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: t('specs.dataSheet.fr') }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('fiche-ourika-fm-623-fr.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('the sort is in sight, and the filters beyond the edge unfold', async ({ openApp }) => {
  const page = await openApp('/search?q=four mixte');
  const vendor = page.getByRole('button', { name: t('catalog.filters.vendor'), exact: true });
  await expect(page.getByRole('button', { name: /^Trier/ })).toBeInViewport({ ratio: 1 });
  await expect(vendor).not.toBeInViewport();
  await page.getByRole('button', { name: t('common.showAll') }).click();
  await expect(vendor).toBeInViewport({ ratio: 1 });
});

test('three compared products keep their tags over their columns', async ({ openApp, server }) => {
  const models = ['FM-623', 'TX-611M', 'C4-V'];
  const ids = await Promise.all(models.map(async (model) => (await productOf(server, model)).id));
  const page = await openApp('/compare', { stores: { comparison: { ids } } });
  const rows = page.getByTestId('compared-row');
  await expect(page.getByText('C4-V', { exact: true }).first()).toBeVisible();
  await rows.last().scrollIntoViewIfNeeded();
  for (const [column, model] of models.entries()) {
    const tag = page.getByText(model, { exact: true }).first();
    const cell = rows
      .filter({ hasText: /^Niveaux/ })
      .getByRole('group')
      .nth(column);
    await expect(tag).toBeInViewport();
    expect((await tag.boundingBox()).x).toBeCloseTo((await cell.boundingBox()).x, 0);
  }
});

test('a filter by specification keeps as many products as it counted', async ({ openApp }) => {
  const page = await openApp('/search?q=four mixte');
  await page.getByRole('button', { name: t('specs.filters.title'), exact: true }).click();
  const phases = page.getByRole('group', { name: 'Phases' });
  await expect(phases).toContainText(/\d+\sproduits? sans cette valeur/);
  const option = phases.getByRole('checkbox', { name: /^Monophasé/ });
  const [count] = (await option.getAttribute('aria-label')).match(/\d+/);
  await option.click();
  await expectAccessible(page);
  await page.getByRole('button', { name: new RegExp(`^Voir ${count}\\s`) }).click();
  await expect(page.getByTestId('key-line').filter({ hasText: /\stri/ })).toHaveCount(0);
  await expect(cardOf(page, 'FM-623')).toBeVisible();
  await expect(page.getByRole('button', { name: /Phases\s: Monophasé/ })).toBeVisible();
});

test('a long table folds, is searched, explains its terms and opens offline', async ({
  openApp,
  server,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const page = await openApp(`/products/${(await productOf(server, 'FM-1011X')).id}`);
  const lines = page.getByTestId('spec-table').getByTestId('spec-line');
  await expect(lines).toHaveCount(8);
  await page.getByRole('searchbox', { name: t('specs.table.search') }).fill('PRESSION');
  await expect(lines).toHaveText([/Pression d’eau.*1,5 à 6 bar/]);

  await page.getByRole('button', { name: /^Format des bacs\s: GN 1\/1/ }).click();
  await expect(shown(page, /530 × 325 mm/)).toBeVisible();
  await page.getByRole('button', { name: t('specs.table.copy') }).click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Format des bacs : GN 1/1',
  );

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Indice de protection'));
  await restartOffline(page);
  await page.getByRole('button', { name: /autres lignes/ }).click();
  await expect(lines.last()).toContainText('IPX5');
});

test('premises are saved with the address, and checkout mentions a misfit without blocking it', async ({
  openApp,
  server,
}) => {
  const buyer = await newBuyer(server, { city: 'casablanca' });
  const oven = await productOf(server, 'TX-611M');
  const page = await openApp(`/products/${oven.id}`, {
    as: { token: buyer.token, user: buyer },
    city: 'casablanca',
  });
  await page.getByRole('button', { name: t('specs.fit.invite') }).click();
  await page.getByRole('textbox', { name: t('specs.premises.amperes.label') }).fill('16');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByTestId('fit')).toContainText('23 A requis, pour 16 A sur place.');
  expect((await buyer.api.listAddresses()).items[0].premises.amperes).toBe(16);

  const { items } = await server.guest.listOffers({ params: { id: oven.id } });
  const offer = items.find((each) => each.deliversEverywhere && each.stock > 0);
  await fillCart(buyer.api, [offer, 1]);
  await page.waitForFunction(() => /amperes\W+16/.test(JSON.stringify(localStorage)));
  await page.goto(`${server.url}/app/checkout`);
  await expect(page.getByTestId('misfit')).toContainText('23 A requis');
  await page.getByRole('button', { name: t('ordering.checkout.confirm') }).click();
  await expect(shown(page, t('ordering.outcome.placed', { count: 1 }))).toBeVisible();
});

test('a machine lists its parts, and a missing key value can be asked for', async ({
  openApp,
  server,
}) => {
  const page = await openApp(`/products/${(await productOf(server, 'FM-623')).id}`, {
    as: 'buyer',
  });
  await cardOf(page, 'JP-623').getByRole('link').click();
  await expect(page.getByRole('button', { name: /^Modèles compatibles\s: FM-623/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Ourika · FM-623/i })).toBeVisible();

  await page.goto(`${server.url}/app/products/${(await productOf(server, 'C5-D')).id}`);
  await page.getByRole('button', { name: /^Largeur\s: Non communiqué/ }).click();
  await expect(page.getByRole('textbox').first()).toHaveValue(/Largeur/);
});
