import sharp from 'sharp';

const WIDTH = 1080;
const HEIGHT = 1440;

function figureSvg(progress: number, label: string): string {
  const waist = 178 - 36 * progress;
  const hip = 196 - 14 * progress;
  const side = (mirror: number): string => `
    <g transform="translate(540 0) scale(${mirror} 1)">
      <path fill="#C8906B" d="M-1 0H58V70Q90 118 196 140Q262 158 274 250L326 520L372 790Q378 850 344 856Q312 856 302 800L240 540L200 370
        Q${waist + 8} 480 ${waist} 590Q${waist} 680 ${hip} 780L184 1200L166 1440H46L34 1200L-1 900Z"/>
      <path fill="#3D4A5C" d="M-1 170Q70 168 96 108L146 128Q150 290 201 350Q${waist + 10} 480 ${waist + 2} 590L${waist + 12} 690H-1Z"/>
      <path fill="#1F2329" d="M-1 688H${waist + 12}Q${hip + 10} 790 ${hip + 2} 1010H12L-1 920Z"/>
    </g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="wall" x2="1" y2="1"><stop stop-color="#CFC9C0"/><stop offset="1" stop-color="#8E8A85"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#wall)"/>${side(1)}${side(-1)}
    <text x="540" y="470" text-anchor="middle" font-family="sans-serif" font-size="64" font-weight="700" fill="#FFFFFF">${label}</text>
  </svg>`;
}

/**
 * A drawn neck-down figure as a 1080×1440 JPEG, marked as a sample. Its waist
 * narrows as `progress` goes from 0 to 1. `grain` adds a camera's noise, and
 * with it a real photo's file size.
 */
export function sampleFigure(
  progress = 0,
  { grain = 0 } = {},
): Promise<Buffer> {
  const figure = sharp(Buffer.from(figureSvg(progress, 'SAMPLE')));
  const noise = {
    width: WIDTH,
    height: HEIGHT,
    channels: 3,
    background: 'grey',
    noise: { type: 'gaussian', mean: 128, sigma: grain },
  } as const;
  return figure
    .composite(
      grain > 0 ? [{ input: { create: noise }, blend: 'overlay' }] : [],
    )
    .jpeg({ quality: 85 })
    .toBuffer();
}
