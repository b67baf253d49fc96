import type { Page } from '@playwright/test';
import { accessibilityFaults, expect, phrasesIn } from '../support';
import { readScreen } from './readScreen';

const [french, arabic] = [phrasesIn('fr'), phrasesIn('ar')];
const AREAS = [...new Set([...french.keys()].map((key) => key.split('.')[0]))];
const UNFILLED = new RegExp(
  `\\b(${AREAS.join('|')})\\.\\w+|{{|\\b(undefined|null|NaN)\\b|\\[object`,
);
const ONLY_FRENCH = new Set(french.values());
for (const phrase of arabic.values()) ONLY_FRENCH.delete(phrase);

/** Gives a wait that ends when no request is under way, nothing loads and the layout is at rest. */
export function watchLoading(page: Page) {
  const requests = new Set();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) requests.clear();
    requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));

  async function atRest() {
    await document.fonts.ready;
    const before = document.body.innerHTML;
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    const busy = [...document.querySelectorAll('[role="progressbar"]')].some((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
    return !busy && document.body.innerText !== '' && document.body.innerHTML === before;
  }
  const settled = async () => (await page.evaluate(atRest)) && requests.size === 0;
  return () => expect.poll(settled, { intervals: [0] }).toBe(true);
}

/** What is wrong with the screen in front, in words. */
export async function faultsOf(page: Page, { language = 'fr', axe = true } = {}) {
  const { words, faults } = await page.evaluate(readScreen);
  const untranslated = words.filter(
    (text) => UNFILLED.test(text) || (language === 'ar' && ONLY_FRENCH.has(text)),
  );
  return [
    ...faults,
    ...untranslated.map((text) => `untranslated: ${text}`),
    ...(axe ? await accessibilityFaults(page) : []),
  ];
}

/** With `SCREENSHOTS` set to a folder, saves the screen there, made tall enough to show more of it. */
export async function photograph(page: Page, name: string, settle: () => Promise<void>) {
  if (!process.env.SCREENSHOTS) return;
  const viewport = page.viewportSize();
  const hidden = await page.evaluate(() => {
    if (document.querySelector('[role="dialog"]')) return 0;
    const panes = [...document.querySelectorAll('body *')].filter(
      (pane) =>
        getComputedStyle(pane).overflowY === 'auto' &&
        pane.checkVisibility({ visibilityProperty: true }),
    );
    return Math.max(0, ...panes.map((pane) => pane.scrollHeight - pane.clientHeight));
  });
  await page.setViewportSize({ ...viewport, height: Math.min(viewport.height + hidden, 1180) });
  await settle();
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  await page.setViewportSize(viewport);
}
