'worklet';

import { SPAWN_CONE_DEG, SPAWN_RANGE_PC } from '@/constants/prize';
import { LEG, STAR_POINTS } from '@/constants/route';
import { axesOf } from '@/models/quat';
import { lerp, RAD_PER_DEG } from '@/models/scalar';
import type { NamedStar } from '@/models/star';
import type { Vec3 } from '@/models/vec3';

import type { Pose, StraightSegment } from './leg';

const CONE_TAN = Math.tan(SPAWN_CONE_DEG * RAD_PER_DEG);

/** The named stars, and what they are worth to this flight. */
export interface StarInterest {
  readonly namedStars: readonly NamedStar[];
  /** The names passed in this flight, and in the player's earlier ones. */
  readonly passed: readonly string[];
  readonly seenBefore: Readonly<Record<string, true>>;
  /** From 0 to 1, and fixed for a flight. It varies each star's worth. */
  readonly variation: number;
}

/** A star worth passing, in the frame of a pose. */
export interface StarTarget extends Vec3 {
  readonly worth: number;
}

function worthOf({ id, name, mag }: NamedStar, { seenBefore, variation }: StarInterest): number {
  const preference = lerp(
    STAR_POINTS.preference.min,
    STAR_POINTS.preference.max,
    (id * variation) % 1,
  );
  const novelty = seenBefore[name] ? STAR_POINTS.seenBeforeShare : 1;
  return (
    novelty * preference * (mag < STAR_POINTS.brightMag ? STAR_POINTS.bright : STAR_POINTS.plain)
  );
}

/** The unpassed named stars that some leg from `pose` could lead past. */
export function starTargetsFrom(pose: Pose, interest: StarInterest): StarTarget[] {
  const { namedStars, passed } = interest;
  const { right, up, forward } = axesOf(pose.orientation);
  const { x: fromX, y: fromY, z: fromZ } = pose.position;
  const { x: aheadX, y: aheadY, z: aheadZ } = forward;
  const { corridorPc } = LEG;
  const reachPc = SPAWN_RANGE_PC.max;
  const targets: StarTarget[] = [];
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
    targets.push({ x, y, z, worth: worthOf(star, interest) });
  }
  return targets;
}

/** What the stars along a straight segment are worth together. */
export function worthAlong(straight: StraightSegment, targets: readonly StarTarget[]): number {
  const { x: headingX, y: headingY, z: headingZ, startPc, lengthPc } = straight;
  const { corridorPc } = LEG;
  let total = 0;
  for (let index = 0, count = targets.length; index < count; index++) {
    const { x, y, z, worth } = targets[index]!;
    const ahead = z - startPc;
    const along = x * headingX + y * headingY + ahead * headingZ;
    const missSq = x * x + y * y + ahead * ahead - along * along;
    if (along <= lengthPc && missSq <= corridorPc * corridorPc) total += worth;
  }
  return total;
}
