import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** What a user does on the account's screens, in the words of one language. */
export function accountSteps(page: Page, t: TFunction) {
  const button = (key: string, values = {}) =>
    page.getByRole('button', { name: t(key, values), exact: true });
  const field = (key: string) => page.getByRole('textbox', { name: t(key), exact: true });
  const confirm = (key: string) =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: t(key), exact: true })
      .click();
  const tab = (name: string) =>
    page.getByRole('tab', { name: t(`common.tabs.${name}`), exact: true }).click();
  return {
    button,
    field,
    confirm,
    tab,
    row: (key: string) => page.getByRole('button', { name: new RegExp(`^${t(key)}`) }),
    heading: (key: string) => page.getByRole('heading', { name: t(key), exact: true, level: 1 }),
    async signIn({ email, password }: { email: string; password: string }) {
      await field('account.email').fill(email);
      await field('account.password.label').fill(password);
      await button('account.signIn.submit').click();
    },
    async signOut() {
      await tab('account');
      await button('account.signOut.action').click();
      await confirm('account.signOut.action');
    },
  };
}
