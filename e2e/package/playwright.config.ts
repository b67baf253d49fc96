import { defineConfig } from '@playwright/test';
import journeys from '../playwright.config';

// An install from git builds the whole workspace first.
export default defineConfig(journeys, {
  testMatch: '*.install.ts',
  workers: 1,
  timeout: 1_200_000,
});
