import type { Page } from '@playwright/test';

import type { ImageSize } from '../../src/services/images';

/** An APP1 segment with Orientation 6 (rotate 90° clockwise) and a GPS directory. */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe10040457869660000', // Marker, length, "Exif".
    '4d4d002a00000008', // Big-endian TIFF header.
    '0002011200030000000100060000', // Two entries; Orientation = 6.
    '88250004000000010000002600000000', // Offset of the GPS directory.
    '000100010002000000024e00000000000000', // One entry: GPSLatitudeRef = "N".
  ].join(''),
  'hex',
);

/** Encodes pseudo-random noise, which compresses poorly: 12 megapixels exceed 7 MB. */
export async function buildJpeg(page: Page, size: ImageSize): Promise<Buffer> {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const image = new ImageData(width, height);
    const pixels = new Uint32Array(image.data.buffer);
    for (let index = 0, state = 1; index < pixels.length; index++) {
      state = Math.imul(state, 1664525) + 1013904223;
      pixels[index] = 0xff000000 | (state >>> 8);
    }
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.8);
  }, size);
  return Buffer.from(dataUrl.replace(/^[^,]*,/, ''), 'base64');
}

export function addCameraMetadata(jpeg: Buffer): Buffer {
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}
