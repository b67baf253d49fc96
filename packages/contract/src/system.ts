import { z } from 'zod';
import type { RouteGroup } from './route';

const statusReply = z.object({ status: z.literal('ok') });

export const systemRoutes = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers while the process is alive',
    access: 'public',
    reply: statusReply,
  },
  checkReadiness: {
    method: 'GET',
    path: '/ready',
    summary: 'Answers while the database does too',
    access: 'public',
    reply: statusReply,
  },
} as const satisfies RouteGroup;
