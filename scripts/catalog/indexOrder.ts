import { STARS_PER_LEAF } from '@/constants/catalog';
import { addScaled, distance, ORIGIN, type Vec3 } from '@/models/vec3';

const AXES = ['x', 'y', 'z'] as const;

function spread(stars: readonly Vec3[]): number {
  const middle = stars.reduce((sum, star) => addScaled(sum, star, 1 / stars.length), ORIGIN);
  return stars.reduce((sum, star) => sum + distance(star, middle), 0);
}

/**
 * Orders stars as a k-d tree whose splits fall on whole leaves. Each run of stars that the index
 * takes as one cell is then compact in space, and the app has no sorting to do.
 */
export function inIndexOrder<T extends Vec3>(stars: readonly T[]): T[] {
  if (stars.length <= STARS_PER_LEAF) return [...stars];
  const split = STARS_PER_LEAF * 2 ** (Math.ceil(Math.log2(stars.length / STARS_PER_LEAF)) - 1);
  const tightest = AXES.map((axis) => {
    const sorted = [...stars].sort((a, b) => a[axis] - b[axis]);
    const halves = [sorted.slice(0, split), sorted.slice(split)];
    return { halves, cost: halves.reduce((sum, half) => sum + spread(half), 0) };
  }).reduce((best, other) => (other.cost < best.cost ? other : best));
  return tightest.halves.flatMap(inIndexOrder);
}
