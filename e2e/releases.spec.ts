import { serveRelease, storedReleases } from '@tajhiz/api/testing';
import { readFileSync } from 'node:fs';
import { accountSteps, expect, restartOffline, shown, test, wordsIn } from './support';

const t = wordsIn('fr');

for (const release of storedReleases()) {
  test(`a phone that used ${release.version} updates offline, loses nothing, and orders`, async ({
    page,
  }) => {
    const { oven, smallOven } = release.shop;
    const { button } = accountSteps(page, t);
    const saved = JSON.parse(readFileSync(release.files.phone, 'utf8'));
    const server = await serveRelease(release, 'folder');
    const visit = (path) => page.goto(`${server.url}/app${path}`);
    try {
      await page.clock.setSystemTime(server.clock.now());
      await page.goto(`${server.url}/health`);
      await page.evaluate((entries) => {
        Object.assign(localStorage, entries);
        history.replaceState(null, '', '/app/');
      }, saved);
      await restartOffline(page);

      await shown(page, oven.name).click();
      await expect(shown(page, '3,4 kW').first()).toBeVisible();
      for (const [path, text] of [
        ['/favorites', 'Location de chambre froide'],
        ['/orders', release.untoldOrder],
        ['/requests', 'Disponibilité'],
      ]) {
        await visit(path);
        await expect(shown(page, text).first()).toBeVisible();
      }
      await visit('/preferences');
      await expect(page.getByRole('radio', { name: 'Sombre' })).toBeChecked();
      await visit('/cart');
      const quantity = t('ordering.cart.quantityOf', { name: smallOven.name });
      await expect(page.getByLabel(quantity)).toHaveValue('3');

      await page.context().setOffline(false);
      await button('ordering.cart.order').click();
      await expect(page.getByLabel(t('orders.note'))).toHaveValue('Porte de service');
      await button('ordering.checkout.confirm').click();
      await expect(page.getByTestId('placed-total')).toHaveText('22 401,50 MAD');
      await visit('/compare');
      await expect(shown(page, 'FC-4').first()).toBeVisible();
    } finally {
      await page.close();
      await server.stop();
    }
  });
}
