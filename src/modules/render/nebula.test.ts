import { START_CAMERA } from '@/models/camera';
import { facing } from '@/models/quat';
import { normalize } from '@bench/poses';
import { PHONE } from '@bench/screens';
import { graphics, rasterise } from '@test/drawing';
import { viewpointOf } from '@test/viewpoint';

import { nebulaPainter } from './nebula';

const range = (count) => Array.from({ length: count }, (_, index) => index);

test.each([
  ['the south pole, where four folds meet', { x: 0.01, y: 0, z: -1 }],
  ['the equator', { x: 1, y: 0, z: 0 }],
])('the nebula has no seam at %s', (_, heading) => {
  const view = viewpointOf({ ...START_CAMERA, orientation: facing(normalize(heading)) });
  const { at } = rasterise(PHONE, (canvas) => nebulaPainter(graphics)(canvas, view, [0, 0, 128]));
  const blue = range(844).map((y) => range(390).map((x) => at(x, y)[2]));
  const steps = blue
    .slice(1)
    .flatMap((row, y) => row.slice(1).map((value, x) => Math.abs(value - blue[y][x])));
  expect(steps.reduce((max, step) => Math.max(max, step))).toBeLessThan(7);
  expect(new Set(blue.flat()).size).toBeGreaterThan(40);
});
