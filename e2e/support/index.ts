export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { accountSteps } from './account';
export { test } from './fixtures';
export { restartOffline } from './offline';
export { shown, wordsIn } from './words';
