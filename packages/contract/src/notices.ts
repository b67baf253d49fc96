import type { OrderStatus } from '@tajhiz/rules';
import { z } from 'zod';
import type { RequestStatus } from './hospitality';
import { emptyReply } from './replies';
import type { RouteGroup } from './route';

export const SOCKET_PATH = '/ws';

/** The client's first frame, and its only one. */
export const socketGreeting = z.object({ token: z.string().min(1).max(200) });

/** A socket that stays silent for much longer than this is dead. */
export const SOCKET_BEAT_MS = 30_000;

export const SOCKET_CLOSE = {
  /** The server is stopping, or may have missed events. Reconnect and refetch. */
  comeBack: 1012,
  badFrame: 4400,
  sessionGone: 4401,
  tooManySockets: 4429,
} as const;

/** The side of an order or a request on which someone stands. */
export type TradeSide = 'buyer' | 'vendor';

/** What happened. It holds no personal data: the app refetches what it names. */
export type TradeChange =
  | {
      type: 'order.created' | 'order.updated';
      orderId: string;
      number: string;
      status: OrderStatus;
    }
  | {
      type: 'request.created' | 'request.reply' | 'request.status';
      requestId: string;
      status: RequestStatus;
    };

/** A change as `side` hears it, on the socket and as the data of a push. `by` made it. */
export type TradeEvent = TradeChange & { side: TradeSide; by: TradeSide };

export type SocketFrame = TradeEvent | { type: 'ready' } | { type: 'beat' };

export const NOTICE_KINDS = ['orders', 'requests', 'vendor_orders', 'vendor_requests'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];
export const NOTICE_CHANNELS = ['push', 'email'] as const;
export type NoticeChannel = (typeof NOTICE_CHANNELS)[number];

/** The Android channel that the app creates and the server names. */
export const PUSH_CHANNEL_ID = 'updates';

const noticeSwitch = z.object({
  kind: z.enum(NOTICE_KINDS),
  channel: z.enum(NOTICE_CHANNELS),
  enabled: z.boolean(),
});
export type NoticeSwitch = z.output<typeof noticeSwitch>;

const noticeSettings = z.object({
  items: z.array(noticeSwitch),
  pushProjectId: z.string().nullable().meta({ description: 'Null when push is not set up' }),
});
export type NoticeSettings = z.output<typeof noticeSettings>;

export const noticeRoutes = {
  readNoticeSettings: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'Which kinds of event are sent by push and by email',
    access: 'user',
    reply: noticeSettings,
  },
  setNoticeSwitch: {
    method: 'PUT',
    path: '/me/notifications',
    summary: 'Turns one kind of event on or off on one channel',
    access: 'user',
    body: noticeSwitch,
    reply: noticeSettings,
  },
  savePushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: "Sends pushes to this device for as long as the caller's session lasts",
    access: 'user',
    body: z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/) }),
    reply: emptyReply,
  },
} as const satisfies RouteGroup;
