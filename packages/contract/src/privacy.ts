import type { RouteGroup } from './route';

export const privacyRoutes = {
  exportMyData: {
    method: 'GET',
    path: '/me/export',
    summary: "All of the caller's data, as one JSON file",
    access: 'user',
    whileLeaving: true,
    costly: true,
    reply: { mediaType: 'application/json' },
  },
} as const satisfies RouteGroup;
