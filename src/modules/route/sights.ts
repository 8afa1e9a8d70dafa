'worklet';

import { SPAWN_CONE_DEG, SPAWN_RANGE_PC } from '@/constants/prize';
import { LEG, SCORE } from '@/constants/route';
import { axesOf } from '@/models/quat';
import { lerp, RAD_PER_DEG } from '@/models/scalar';
import type { NamedStar } from '@/models/star';
import type { Vec3 } from '@/models/vec3';

import type { Pose, Run } from './leg';

const CONE_TAN = Math.tan(SPAWN_CONE_DEG * RAD_PER_DEG);

/** The named stars, and what they are worth to this flight. */
export interface Interests {
  readonly namedStars: readonly NamedStar[];
  readonly passed: readonly string[];
  /** From 0 to 1, and fixed for a flight. It decides how much the flight likes each star. */
  readonly taste: number;
}

/** A star worth passing, in the frame of a pose. */
export interface Sight extends Vec3 {
  readonly worth: number;
}

function worthOf({ id, mag }: NamedStar, taste: number): number {
  const liking = lerp(SCORE.liking.min, SCORE.liking.max, (id * taste) % 1);
  return liking * (mag < SCORE.brightMag ? SCORE.brightStar : SCORE.star);
}

/** The unpassed named stars that some leg from `pose` could lead past. */
export function sightsFrom(pose: Pose, { namedStars, passed, taste }: Interests): Sight[] {
  const { right, up, forward } = axesOf(pose.orientation);
  const { x: fromX, y: fromY, z: fromZ } = pose.position;
  const { x: aheadX, y: aheadY, z: aheadZ } = forward;
  const { corridorPc } = LEG;
  const reachPc = SPAWN_RANGE_PC.max;
  const sights: Sight[] = [];
  // The search's hottest loop, so it makes no call or vector for a star that is out of reach.
  for (let index = 0, count = namedStars.length; index < count; index++) {
    const star = namedStars[index]!;
    const dx = star.x - fromX;
    const dy = star.y - fromY;
    const dz = star.z - fromZ;
    const z = dx * aheadX + dy * aheadY + dz * aheadZ;
    if (z <= 0 || z > reachPc) continue;
    const widthPc = z * CONE_TAN + corridorPc;
    if (dx * dx + dy * dy + dz * dz - z * z > widthPc * widthPc) continue;
    if (passed.includes(star.name)) continue;
    const x = dx * right.x + dy * right.y + dz * right.z;
    const y = dx * up.x + dy * up.y + dz * up.z;
    sights.push({ x, y, z, worth: worthOf(star, taste) });
  }
  return sights;
}

/** What the stars along a run are worth together. */
export function worthAlong(run: Run, sights: readonly Sight[]): number {
  const { x: runX, y: runY, z: runZ, lengthPc } = run;
  const { slipPc, corridorPc } = LEG;
  let best = 0;
  let total = 0;
  for (let index = 0, count = sights.length; index < count; index++) {
    const { x, y, z, worth } = sights[index]!;
    const ahead = z - slipPc;
    const along = x * runX + y * runY + ahead * runZ;
    const missSq = x * x + y * y + ahead * ahead - along * along;
    if (along > lengthPc || missSq > corridorPc * corridorPc) continue;
    total += worth;
    if (worth > best) best = worth;
  }
  return best + SCORE.furtherStarShare * (total - best);
}
