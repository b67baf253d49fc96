import type { Page } from '@playwright/test';

/**
 * Starts the app again in airplane mode. A phone has the app's own files installed, so those are
 * still handed over. `page.route` is no use here: it turns off the cache that holds the pictures.
 */
export async function restartOffline(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  devtools.on('Fetch.requestPaused', async ({ requestId, request }) => {
    const file = await fetch(request.url);
    const reply = {
      requestId,
      responseCode: file.status,
      responseHeaders: [{ name: 'content-type', value: file.headers.get('content-type') }],
      body: Buffer.from(await file.arrayBuffer()).toString('base64'),
    };
    // The test may end while a font is on its way.
    await devtools.send('Fetch.fulfillRequest', reply).catch(() => {});
  });
  await devtools.send('Fetch.enable', { patterns: [{ urlPattern: '*/app*' }] });
  await page.context().setOffline(true);
  await page.goto(page.url());
}
