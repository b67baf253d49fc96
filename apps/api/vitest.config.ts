import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Generous, because a limit is there to end a hang and never to judge speed.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each file starts its own server and shares no state, so modules need loading only once.
    isolate: false,
  },
});
