import { z } from 'zod';
import { listOf } from './replies';
import type { RouteGroup } from './route';

const city = z.object({
  id: z.string(),
  name: z.string(),
  nameAr: z.string(),
  spellings: z.array(z.string()),
});
export type City = z.output<typeof city>;

export const cityRoutes = {
  listCities: {
    method: 'GET',
    path: '/cities',
    summary: 'Every city, largest first',
    access: 'public',
    reply: listOf(city),
  },
} as const satisfies RouteGroup;
