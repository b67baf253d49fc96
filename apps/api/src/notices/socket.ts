import websocket from '@fastify/websocket';
import { SOCKET_CLOSE, SOCKET_PATH, socketGreeting } from '@tajhiz/contract';
import { SECOND_MS } from '@tajhiz/rules';
import type { FastifyInstance } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import { actorHolding, sessionsEnded } from '../accounts/sessions';
import type { RecurringJob } from '../jobs/job';
import { perServer, type Services } from '../services';
import { socketDeliveries } from './relay';
import { SocketHub } from './socketHub';

const SOCKET_OPTIONS = {
  maxPayload: 1024,
  closeTimeout: 2 * SECOND_MS,
};

const socketHub = perServer(({ clock }) => new SocketHub(clock));

export const socketSweep: RecurringJob = {
  name: 'socket-sweep',
  everyMs: 2 * SECOND_MS,
  run: async (services) => socketHub(services).sweep(),
};

function tokenIn(frame: RawData): string | undefined {
  try {
    return socketGreeting.parse(JSON.parse(frame.toString())).token;
  } catch {
    return undefined;
  }
}

/** It is the client's fault, and `ws` has already begun to close. */
function ignoreBrokenFrame(): void {}

function welcome(services: Services, socket: WebSocket): void {
  const hub = socketHub(services);
  const refuse = (): void => socket.close(SOCKET_CLOSE.badFrame);
  hub.add(socket);
  socket.once('message', (frame) => {
    socket.once('message', refuse);
    const token = tokenIn(frame);
    if (!token) return refuse();
    hub
      .identify(socket, () => actorHolding(services, token))
      .catch((err: unknown) => {
        services.log.warn({ err }, 'a socket could not be identified');
        socket.close(SOCKET_CLOSE.comeBack);
      });
  });
}

export async function mountSocket(app: FastifyInstance, services: Services): Promise<void> {
  const hub = socketHub(services);
  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    errorHandler: ignoreBrokenFrame,
    preClose: async () => hub.closeAll(),
  });
  // The unused response and the plugin's error listener would each keep the whole request in memory
  // for as long as the socket lives.
  app.get(
    SOCKET_PATH,
    {
      websocket: true,
      async preHandler(request, reply) {
        if (request.ws) reply.raw.detachSocket(request.socket);
      },
    },
    (socket) =>
      welcome(services, socket.removeAllListeners('error').on('error', ignoreBrokenFrame)),
  );

  services.signals.on(socketDeliveries, (deliveries) => {
    for (const [userId, event] of deliveries) hub.tell(userId, event);
  });
  services.signals.on(sessionsEnded, ({ sessionIds }) => hub.closeSessions(sessionIds));
  // Events and sign-outs may have been missed. Reconnecting checks the token and refetches.
  services.signals.onGap(() => hub.closeAll());
}
