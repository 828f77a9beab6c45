// Draws the icons in assets/ and public/ from assets/mark.svg. Run with `npx tsx scripts/drawIcons.ts`.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { palette } from '../src/constants/theme';

const ROOT = join(__dirname, '..');
const MARK = readFileSync(join(ROOT, 'assets/mark.svg'), 'utf8');

interface Icon {
  name: string;
  side: number;
  /** The mark's share of the side. */
  share: number;
  ink?: string;
  ground?: string;
}

const ICONS: Icon[] = [
  { name: 'assets/icon', side: 1024, share: 0.62, ground: palette.page },
  // Android may crop this one to a circle 0.61 of its side.
  { name: 'assets/adaptiveIcon', side: 1024, share: 0.46 },
  { name: 'assets/notificationIcon', side: 96, share: 0.88, ink: palette.text },
  { name: 'assets/favicon', side: 96, share: 0.8, ground: palette.page },
  // An installed web app's icon may be cropped to a circle 0.8 of its side.
  { name: 'public/icon-192', side: 192, share: 0.56, ground: palette.page },
  { name: 'public/icon-512', side: 512, share: 0.56, ground: palette.page },
];

async function draw({
  name,
  side,
  share,
  ink = palette.accent,
  ground,
}: Icon): Promise<void> {
  const margin = Math.round((side * (1 - share)) / 2);
  const icon = sharp(Buffer.from(MARK.replace(palette.accent, ink)), {
    density: 1200,
  })
    .resize(side - 2 * margin)
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: ground ?? palette.clear,
    });
  // The App Store refuses an icon with an alpha channel.
  await (ground ? icon.flatten({ background: ground }) : icon)
    .png()
    .toFile(join(ROOT, `${name}.png`));
}

ICONS.forEach(icon => void draw(icon));
