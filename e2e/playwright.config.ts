import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './support/phone';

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
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
