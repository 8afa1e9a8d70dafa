'worklet';

import { FIRST_PRIZE, PLAN } from '@/constants/route';
import type { ClearView } from '@/models/clearView';
import { axesOf } from '@/models/quat';
import { drawSeed, type Random, seededRandom, within } from '@/models/random';
import { RAD_PER_DEG } from '@/models/scalar';
import type { NamedStar } from '@/models/star';
import { distance, dot, length, subtract, type Vec3 } from '@/models/vec3';

import { branchesFrom, type Outlook } from './branch';
import { fanOfLegs } from './candidates';
import {
  arrivalOf,
  endOf,
  type Leg,
  legAt,
  legTo,
  madeLegal,
  type Pose,
  startsInPlainView,
} from './leg';
import { extendPlan, isFinished, type Plan, startPlan } from './plan';

const APPROACH_COS = Math.cos(PLAN.approachDeg * RAD_PER_DEG);
const DRIFT_COS = Math.cos(PLAN.driftDeg * RAD_PER_DEG);

/** What the choice of a prize depends on. */
export interface RouteContext {
  readonly camera: Pose;
  readonly namedStars: readonly NamedStar[];
  readonly passed: readonly string[];
  readonly clearView: ClearView;
}

/** What a plan takes for granted: how the ship will arrive, and how the screen is held. */
interface Forecast {
  readonly arrival: Pose;
  readonly heading: Vec3;
  readonly screenWidthPt: number;
}

/** The prize being chased, and what decides those after it. */
export interface Route {
  readonly prize: Vec3;
  /** The way to the prize, as it was when the prize appeared. */
  readonly leg: Leg;
  readonly seed: number;
  readonly taste: number;
  readonly ahead: { readonly forecast: Forecast; readonly plan: Plan } | null;
}

export function startRoute(camera: Pose, seed: number): Route {
  const random = seededRandom(seed);
  const leg = legAt(
    within(FIRST_PRIZE.offCentreDeg, random) * RAD_PER_DEG,
    within(FIRST_PRIZE.bearingDeg, random) * RAD_PER_DEG,
    within(FIRST_PRIZE.rangePc, random),
  );
  return { prize: endOf(leg, camera), leg, seed: drawSeed(random), taste: random(), ahead: null };
}

function outlookOf({ taste }: Route, { namedStars, passed, clearView }: RouteContext): Outlook {
  return { namedStars, passed, clearView, taste };
}

function stillHolds(forecast: Forecast, { camera, clearView }: RouteContext): boolean {
  if (clearView.viewport.width !== forecast.screenWidthPt) return false;
  const way = subtract(forecast.arrival.position, camera.position);
  const rangePc = length(way);
  return rangePc < PLAN.committedPc || dot(way, forecast.heading) > DRIFT_COS * rangePc;
}

/** Until the ship heads for the prize, there is no telling how it will arrive. */
function lookAhead(route: Route, { camera, clearView }: RouteContext): Route['ahead'] {
  const way = legTo(route.prize, camera);
  const rangePc = length(way);
  if (rangePc < PLAN.committedPc || way.z < APPROACH_COS * rangePc) return null;
  const arrival = arrivalOf(way, camera);
  const heading = axesOf(arrival.orientation).forward;
  const start = { pose: arrival, leg: route.leg, opening: null, score: 0 };
  return {
    forecast: { arrival, heading, screenWidthPt: clearView.viewport.width },
    plan: startPlan(start, clearView, route.seed),
  };
}

/** One step's share of planning the prizes after this one. */
export function planAhead(route: Route, context: RouteContext): Route {
  const { ahead } = route;
  if (ahead === null || !stillHolds(ahead.forecast, context)) {
    const fresh = lookAhead(route, context);
    return fresh === ahead ? route : { ...route, ahead: fresh };
  }
  if (isFinished(ahead.plan)) return route;
  const plan = extendPlan(ahead.plan, outlookOf(route, context));
  return { ...route, ahead: { forecast: ahead.forecast, plan } };
}

/** The leg to the planned prize, if the ship has arrived in a way that suits it. */
function plannedLeg({ ahead }: Route, { camera, clearView }: RouteContext): Leg | null {
  if (!ahead?.plan.choice) return null;
  const wanted = legTo(endOf(ahead.plan.choice, ahead.forecast.arrival), camera);
  const leg = madeLegal(wanted);
  const suits = distance(leg, wanted) <= PLAN.maxNudgePc && startsInPlainView(leg, clearView, 0);
  return suits ? leg : null;
}

/** The best leg from where the ship really is, looking one prize ahead. */
function improvisedLeg(route: Route, context: RouteContext, random: Random): Leg {
  const stop = { pose: context.camera, leg: route.leg, opening: null, score: 0 };
  const fan = fanOfLegs(context.clearView, random);
  return branchesFrom(stop, fan, outlookOf(route, context), random, [])[0]!.leg;
}

/** Places the next prize, at once and legally, however the ship got here. */
export function nextLeg(route: Route, context: RouteContext): Route {
  const random = seededRandom(route.seed);
  const seed = drawSeed(random);
  const leg = plannedLeg(route, context) ?? improvisedLeg(route, context, random);
  return { prize: endOf(leg, context.camera), leg, seed, taste: route.taste, ahead: null };
}
