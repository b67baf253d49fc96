import { PICTURE_LIMITS } from '@tajhiz/contract/office';
import { createHash } from 'node:crypto';
import type { Database } from '../db/database';
import { Refusal } from '../http/refusal';

const LONGEST_SIDE = 2000;
/** JPEG, PNG and WebP. Anything else, SVG above all, never reaches a decoder. */
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

function unreadable(): never {
  throw new Refusal('picture_unreadable');
}

/** Only pixels come through, so the place and the device that a photo names are dropped. */
async function reencode(upload: Uint8Array): Promise<Buffer> {
  if (!SIGNATURE.test(String.fromCharCode(...upload.subarray(0, 12)))) unreadable();
  const { default: sharp } = await import('sharp');
  const picture = sharp(upload, { limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(unreadable);
  if (width * height > PICTURE_LIMITS.pixels) throw new Refusal('picture_too_large');
  return picture
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 88 })
    .toBuffer()
    .catch(unreadable);
}

/** The key comes from the content, so it can be cached for good and a second upload adds nothing. */
export async function storePicture(db: Database, upload: Uint8Array): Promise<string> {
  const bytes = await reencode(upload);
  const key = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  await db.asOffice((tx) =>
    tx
      .insertInto('images')
      .values({ key, mediaType: 'image/webp', bytes })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  return key;
}
