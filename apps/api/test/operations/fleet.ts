import { rmSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import {
  DEMO_PASSWORD,
  scratchFolder,
  startCommand,
  startMailbox,
  startPushService,
} from '../support';

/** Server processes on one database, with their mail and push services. All end with the test. */
export async function startFleet(environment = {}) {
  const [mailbox, push] = [await startMailbox(), await startPushService()];
  const settings = {
    DATA_DIR: scratchFolder(),
    DEMO_PASSWORD,
    SMTP_URL: mailbox.url,
    EXPO_PUSH_URL: push.url,
    EXPO_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
    ...environment,
  };
  const all = [];
  const alive = new Set();
  const end = (server, signal) => server.end(signal).finally(() => alive.delete(server));
  onTestFinished(async () => {
    await Promise.all(all.map((server) => server.end('SIGKILL')));
    await Promise.all([mailbox.close(), push.close()]);
    rmSync(settings.DATA_DIR, { recursive: true, force: true });
  });
  return {
    settings,
    mailbox,
    push,
    end,
    /** In turn, as a load balancer would. A dead server stays listed until another is up. */
    nextUrl: (turn) => ([...alive][turn % alive.size] ?? all.at(-1)).url,
    async start() {
      const server = await startCommand('demo', settings);
      all.push(server);
      alive.add(server);
      return server;
    },
    stopAll: () => Promise.all([...alive].map((server) => end(server, 'SIGTERM'))),
    setOutage(isDown: boolean) {
      mailbox.setDown(isDown);
      push.down = isDown;
    },
  };
}
