import { readdirSync } from 'node:fs';
import { expect, shown, wordsIn } from './support';
import { test } from './tour/cast';
import { faultsOf, photograph, watchLoading } from './tour/inspect';
import { STOPS, type Stop } from './tour/stops';

const SIZES = { phone: { width: 320, height: 640 }, tablet: { width: 820, height: 1180 } };
const FULL = process.env.TOUR === 'full';
const EVERY_LOOK = ['phone light', 'phone dark', 'tablet light', 'tablet dark'];
/** Four of the eight, in which any two of language, size and scheme still meet in every way. */
const COVERING = ['fr phone light', 'fr tablet dark', 'ar phone dark', 'ar tablet light'];
/** A stop that shows one of these without saying so has not reached its screen. */
const DEAD_ENDS = [
  'notices.crash.title',
  'common.lost.title',
  'common.errors.not_found',
  'common.network.loadFailed',
  'account.gate.title',
];

test.describe.configure({ mode: 'parallel', timeout: 900_000 });

const pathOf = (stop: Stop) => stop.reach ?? stop.open.split('?')[0];

test('the tour stops at every route', () => {
  const routes = readdirSync(new URL('../apps/mobile/src/app', import.meta.url), {
    recursive: true,
  })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  // As in the router, a fixed path wins over a parameter.
  const routeOf = (path) =>
    routes.find((route) => route === path) ??
    routes.find((route) => new RegExp(`^${route.replace(/\[\w+]/g, '[^/]+')}$`).test(path)) ??
    '/+not-found';
  const visited = Object.values(STOPS).flatMap(Object.values).map(pathOf).map(routeOf);
  expect(routes.filter((route) => !visited.includes(route))).toEqual([]);
});

function storesOf({ compared }: Stop, ovens: string[]) {
  if (compared === undefined) return {};
  return {
    comparison: { ids: ovens.slice(0, compared) },
    browsing: { viewed: ovens.slice(0, 2), searches: ['four mixte', 'vitrine réfrigérée'] },
  };
}

function controlNamed(page, t, key: string | RegExp) {
  const loosely = (words) => words.replace(/{{\w+}}/g, '.+').replace(/[\s?]/g, '.');
  const name = typeof key === 'string' ? new RegExp(`^${loosely(t(key))}$`) : key;
  return page.getByRole('button', { name }).or(page.getByRole('tab', { name })).first();
}

for (const language of ['fr', 'ar'] as const) {
  const looks = EVERY_LOOK.filter((look) => FULL || COVERING.includes(`${language} ${look}`));
  for (const [area, stops] of Object.entries(STOPS)) {
    test(`every screen for ${area} is whole, translated and accessible in ${language}`, async ({
      page,
      context,
      openApp,
      cast,
    }) => {
      const t = wordsIn(language);
      const settle = watchLoading(page);
      const filled = (text) => text.replace(/:(\w+)/g, (_, id) => cast.ids[id] ?? language);

      async function wear(look: string) {
        const [size, colorScheme] = look.split(' ');
        await page.setViewportSize(SIZES[size]);
        await page.emulateMedia({ colorScheme });
      }

      async function arriveAt(stop: Stop) {
        if (stop.network === 'failing')
          await page.route('**/categories', (route) => route.fulfill({ status: 500 }));
        await openApp(filled(stop.open), {
          language,
          appearance: 'system',
          city: stop.city,
          as: cast.sessions[stop.as],
          stores: storesOf(stop, cast.ovens),
        });
        await settle();
        if (stop.network === 'offline') await context.setOffline(true);
        for (const [label, text] of Object.entries(stop.type ?? {}))
          await page.getByRole('textbox', { name: t(label), exact: true }).fill(filled(text));
        for (const key of stop.press ?? []) await controlNamed(page, t, key).click();
        if (stop.shows) await expect(shown(page, t(stop.shows)).first()).toBeVisible();
        await expect(page).toHaveURL(
          ({ pathname }) => (pathname.replace(/^\/app/, '') || '/') === filled(pathOf(stop)),
        );
        const deadEnds = DEAD_ENDS.filter((key) => key !== stop.shows).map((key) => t(key));
        await expect(shown(page, new RegExp(`^(${deadEnds.join('|')})$`))).toHaveCount(0);
      }

      const faults = [];
      for (const [place, [name, stop]] of Object.entries(stops).entries()) {
        // To keep the default run short, it sees a screen's passing states in French only.
        const covering = stop.shows ? COVERING.slice(0, 2) : COVERING;
        if (!FULL && !covering.includes(`${language} ${looks[0]}`)) continue;
        await test.step(name, async () => {
          await wear(looks[0]);
          await arriveAt(stop);
          for (const look of looks) {
            await wear(look);
            await settle();
            // Axe is the slow check, so by default the stops take its looks in turn.
            const axe = FULL || `${language} ${look}` === covering[place % covering.length];
            const found = await faultsOf(page, { language, axe });
            faults.push(...found.map((fault) => `${name} (${look}) ${fault}`));
            await photograph(page, `${language} ${look}/${area} ${name}`, settle);
          }
          // Left first, so that an edit made offline never reaches the server.
          if (stop.network) await page.goto('about:blank');
          await page.unrouteAll();
          await context.setOffline(false);
        });
      }
      expect(faults).toEqual([]);
    });
  }
}
