export { expect } from '@playwright/test';
export { accessibilityFaults, expectAccessible } from './accessibility';
export { accountSteps } from './account';
export { test } from './fixtures';
export { restartOffline } from './offline';
export { phrasesIn, shown, wordsIn } from './words';
