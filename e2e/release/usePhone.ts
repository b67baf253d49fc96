import { chromium, expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '@tajhiz/api/testing';
import config from '../playwright.config';
import { accountSteps } from '../support/account';
import { shown, wordsIn } from '../support/words';

const t = wordsIn('fr');
const storageOf = (page: Page) => page.evaluate(() => ({ ...localStorage }));

/** Uses the release's app as a buyer, ends offline with an edit unsent, and gives what it saved. */
export async function usePhone(url: string, buyer, { oven, smallOven }) {
  const { launchOptions, viewport, locale } = config.use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ viewport, locale, reducedMotion: 'reduce' });
    const { button, field, signIn } = accountSteps(page, t);
    const saved = (text) =>
      expect
        .poll(async () => Object.values(await storageOf(page)).join(), { timeout: 60_000 })
        .toContain(text);
    const visit = (path) => page.goto(`${url}/app${path}`);

    await visit('/premises');
    await field('specs.premises.amperes.label').fill('32');
    await page.getByRole('radio', { name: 'Monophasé' }).click();
    await button('common.save').click();
    await saved('"amperes":32');
    await visit('/sign-in');
    await signIn({ email: buyer.email, password: TEST_PASSWORD });
    await saved(buyer.id);
    await visit('/preferences');
    await page.getByRole('radio', { name: 'Sombre' }).click();

    await visit('/search?q=four');
    await page
      .getByRole('checkbox', { name: /^Comparer/ })
      .first()
      .click();
    await shown(page, oven.name).click();
    await saved('Cuit à l’air chaud');
    for (const [path, query] of [
      ['/favorites', '"favorites"]'],
      ['/orders', '"buyer","list"'],
      ['/requests', '"requests","buyer","list"'],
    ]) {
      await visit(path);
      await saved(query);
    }
    await visit('/cart');
    await button('ordering.cart.order').click();
    await page.getByLabel(t('orders.note')).fill('Porte de service');
    await button('common.back').click();

    await page.context().setOffline(true);
    await page.getByLabel(t('ordering.cart.quantityOf', { name: smallOven.name })).fill('3');
    await saved('"quantity":3');
    return await storageOf(page);
  } finally {
    await browser.close();
  }
}
