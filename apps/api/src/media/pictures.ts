import type { PictureWidth } from '@tajhiz/contract';
import { join } from 'node:path';
import { found } from '../http/refusal';
import { perServer, type Services } from '../services';
import { DiskCache } from './diskCache';

const CACHE_BYTES = 512 * 1024 * 1024;

const QUALITY = 80;
/** A list shows twenty, and stays under 200 KB: a busy photograph gives up quality until it fits. */
const THUMBNAIL = { width: 192, bytes: 8000, lowerQualities: [60, 40, 25] };

export const DRAWING = 'image/svg+xml';

const resizedPictures = perServer(
  ({ settings, log }) =>
    new DiskCache(
      join(settings.DATA_DIR, 'pictures'),
      CACHE_BYTES,
      (err) => log.warn({ err }, 'The picture cache cannot be written'),
      settings.PROCESSES,
    ),
);

async function resize({ db }: Services, key: string, width: PictureWidth): Promise<Buffer> {
  const { bytes, mediaType } = found(
    await db.guest.selectFrom('images').selectAll().where('key', '=', key).executeTakeFirst(),
  );
  // Loaded on first use: it is large, and most requests find their picture on disk.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const encode = (quality: number): Promise<Buffer> =>
    sharp(bytes)
      .autoOrient()
      .resize({ width, withoutEnlargement: mediaType !== DRAWING })
      .webp({ quality, effort: 2 })
      .toBuffer();
  let picture = await encode(QUALITY);
  for (const quality of width <= THUMBNAIL.width ? THUMBNAIL.lowerQualities : []) {
    if (picture.length > THUMBNAIL.bytes) picture = await encode(quality);
  }
  return picture;
}

/** Always WebP, so that a drawing's markup never reaches a browser. A key's picture never changes. */
export function readPicture(services: Services, key: string, width: PictureWidth): Promise<Buffer> {
  return resizedPictures(services).read(`${key}.${width}.webp`, () => resize(services, key, width));
}
