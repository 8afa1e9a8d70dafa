'worklet';

import { COLLECT_PC, GEM } from '@/constants/prize';
import { ON_COURSE_LEAVE_PC } from '@/constants/radar';
import { toCameraFrame } from '@/models/camera';
import { clamp, smoothstep } from '@/models/scalar';
import type { Viewpoint } from '@/models/viewpoint';
import { type Point, project } from '@/models/viewport';
import type { Flight } from '@/modules/flight/step';

/** The prize as it is drawn. */
export interface Gem {
  readonly at: Point;
  readonly halfHeightPt: number;
  /** The ring's outer radius. With the aim point inside the ring, flying straight collects. */
  readonly ringPt: number;
  /** From 0 when it spawns to 1 once it has arrived. */
  readonly arrival: number;
}

/**
 * A ship that passes 1.4 pc to one side collects a prize that has left the screen. So a prize that is
 * about to be hit is drawn nearer to the ship's path. This gives the share of its offset that is drawn.
 */
export function nextGemOffsetShare(last: number, before: Flight, flight: Flight): number {
  if (flight.prize !== before.prize) return 1;
  const { isOnCourse, distancePc } = flight.radar;
  const { pc, sec } = GEM.easesIn;
  if (isOnCourse && distancePc < sec * flight.camera.speed) {
    const lastPc = before.radar.distancePc;
    return (last * smoothstep(COLLECT_PC, pc, distancePc)) / smoothstep(COLLECT_PC, pc, lastPc);
  }
  return Math.min(1, last + (flight.stats.elapsedSec - before.stats.elapsedSec) / GEM.releaseSec);
}

/** Null while the prize is behind. */
export function gemIn(
  { position, axes, viewport }: Viewpoint,
  { prize, radar, stats }: Flight,
  offsetShare: number,
): Gem | null {
  const { x, y, z } = toCameraFrame(prize.position, position, axes);
  const at = project({ x: x * offsetShare, y: y * offsetShare, z }, viewport);
  if (!at) return null;
  const ageSec = stats.elapsedSec - prize.spawnedAt / 1000;
  const arrival = clamp(ageSec / GEM.arrivalSec, 0, 1);
  const grown = 1 - (1 - arrival) ** 3;
  const radiusPt = (grown * ON_COURSE_LEAVE_PC * viewport.focalLength) / radar.distancePc;
  // A distant gem fills its ring. A near one stops growing, so that it never fills the screen.
  const largestPt = GEM.largest * viewport.focalLength;
  const halfHeightPt = (radiusPt * largestPt) / (radiusPt + largestPt);
  // While the gem slides back, a full-size ring would hold the aim point and promise a hit.
  return { at, ringPt: radiusPt * (radar.isOnCourse ? 1 : offsetShare), halfHeightPt, arrival };
}
