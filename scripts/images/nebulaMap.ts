import type { PNG } from 'pngjs';
import { createNoise3D } from 'simplex-noise';

import { NEBULA_MAP_TEXELS } from '@/constants/nebula';
import { seededRandom } from '@/models/random';
import { smoothstep } from '@/models/scalar';
import { addScaled, type Vec3 } from '@/models/vec3';
import { normalize } from '@bench/poses';

import { blankImage, paint } from './png';

const noise = createNoise3D(seededRandom(7));

function clouds({ x, y, z }: Vec3, frequency: number, layer: number): number {
  let sum = 0;
  for (let octave = 0; octave < 5; octave++) {
    const detail = frequency * 2 ** octave;
    sum += noise(x * detail + 17 * layer, y * detail, z * detail) / 2.1 ** octave;
  }
  return sum;
}

/** Unfolds an octahedron: the north is the inner diamond, and the south fills the corners. */
function directionAt(u: number, v: number): Vec3 {
  const z = 1 - Math.abs(u) - Math.abs(v);
  const fold = Math.max(0, -z);
  return normalize({ x: u - Math.sign(u) * fold, y: v - Math.sign(v) * fold, z });
}

/** The whole sky in one square. Red is the density of cloud, and green its brighter wisps. */
export function nebulaMap(): PNG {
  const size = { width: NEBULA_MAP_TEXELS, height: NEBULA_MAP_TEXELS };
  // The outer texels lie exactly on the folds, so both sides of each seam hold the same values.
  const toEdge = NEBULA_MAP_TEXELS / (NEBULA_MAP_TEXELS - 1);
  const image = blankImage(size);
  paint(image, { x: 0, y: 0, ...size }, (u, v) => {
    const direction = directionAt(u * toEdge, v * toEdge);
    const swirl = {
      x: clouds(direction, 1, 1),
      y: clouds(direction, 1, 2),
      z: clouds(direction, 1, 3),
    };
    const warped = addScaled(direction, swirl, 0.09);
    const density = smoothstep(-1.1, 1.5, clouds(warped, 1.3, 0));
    return [density, density * smoothstep(-0.2, 1.6, clouds(warped, 2.2, 4)), 0, 1];
  });
  return image;
}
