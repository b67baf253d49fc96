import { readFile } from 'node:fs/promises';
import { expect, expectAccessible } from './support';
import { test } from './tour/cast';
import { faultsOf, photograph, watchLoading } from './tour/inspect';

test.use({ viewport: { width: 1280, height: 720 }, isMobile: false, hasTouch: false });

async function enter(page, server, { token, user }) {
  const state = { token, email: user.email };
  await page.evaluate(
    (saved) => sessionStorage.setItem('office-admission', saved),
    JSON.stringify({ state, version: 0 }),
  );
  await page.goto(`${server.url}/office/vendors`);
}

test('every page of the back office is whole and accessible on a laptop', async ({
  page,
  server,
  cast,
}) => {
  test.slow();
  const settle = watchLoading(page);
  const faults = [];
  let place = 0;
  async function inspect(name) {
    await page.emulateMedia({ colorScheme: place++ % 2 ? 'dark' : 'light' });
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await settle();
    faults.push(...(await faultsOf(page)).map((fault) => `${name} ${fault}`));
    await photograph(page, `office/office ${name}`, settle);
  }

  await page.goto(`${server.url}/office`);
  await inspect('sign-in');
  await enter(page, server, cast.sessions.admin);
  const sections = page.getByRole('navigation').getByRole('link');
  await expect(sections).not.toHaveCount(0);
  for (const section of await sections.all()) {
    const name = (await section.getAttribute('href')).split('/').at(-1);
    await section.click();
    await inspect(name);
    const editor = page.locator('a.opener').first();
    if ((await editor.count()) === 0) continue;
    await editor.click();
    await inspect(`${name} editor`);
  }
  expect(faults).toEqual([]);
});

test('a vendor’s exported price list is imported again with no change', async ({
  page,
  server,
  cast,
}) => {
  await page.goto(`${server.url}/office`);
  await enter(page, server, cast.sessions.admin);
  await page.getByRole('link', { name: 'Saïss Équipement', exact: true }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Exporter le tarif' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Tarif Saïss Équipement.xlsx');

  await page.getByRole('link', { name: 'Importer un tarif' }).click();
  await page.getByLabel('Fichier', { exact: true }).setInputFiles({
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  });
  await expect(page.getByRole('row', { name: /Inchangée/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rien à importer' })).toBeVisible();
  await expect(page.getByText(/lignes? refusées?/)).toHaveCount(0);
  await expectAccessible(page);
});
