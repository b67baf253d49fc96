import {
  NOTICE_CHANNELS,
  NOTICE_KINDS,
  type noticeRoutes,
  type NoticeSettings,
} from '@tajhiz/contract';
import { lockOwnAccount } from '../accounts/credentials';
import type { Tx } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import type { Settings } from '../settings';

async function readSwitches(tx: Tx, userId: string, settings: Settings): Promise<NoticeSettings> {
  const muted = await tx
    .selectFrom('mutedNotices')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const items = NOTICE_KINDS.flatMap((kind) =>
    NOTICE_CHANNELS.map((channel) => ({
      kind,
      channel,
      enabled: !muted.some((row) => row.kind === kind && row.channel === channel),
    })),
  );
  return { items, pushProjectId: settings.EXPO_PROJECT_ID ?? null };
}

export const noticeHandlers: HandlersFor<typeof noticeRoutes> = {
  readNoticeSettings: ({ actor: { userId } }, { db, settings }) =>
    db.asUser(userId, (tx) => readSwitches(tx, userId, settings)),

  setNoticeSwitch: ({ actor: { userId }, body: { kind, channel, enabled } }, { db, settings }) =>
    db.asUser(userId, async (tx) => {
      const row = { userId, kind, channel };
      const change = enabled
        ? tx.deleteFrom('mutedNotices').where((where) => where.and(row))
        : tx
            .insertInto('mutedNotices')
            .values(row)
            .onConflict((conflict) => conflict.doNothing());
      await change.execute();
      return readSwitches(tx, userId, settings);
    }),

  savePushToken: ({ actor, body: { token } }, { db }) =>
    db.asSignIn(async (tx) => {
      const { userId, sessionId } = actor;
      await lockOwnAccount(tx, actor);
      await tx.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
      await tx
        .insertInto('pushTokens')
        .values({ token, sessionId, userId })
        .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, userId }))
        .execute();
      return {};
    }),
};
