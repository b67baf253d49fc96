import { defineConfig } from '@playwright/test';
import which from 'which';

/** With neither the setting nor a Chromium on the PATH, Playwright uses the one that it installs. */
const chromium = process.env.CHROMIUM ?? which.sync('chromium', { nothrow: true }) ?? undefined;

export default defineConfig({
  // The server runs inside each worker. Playwright's compiler cannot load its JSON or JSX, so it
  // is left to tsx, which the package's script loads.
  build: { external: ['**/apps/**', '**/packages/**'] },
  testMatch: '*.spec.ts',
  // Each worker runs a server and a browser.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // Generous, because a limit is there to end a hang and never to judge speed.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromium },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'fr-MA',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
