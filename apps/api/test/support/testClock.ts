import type { Clock } from '../../src/clock';

export interface TestClock extends Clock {
  advance(milliseconds: number): void;
}

/** Runs like a real clock, and can be pushed forward. */
export function createTestClock(): TestClock {
  let ahead = 0;
  return {
    now: () => new Date(Date.now() + ahead),
    advance: (milliseconds) => void (ahead += milliseconds),
  };
}
