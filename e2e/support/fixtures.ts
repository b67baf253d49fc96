import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { DEMO_PASSWORD, startTestServer, type TestServer } from '@tajhiz/api/testing';
import { saveOnPhone, type SavedState } from './phone';

interface PhoneState extends Omit<SavedState, 'session'> {
  /** A demo account, or the answer to a sign-up or sign-in. A guest without it. */
  as?: 'buyer' | 'vendor' | SavedState['session'];
}

type Opener = (path?: string, state?: PhoneState) => Promise<Page>;

async function openOn(page: Page, server: TestServer, path = '/', state: PhoneState = {}) {
  const { as } = state;
  const session =
    typeof as === 'string'
      ? await server.guest.signIn({ body: { email: `${as}@demo.test`, password: DEMO_PASSWORD } })
      : as;
  await saveOnPhone(page, server.url, { ...state, session });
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
