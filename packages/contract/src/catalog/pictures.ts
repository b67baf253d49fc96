import { z } from 'zod';
import type { RouteGroup } from '../route';

export const PICTURE_WIDTHS = [96, 192, 384, 768, 1280] as const;
export type PictureWidth = (typeof PICTURE_WIDTHS)[number];

export const imageKeyField = z.string().regex(/^[a-z0-9][a-z0-9-]{0,79}$/);

/** The narrowest served width that covers this many pixels, or else the widest. */
export function pictureWidthFor(pixels: number): PictureWidth {
  return PICTURE_WIDTHS.reduceRight((best, width) => (width >= pixels ? width : best));
}

export const pictureRoutes = {
  readPicture: {
    method: 'GET',
    path: '/media/:key',
    summary: `A picture. \`w\` is rounded up to one of ${PICTURE_WIDTHS.join(', ')}`,
    access: 'public',
    params: z.object({ key: imageKeyField }),
    query: z.object({
      w: z.coerce.number<number>().int().min(1).default(768).transform(pictureWidthFor),
    }),
    reply: { mediaType: 'image/webp' },
  },
} as const satisfies RouteGroup;
