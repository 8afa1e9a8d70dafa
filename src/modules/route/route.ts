'worklet';

import { STAR_PASSED_PC } from '@/constants/flight';
import { SPAWN_RANGE_PC } from '@/constants/prize';
import { FIRST_PRIZE, PLAN } from '@/constants/route';
import { nextSeed, seededRandom, randomIn } from '@/models/random';
import { clamp, RAD_PER_DEG } from '@/models/scalar';
import { addScaled, distance, distanceSqToSegment, length, scale, type Vec3 } from '@/models/vec3';

import { zigzagPc } from './approach';
import { chooseDestination } from './destination';
import { endOf, fitLeg, type Leg, legAt, legTo, type Pose } from './leg';
import { extendPlan, type Plan, type PlanContext, startPlan } from './plan';

/** What a flight sets out with: where it goes first, and which stars earlier flights passed. */
export type Itinerary = Pick<PlanContext, 'destination' | 'seenBefore'>;

/** The prize being chased, and what decides those after it. */
export interface Route extends Itinerary, Pick<PlanContext, 'legCount' | 'variation'> {
  readonly prize: Vec3;
  /** The way to the prize, as it was when the prize appeared. */
  readonly leg: Leg;
  readonly seed: number;
  readonly plan: Plan | null;
}

/** What the choice of a prize depends on. */
export interface RouteContext extends Omit<PlanContext, keyof Route> {
  readonly camera: Pose;
}

/** The first prize lies beside the line to the destination, and leaves room for a leg past it. */
export function startRoute(camera: Pose, itinerary: Itinerary, seed: number): Route {
  const random = seededRandom(seed);
  const star = legTo(itinerary.destination, camera);
  const roomPc = length(star) - FIRST_PRIZE.beforeStarPc;
  const rangePc = clamp(roomPc, SPAWN_RANGE_PC.min, randomIn(FIRST_PRIZE.rangePc, random));
  const side = legAt(Math.PI / 2, randomIn(FIRST_PRIZE.bearingDeg, random) * RAD_PER_DEG, 1);
  const aim = addScaled(star, side, zigzagPc(length(star), rangePc));
  const leg = scale(aim, rangePc / length(aim));
  return {
    ...itinerary,
    prize: endOf(leg, camera),
    leg,
    seed: nextSeed(random),
    variation: random(),
    legCount: 1,
    plan: null,
  };
}

function planContextOf(route: Route, context: RouteContext): PlanContext {
  const { destination, seenBefore, legCount, variation } = route;
  return { ...context, destination, seenBefore, legCount, variation };
}

/** May replace a destination that has been passed, or that lies behind a ship at `pose`. */
export function reviewDestination(route: Route, context: RouteContext, pose: Pose): Route {
  return { ...route, destination: chooseDestination(pose, planContextOf(route, context)) };
}

/** Starts a plan from `position`, which lies straight ahead of the ship. */
function withNewPlan(last: Route, context: RouteContext, position: Vec3): Route {
  const { camera } = context;
  const pose = { position, orientation: camera.orientation };
  const hasArrived =
    distanceSqToSegment(last.destination, camera.position, position) <= STAR_PASSED_PC ** 2;
  const route = hasArrived ? last : reviewDestination(last, context, pose);
  return { ...route, plan: startPlan(pose, route.leg, hasArrived, route.seed) };
}

function withPlanExtended(route: Route, context: RouteContext): Route {
  return { ...route, plan: extendPlan(route.plan!, planContextOf(route, context)) };
}

/** One frame's share of planning. Until the ship is on course, its final heading is unknown. */
export function planAhead(route: Route, context: RouteContext, isOnCourse: boolean): Route {
  if (!isOnCourse) return route.plan ? { ...route, plan: null } : route;
  if (!route.plan) return withNewPlan(route, context, route.prize);
  return route.plan.depth < PLAN.depth ? withPlanExtended(route, context) : route;
}

/** Moves on to the plan's prize, shifted as far as it must be to suit the ship's real pose. */
function followPlan(route: Route, context: RouteContext): Route {
  const { bestNextPrize, seed } = route.plan!;
  const leg = fitLeg(legTo(bestNextPrize!, context.camera), SPAWN_RANGE_PC.min, context);
  const prize = endOf(leg, context.camera);
  return { ...route, prize, leg, seed, legCount: route.legCount + 1, plan: null };
}

/** Places the next prize at once. With no usable plan, it looks one leg ahead from the ship. */
export function nextLeg(route: Route, context: RouteContext): Route {
  const planned = route.plan?.bestNextPrize;
  if (planned) {
    const next = followPlan(route, context);
    if (distance(next.prize, planned) <= PLAN.maxShiftPc) return next;
  }
  const replanned = withNewPlan(route, context, context.camera.position);
  return followPlan(withPlanExtended(replanned, context), context);
}
