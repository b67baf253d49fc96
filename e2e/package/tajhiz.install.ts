/** The package as an operator gets it: installed far from the sources, and known only as a command. */
import {
  DEMO_PASSWORD,
  demoUser,
  runCommand,
  scratchFolder,
  siteAt,
  startCommand,
} from '@tajhiz/api/testing';
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { accountSteps, expect, shown, test, wordsIn } from '../support';

const t = wordsIn('fr');
const ROOT = new URL('../..', import.meta.url);
const { version } = JSON.parse(readFileSync(new URL('package.json', ROOT), 'utf8'));
const PRICE_LIST = `Désignation;Marque;Modèle;Catégorie;Prix TTC;Stock
Four mixte Tizi;Ourika;TZ-9;Fours mixtes;1 250,50;4`;

/** Without what this test's own runner set. */
const shellEnvironment = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(NODE_OPTIONS|NODE_PATH|TSX_|npm_config_user_agent)/.test(name),
  ),
);
const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error', '--no-audit', '--no-fund'], {
    cwd,
    env: shellEnvironment,
    encoding: 'utf8',
  });

/** Each installs into a folder, and gives the command's path. */
const INSTALLS = {
  tarball(folder) {
    npm(ROOT, 'pack', '--pack-destination', folder);
    npm(folder, 'install', '--global', '--prefix', folder, `tajhiz-${version}.tgz`);
    return join(folder, 'bin/tajhiz');
  },
  // Takes the last commit, not the working tree.
  'git URL'(folder) {
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', `git+${ROOT.href}`);
    return join(folder, 'node_modules/.bin/tajhiz');
  },
};

async function orderInTheApp(page, url: string) {
  const { button, signIn } = accountSteps(page, t);
  await page.goto(`${url}/app/sign-in`);
  await signIn({ email: 'buyer@demo.test', password: DEMO_PASSWORD });
  await expect(page).not.toHaveURL(/sign-in/);
  await page.goto(`${url}/app/search?q=FM-623`);
  await shown(page, 'Four mixte 6 niveaux GN 2/3').first().click();
  await button('catalog.product.compareOffers', { count: 4 }).click();
  await button('ordering.offers.addFrom', { vendor: 'Saïss Équipement' }).click();
  await button('ordering.seeCart').click();
  await button('ordering.cart.order').click();
  await button('ordering.checkout.confirm').click();
  await expect(page.getByTestId('placed-total')).toContainText('29 400,00');
}

async function drawFiles(site, order) {
  const [buyer, admin] = [await demoUser(site, 'buyer'), await demoUser(site, 'admin')];
  const opening = (bytes, from, to) => Buffer.from(bytes).toString('latin1', from, to);
  const query = { language: 'ar' };
  for (const pdf of [
    await buyer.api.printOrderSummary({ params: { id: order.id }, query }),
    await site.guest.readDataSheet({ params: { id: order.lines[0].productId }, query }),
  ]) {
    expect(opening(pdf, 0, 5)).toBe('%PDF-');
  }
  const body = readFileSync(new URL('apps/mobile/assets/icons/store.png', ROOT));
  const params = await admin.api.uploadPicture({ body });
  const [small, large] = await Promise.all(
    [96, 768].map((w) => site.guest.readPicture({ params, query: { w } })),
  );
  expect(opening(small, 8, 12)).toBe('WEBP');
  expect(small.length).toBeLessThan(large.length);
}

async function openTheOffice(page, url: string, order) {
  await page.setViewportSize({ width: 1280, height: 860 });
  await page.goto(`${url}/office/orders`);
  await page.getByRole('button', { name: 'Mot de passe' }).click();
  await page.getByLabel('Adresse e-mail').fill('admin@demo.test');
  await page.getByLabel('Mot de passe', { exact: true }).fill(DEMO_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByText(order.number)).toBeVisible();
}

for (const [source, install] of Object.entries(INSTALLS)) {
  test(`installed from a ${source}, it sells, draws, backs up, restores and imports`, async ({
    page,
  }) => {
    const folder = scratchFolder();
    const servers = [];
    try {
      const program = install(folder);
      expect(
        execFileSync(program, ['--version'], { env: shellEnvironment }).toString().trim(),
      ).toBe(version);
      const [first, second] = ['first', 'second'].map((name) => ({
        DATA_DIR: join(folder, name),
        DEMO_PASSWORD,
      }));
      const run = async (settings, ...args) =>
        expect(await runCommand(args, settings, program)).toMatchObject({ status: 0, stderr: '' });
      const serve = async (settings) => {
        servers.push(await startCommand('demo', settings, program));
        return siteAt(servers.at(-1).url);
      };
      const lastOrderAt = async (site) =>
        (await (await demoUser(site, 'buyer')).api.listOwnOrders()).items[0];

      await run({}, '--help');
      const site = await serve(first);
      await orderInTheApp(page, site.url);
      const order = await lastOrderAt(site);
      await drawFiles(site, order);
      await openTheOffice(page, site.url, order);
      expect(await (await fetch(`${site.url}/privacy`)).text()).toContain('<h1');

      const [backup, priceList] = [join(folder, 'backup.gz'), join(folder, 'tarif.csv')];
      writeFileSync(priceList, PRICE_LIST);
      await run(first, 'backup', backup);
      await run(second, 'restore', backup);
      await run(second, 'import', priceList, '--vendor', 'Saïss Équipement');
      const copy = await serve(second);
      expect(await lastOrderAt(copy)).toEqual(order);
      const { items } = await copy.guest.listProducts({ query: { q: 'tizi' } });
      expect(items).toMatchObject([{ lowestPriceMad: '1250.50' }]);
    } finally {
      await page.close();
      await Promise.all(servers.map((server) => server.end()));
      rmSync(folder, { recursive: true });
    }
  });
}
