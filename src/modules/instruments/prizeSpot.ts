'worklet';

import { GEM } from '@/constants/prize';
import { toCameraFrame } from '@/models/camera';
import type { Eye } from '@/models/eye';
import { length, type Vec3 } from '@/models/vec3';
import { type Box, type Point, project, squareAround } from '@/models/viewport';

/** Where the prize is on the screen, and how large. */
export interface PrizeSpot {
  readonly at: Point;
  readonly halfHeightPt: number;
  readonly box: Box;
}

export function prizeSpotIn({ position, axes, viewport }: Eye, prize: Vec3): PrizeSpot | null {
  const local = toCameraFrame(prize, position, axes);
  const at = project(local, viewport);
  const halfHeightPt = GEM.leastPt + (GEM.halfHeightPc * viewport.focalLength) / length(local);
  return at && { at, halfHeightPt, box: squareAround(at, GEM.ringRadius * halfHeightPt) };
}
