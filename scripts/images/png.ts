import { writeFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import type { Box, Size } from '@/models/viewport';

/** Red, green, blue and alpha from 0 to 1, not premultiplied. */
export type Pixel = readonly [number, number, number, number];

export function blankImage({ width, height }: Size): PNG {
  return new PNG({ width, height });
}

/** `shade` takes the middle of each texel, from −1 to 1 across and down the box. */
export function paint(image: PNG, box: Box, shade: (u: number, v: number) => Pixel): void {
  for (let row = 0; row < box.height; row++) {
    for (let column = 0; column < box.width; column++) {
      const pixel = shade((2 * column + 1) / box.width - 1, (2 * row + 1) / box.height - 1);
      const bytes = pixel.map((channel) => Math.round(255 * Math.min(1, Math.max(0, channel))));
      image.data.set(bytes, 4 * ((box.y + row) * image.width + box.x + column));
    }
  }
}

export function save(image: PNG, path: string, options: { isOpaque: boolean }): void {
  writeFileSync(path, PNG.sync.write(image, { colorType: options.isOpaque ? 2 : 6 }));
  console.log(`Wrote ${path}`);
}
