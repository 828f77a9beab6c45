import sharp from 'sharp';

/** What the scripted scorer does with a photo. Paths are files to look for. */
export interface PhotoScript {
  label?: string;
  waitFor?: string;
  crashUntil?: string;
  fault?: 'no_person' | 'unreadable';
  invalid?: boolean;
}

export function blankWall(width = 48, height = 64): ReturnType<typeof sharp> {
  return sharp({
    create: { width, height, channels: 3, background: '#c9c2b8' },
  });
}

export async function scriptedPhoto(script: PhotoScript = {}): Promise<Buffer> {
  const tail = Buffer.from(`SCRIPT${JSON.stringify(script)}`);
  return Buffer.concat([await blankWall().jpeg().toBuffer(), tail]);
}

/** A valid JPEG of exactly this size. */
export async function photoOfSize(bytes: number): Promise<Buffer> {
  return Buffer.concat([await blankWall().jpeg().toBuffer()], bytes);
}
