'worklet';

import { SPAWN_CONE_DEG, SPAWN_RANGE_PC } from '@/constants/prize';
import { FIRST_PRIZE, ROUTE } from '@/constants/route';
import { type Camera, fromCameraFrame, toCameraFrame } from '@/models/camera';
import type { ClearView } from '@/models/clearView';
import { axesOf } from '@/models/quat';
import { drawSeed, seededRandom, type Random, within } from '@/models/random';
import { FULL_TURN_RAD, lerp, RAD_PER_DEG } from '@/models/scalar';
import { type NamedStar, starsWithin } from '@/models/star';
import { addScaled, length, ORIGIN, scale, type Vec3 } from '@/models/vec3';

const CONE_COS = Math.cos(SPAWN_CONE_DEG * RAD_PER_DEG);
const CONE_SIN = Math.sin(SPAWN_CONE_DEG * RAD_PER_DEG);

/** A straight run from the camera, in the camera's frame. */
interface Leg {
  readonly heading: Vec3;
  readonly rangePc: number;
}

/** What the choice of a prize depends on. */
export interface RouteContext {
  readonly camera: Camera;
  readonly namedStars: readonly NamedStar[];
  readonly passed: readonly string[];
  readonly clearView: ClearView;
}

/** The prize being chased, and what decides those after it. */
export interface Route {
  readonly prize: Vec3;
  readonly seed: number;
}

/** The bearing runs anticlockwise from the right of the screen. */
function headingAt(offCentreCos: number, bearingRad: number): Vec3 {
  const sideways = Math.sqrt(1 - offCentreCos * offCentreCos);
  return {
    x: sideways * Math.cos(bearingRad),
    y: sideways * Math.sin(bearingRad),
    z: offCentreCos,
  };
}

/** Uniform over the directions and distances that a prize may take. */
function randomLeg(random: Random): Leg {
  return {
    heading: headingAt(lerp(CONE_COS, 1, random()), FULL_TURN_RAD * random()),
    rangePc: within(SPAWN_RANGE_PC, random),
  };
}

function endOf({ heading, rangePc }: Leg, camera: Camera): Vec3 {
  return fromCameraFrame(scale(heading, rangePc), camera.position, axesOf(camera.orientation));
}

export function startRoute(camera: Camera, seed: number): Route {
  const random = seededRandom(seed);
  const offCentreRad = within(FIRST_PRIZE.offCentreDeg, random) * RAD_PER_DEG;
  const bearingRad = within(FIRST_PRIZE.bearingDeg, random) * RAD_PER_DEG;
  const heading = headingAt(Math.cos(offCentreRad), bearingRad);
  const prize = endOf({ heading, rangePc: within(FIRST_PRIZE.rangePc, random) }, camera);
  return { prize, seed: drawSeed(random) };
}

/** The unpassed named stars that some leg could lead past, in the camera's frame. */
function starsInReach({ camera, namedStars, passed }: RouteContext): Vec3[] {
  const axes = axesOf(camera.orientation);
  const inReach: Vec3[] = [];
  for (const star of starsWithin(namedStars, camera.position, SPAWN_RANGE_PC.max)) {
    const local = toCameraFrame(star, camera.position, axes);
    if (local.z <= 0) continue;
    const outsideConePc = Math.hypot(local.x, local.y) * CONE_COS - local.z * CONE_SIN;
    if (outsideConePc < ROUTE.corridorPc && !passed.includes(star.name)) inReach.push(local);
  }
  return inReach;
}

function countStarsAlong({ heading, rangePc }: Leg, stars: readonly Vec3[]): number {
  const corridorSq = ROUTE.corridorPc * ROUTE.corridorPc;
  let count = 0;
  for (const { x, y, z } of stars) {
    const along = x * heading.x + y * heading.y + z * heading.z;
    if (along < rangePc && x * x + y * y + z * z - along * along < corridorSq) count++;
  }
  return count;
}

/** Of many legal positions, the one that best bends the route home and leads past named stars. */
export function nextLeg({ seed }: Route, context: RouteContext): Route {
  const { camera } = context;
  const random = seededRandom(seed);
  const stars = starsInReach(context);
  const sun = toCameraFrame(ORIGIN, camera.position, axesOf(camera.orientation));

  let best = randomLeg(random);
  let bestScore = -Infinity;
  for (let leg = best, tried = 0; tried < ROUTE.candidates; tried++) {
    const strayPc = length(addScaled(sun, leg.heading, -(leg.rangePc + ROUTE.lookAheadPc)));
    const score = countStarsAlong(leg, stars) * ROUTE.detourPerStarPc - strayPc;
    if (score > bestScore) {
      best = leg;
      bestScore = score;
    }
    leg = randomLeg(random);
  }
  return { prize: endOf(best, camera), seed: drawSeed(random) };
}
