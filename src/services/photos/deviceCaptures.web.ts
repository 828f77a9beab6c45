import { blankCanvas, readBlob, shrunkJpeg, withImage } from './canvas';
import type { Captures } from './captures';
import { RENDITIONS, shrunkTo } from './photoFormat';

/**
 * A browser's captures are blobs in memory, so there is nothing to sweep.
 * expo-image-manipulator is not used here, since it never frees its copies.
 */
export const deviceCaptures: Captures = {
  prepare: async uri =>
    withImage(await readBlob(uri), async image => {
      const [full, thumbnail] = await Promise.all([
        shrunkJpeg(image, 'full'),
        shrunkJpeg(image, 'thumbnail'),
      ]);
      const { width, height } = shrunkTo(RENDITIONS.full.longSide, image);
      return {
        uri: URL.createObjectURL(full),
        thumbnailUri: URL.createObjectURL(thumbnail),
        widthPx: width,
        heightPx: height,
      };
    }),

  brightnessOf: async uri =>
    withImage(await readBlob(uri), async image => {
      const { width, height } = image;
      const context = blankCanvas({ width, height });
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      const sum = data.reduce(
        (total, value, index) => (index % 4 < 3 ? total + value : total),
        0,
      );
      return sum / (3 * width * height);
    }),

  destroy: uri => URL.revokeObjectURL(uri),
  sweep: () => {},
  hasRoom: () => true,
  clearCaches: async () => {},
};
