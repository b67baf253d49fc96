import { callerOf, isFileReply, type CallerOf } from '@tajhiz/contract';
import { serverRoutes, type ServerRoutes } from '@tajhiz/contract/office';
import assert from 'node:assert/strict';

/** The app's own caller, which also fails when an answer is not exactly what the contract says. */
export function checkedCaller(baseUrl: string, token?: string): CallerOf<ServerRoutes> {
  const caller = callerOf(serverRoutes, {
    baseUrl,
    getToken: () => token ?? null,
    timeoutMs: 60_000,
  });
  const checked = Object.entries(serverRoutes).map(([name, { reply }]) => [
    name,
    async (input) => {
      const answer = await caller[name](input);
      if (!isFileReply(reply)) assert.deepEqual(answer, reply.parse(answer));
      return answer;
    },
  ]);
  return Object.fromEntries(checked);
}
