/** Renders every icon and the splash from assets/mark.svg into assets/icons. */
import { PALETTES } from '@tajhiz/look';
import { mkdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';

const { light } = PALETTES;
const mark = readFileSync('assets/mark.svg', 'utf8');
/** The mark's own box leaves Android's adaptive margin, which the other icons do not need. */
const TIGHT_BOX = '172 172 680 680';

const ICONS = {
  store: { size: 1024, ink: light.ink, ground: light.accent },
  favicon: { size: 96, ink: light.ink, ground: light.accent },
  adaptive: { size: 1024, ink: light.ink, box: '0 0 1024 1024' },
  notification: { size: 96, ink: 'white' },
  splash: { size: 600, ink: light.accent },
};

mkdirSync('assets/icons', { recursive: true });
for (const [name, { size, ink, ground, box = TIGHT_BOX }] of Object.entries(ICONS)) {
  const svg = mark
    .replace(/viewBox="[^"]+"/, `viewBox="${box}" width="${size}" height="${size}"`)
    .replace(/fill="[^"]+"/, `fill="${ink}"`);
  await sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .png({ compressionLevel: 9 })
    .toFile(`assets/icons/${name}.png`);
}
