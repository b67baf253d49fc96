import { SOCKET_PATH, type Caller } from '@tajhiz/contract';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';

/** Registers a device for the caller's session, and returns its push token. */
export async function addDevice(caller: Caller) {
  const token = `ExponentPushToken[${randomUUID()}]`;
  await caller.savePushToken({ body: { token } });
  return token;
}

/** An open socket that has not greeted. `closed` gives the code that it closes with. */
export async function openSocket(server: { url: string }, options = {}) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH, options);
  const frames = [];
  socket.on('message', (frame) => frames.push(JSON.parse(frame.toString())));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    closed,
    events: () => frames.filter((frame) => frame.side),
    /** Waits for the first frame that has these fields. */
    async heard(fields: object) {
      const matches = (frame) => Object.entries(fields).every(([key, is]) => frame[key] === is);
      while (!frames.some(matches)) await once(socket, 'message');
      return frames.find(matches);
    },
  };
}

export async function listenAs(
  server: { url: string },
  { token }: { token: string },
  options = {},
) {
  const line = await openSocket(server, options);
  line.socket.send(JSON.stringify({ token }));
  await line.heard({ type: 'ready' });
  return line;
}
