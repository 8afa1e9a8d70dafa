'worklet';

import { FIRST_PRIZE, PLAN } from '@/constants/route';
import { nextSeed, seededRandom, randomIn } from '@/models/random';
import { RAD_PER_DEG } from '@/models/scalar';
import { distance, type Vec3 } from '@/models/vec3';

import { endOf, fitLeg, type Leg, legAt, legTo, type Pose } from './leg';
import { extendPlan, minLengthPc, type Plan, type PlanContext, startPlan } from './plan';

/** The prize being chased, and what decides those after it. */
export interface Route extends Pick<PlanContext, 'legCount' | 'variation'> {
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

export function startRoute(camera: Pose, seed: number): Route {
  const random = seededRandom(seed);
  const leg = legAt(
    randomIn(FIRST_PRIZE.offCentreDeg, random) * RAD_PER_DEG,
    randomIn(FIRST_PRIZE.bearingDeg, random) * RAD_PER_DEG,
    randomIn(FIRST_PRIZE.rangePc, random),
  );
  const prize = endOf(leg, camera);
  return { prize, leg, seed: nextSeed(random), variation: random(), legCount: 1, plan: null };
}

function planContextOf({ legCount, variation }: Route, context: RouteContext): PlanContext {
  return { ...context, legCount, variation };
}

/** One frame's share of planning. Until the ship is on course, its final heading is unknown. */
export function planAhead(route: Route, context: RouteContext, isOnCourse: boolean): Route {
  if (!isOnCourse) return route.plan ? { ...route, plan: null } : route;
  if (route.plan?.depth === PLAN.depth) return route;
  const arrival = { position: route.prize, orientation: context.camera.orientation };
  const plan = route.plan ?? startPlan(arrival, route.leg, route.seed);
  return { ...route, plan: extendPlan(plan, planContextOf(route, context)) };
}

/** Places the next prize at once. With no usable plan, it looks one leg ahead from the ship. */
export function nextLeg(route: Route, context: RouteContext): Route {
  const { camera } = context;
  const planContext = planContextOf(route, context);
  const plan = route.plan ?? extendPlan(startPlan(camera, route.leg, route.seed), planContext);
  const leg = fitLeg(legTo(plan.choice!, camera), minLengthPc(planContext, 0), context);
  const prize = endOf(leg, camera);
  if (route.plan && distance(prize, plan.choice!) > PLAN.maxShiftPc) {
    return nextLeg({ ...route, plan: null }, context);
  }
  return { ...route, prize, leg, seed: plan.seed, legCount: route.legCount + 1, plan: null };
}
