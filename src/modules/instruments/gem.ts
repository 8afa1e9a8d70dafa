'worklet';

import { COLLECT_PC, GEM } from '@/constants/prize';
import { ON_COURSE_LEAVE_PC } from '@/constants/radar';
import { toCameraFrame } from '@/models/camera';
import type { Eye } from '@/models/eye';
import { clamp, lerp, smoothstep } from '@/models/scalar';
import { length, type Vec3 } from '@/models/vec3';
import { type Point, project } from '@/models/viewport';

/** The prize as it is drawn. */
export interface Gem {
  readonly at: Point;
  readonly halfHeightPt: number;
  /** To its outer edge. With the aim point inside this ring, flying straight collects. */
  readonly ringPt: number;
  /** From 0 when it spawns to 1 once it has arrived. */
  readonly arrival: number;
}

/**
 * A ship that passes 1.4 pc to one side collects a prize that has left the screen. So a prize that
 * will be hit is drawn easing onto the ship's path. This follows from its place alone, so it never
 * jumps, and never lingers on one that will be missed.
 */
function drawnPlace(local: Vec3): Vec3 {
  const missed = smoothstep(ON_COURSE_LEAVE_PC, COLLECT_PC, Math.hypot(local.x, local.y));
  const kept = lerp(smoothstep(0, GEM.easesInPc, local.z), 1, missed);
  return { x: local.x * kept, y: local.y * kept, z: local.z };
}

/** Null while the prize is behind. */
export function gemIn({ position, axes, viewport }: Eye, prize: Vec3, ageSec: number): Gem | null {
  const local = toCameraFrame(prize, position, axes);
  const at = project(drawnPlace(local), viewport);
  if (!at) return null;
  const arrival = clamp(ageSec / GEM.arrivalSec, 0, 1);
  const grown = 1 - (1 - arrival) ** 3;
  const ringPt = (grown * ON_COURSE_LEAVE_PC * viewport.focalLength) / length(local);
  // It fills its ring from afar, and levels off so that it never fills the screen.
  const largestPt = GEM.largest * viewport.focalLength;
  return { at, ringPt, halfHeightPt: (ringPt * largestPt) / (ringPt + largestPt), arrival };
}
