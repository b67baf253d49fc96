/** The phone that the journeys and the app's benchmark both hold. */
import type { Page } from '@playwright/test';
import which from 'which';

/** With neither the setting nor a Chromium on the PATH, Playwright uses the one that it installs. */
export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM ?? which.sync('chromium', { nothrow: true }) ?? undefined,
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'fr-MA',
};

export interface SavedState {
  language?: 'fr' | 'ar';
  appearance?: 'light' | 'dark' | 'system';
  /** The id of the city to deliver to. */
  city?: string;
  session?: { token: string; user: { id: string } };
  /** Wipes the phone, then gives each saved store of these names this state. */
  stores?: Record<string, object>;
}

/** Written once, from another page of the origin, so that a reload keeps what the app saves later. */
export async function saveOnPhone(page: Page, origin: string, state: SavedState): Promise<void> {
  const { language = 'fr', appearance = 'light', city = null, session, stores } = state;
  const states = { ...stores, preferences: { language, appearance, deliverTo: city } };
  const saved = {
    ...Object.fromEntries(
      Object.entries(states).map(([name, state]) => [name, JSON.stringify({ version: 1, state })]),
    ),
    ...(session && { 'session-token': session.token, 'session-user': session.user.id }),
  };
  await page.goto(`${origin}/health`);
  if (stores) await page.evaluate(() => localStorage.clear());
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(`tajhiz\\${key}`, value);
  }, Object.entries(saved));
}
