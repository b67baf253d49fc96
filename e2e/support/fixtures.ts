import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { DEMO_PASSWORD, startTestServer, type TestServer } from '@tajhiz/api/testing';

interface PhoneState {
  language?: 'fr' | 'ar';
  appearance?: 'light' | 'dark';
  /** The id of the city to deliver to. */
  city?: string;
  /** A demo account, or the answer to a sign-up or sign-in. A guest without it. */
  as?: 'buyer' | 'vendor' | { token: string; user: { id: string } };
}

type Opener = (path?: string, state?: PhoneState) => Promise<Page>;

async function openOn(page: Page, server: TestServer, path = '/', state: PhoneState = {}) {
  const { language = 'fr', appearance = 'light', city = null, as } = state;
  const session =
    typeof as === 'string'
      ? await server.guest.signIn({ body: { email: `${as}@demo.test`, password: DEMO_PASSWORD } })
      : as;
  const saved = {
    preferences: JSON.stringify({ version: 1, state: { language, appearance, deliverTo: city } }),
    ...(session && { 'session-token': session.token, 'session-user': session.user.id }),
  };
  // Written once, from another page of the origin, so that a reload keeps what the app saves later.
  await page.goto(`${server.url}/health`);
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(`tajhiz\\${key}`, value);
  }, Object.entries(saved));
  await page.goto(`${server.url}/app${path}`);
  return page;
}

/** The browser logs every refused or cut request, and tests cause those on purpose. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (thrown) => errors.push(String(thrown.error().stack)));
  context.on('console', (line) => {
    if (line.type() === 'error' && !NETWORK_NOISE.test(line.text())) errors.push(line.text());
  });
}

interface Fixtures {
  /** What the pages logged or threw. Any left at the end fail the test. */
  pageErrors: string[];
  openApp: Opener;
  openOnAnotherPhone: Opener;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  // A worker's tests share its server and the demo's data: one that changes a user makes its own.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startTestServer('demo');
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  openApp: ({ page, server }, provide) => provide((...where) => openOn(page, server, ...where)),
  openOnAnotherPhone: async ({ browser, server, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (...where) => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, pageErrors);
      return openOn(await context.newPage(), server, ...where);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
