import { createCaller, isFileReply, routeTable, type Caller } from '@tajhiz/contract';
import assert from 'node:assert/strict';

/** The app's own caller, which also fails when an answer is not exactly what the contract says. */
export function checkedCaller(baseUrl: string, token?: string): Caller {
  const caller = createCaller({ baseUrl, getToken: () => token ?? null, timeoutMs: 60_000 });
  const checked = Object.entries(routeTable).map(([name, { reply }]) => [
    name,
    async (input) => {
      const answer = await caller[name](input);
      if (!isFileReply(reply)) assert.deepEqual(answer, reply.parse(answer));
      return answer;
    },
  ]);
  return Object.fromEntries(checked);
}
