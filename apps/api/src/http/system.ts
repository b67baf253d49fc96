import type { systemRoutes } from '@tajhiz/contract';
import { sql } from 'kysely';
import type { HandlersFor } from './handler';

export const systemHandlers: HandlersFor<typeof systemRoutes> = {
  checkHealth: async () => ({ status: 'ok' }),
  async checkReadiness(_, { db }) {
    await sql`select`.execute(db.guest);
    return { status: 'ok' };
  },
};
