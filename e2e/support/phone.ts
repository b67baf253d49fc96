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
  appearance?: 'light' | 'dark';
  /** The id of the city to deliver to. */
  city?: string;
  session?: { token: string; user: { id: string } };
}

/** Written once, from another page of the origin, so that a reload keeps what the app saves later. */
export async function saveOnPhone(page: Page, origin: string, state: SavedState): Promise<void> {
  const { language = 'fr', appearance = 'light', city = null, session } = state;
  const saved = {
    preferences: JSON.stringify({ version: 1, state: { language, appearance, deliverTo: city } }),
    ...(session && { 'session-token': session.token, 'session-user': session.user.id }),
  };
  await page.goto(`${origin}/health`);
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(`tajhiz\\${key}`, value);
  }, Object.entries(saved));
}
