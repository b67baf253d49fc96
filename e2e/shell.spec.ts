import { expect, expectAccessible, test } from './support';

test('a guest switches to Arabic, and the layout mirrors and stays so', async ({ openApp }) => {
  const page = await openApp('/preferences');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  const back = page.getByRole('button', { name: 'رجوع' });
  expect((await back.boundingBox()).x).toBeGreaterThan(300);

  await back.click();
  const first = await page.getByRole('tab', { name: 'الرئيسية' }).boundingBox();
  const last = await page.getByRole('tab', { name: 'الحساب' }).boundingBox();
  expect(first.x).toBeGreaterThan(last.x);
  await expectAccessible(page);
});
