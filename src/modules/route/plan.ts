'worklet';

import { SPAWN_RANGE_PC } from '@/constants/prize';
import { COST, LEG, PLAN } from '@/constants/route';
import { nextSeed, seededRandom } from '@/models/random';
import { lerp } from '@/models/scalar';
import { length, ORIGIN, type Vec3 } from '@/models/vec3';

import { arrivalPoints } from './approach';
import { hardTurns, legsPast, legsToGoal } from './candidates';
import { landmarksFrom, sameTurnCost, thinSkyCost } from './costs';
import type { Destination } from './destination';
import { flyingDistancePc, loopRadiiOf } from './flyingDistance';
import {
  arrivalOf,
  type Leg,
  type LegLimits,
  type Pose,
  type StraightSegment,
  straightSegmentOf,
} from './leg';
import { turnDelayPc } from './pace';
import { type StarInterest, starTargetsFrom, worthAlong } from './starTargets';

/** Its multiples spread evenly from 0 to 1, so long legs never bunch. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export interface PlanContext extends StarInterest, LegLimits {
  readonly destination: Destination;
  /** How many prizes the flight has had, with the one being chased. */
  readonly legCount: number;
}

/** The ship at a prize, on one of the routes that the search keeps. */
interface Node {
  readonly pose: Pose;
  /** The leg that led here. */
  readonly leg: Leg;
  readonly score: number;
  /** This route has passed the destination, so its goal is now the Sun. */
  readonly hasArrived: boolean;
  /** This route's first prize after the one being chased. It is null at the search's root. */
  readonly nextPrize: Vec3 | null;
}

/** A leg from a node. Few are kept, so the node that it leads to is worked out later. */
interface Branch {
  readonly from: Node;
  readonly leg: Leg;
  readonly straight: StraightSegment;
  readonly score: number;
  readonly hasArrived: boolean;
  /** The score, less the estimated cost of the rest of the way. */
  readonly rank: number;
}

/** A beam search over the legs after the prize being chased. It can be left off at any step. */
export interface Plan {
  readonly seed: number;
  /** How many legs ahead it has finished looking. */
  readonly depth: number;
  /** The nodes at that depth that are still to be tried, and the best branches from the others. */
  readonly open: readonly Node[];
  readonly best: readonly Branch[];
  /** Shared by all the nodes of one depth. */
  readonly turns: readonly Leg[] | null;
  /** Where the best route so far puts the next prize. */
  readonly bestNextPrize: Vec3 | null;
}

export function startPlan(pose: Pose, leg: Leg, hasArrived: boolean, seed: number): Plan {
  const open = [{ pose, leg, score: 0, hasArrived, nextPrize: null }];
  return { seed, depth: 0, open, best: [], turns: null, bestNextPrize: null };
}

/** The minimum length of the leg that lies `depth` legs after the next one. */
function minLengthPc({ legCount, variation }: PlanContext, depth: number): number {
  const draw = (variation + (legCount + depth) * GOLDEN_RATIO) % 1;
  return lerp(SPAWN_RANGE_PC.min, SPAWN_RANGE_PC.max, draw ** LEG.shortBias);
}

/** Puts `branch` in its place in `best`, which is best first and never grows past the beam's width. */
function insertByRank(best: Branch[], branch: Branch): void {
  let place = best.length;
  while (place > 0 && best[place - 1]!.rank < branch.rank) place--;
  best.splice(place, 0, branch);
  if (best.length > PLAN.width) best.pop();
}

function nodeAfter({ from, leg, straight, score, hasArrived }: Branch): Node {
  const pose = arrivalOf(leg, straight, from.pose);
  return { pose, leg, score, hasArrived, nextPrize: from.nextPrize ?? pose.position };
}

/** One frame's share of the search: it tries the legs from one node. */
export function extendPlan(plan: Plan, context: PlanContext): Plan {
  const { depth, bestNextPrize } = plan;
  const random = seededRandom(plan.seed);
  const from = plan.open[0]!;
  const minPc = minLengthPc(context, depth);
  const targets = starTargetsFrom(from.pose, context);
  const landmarks = landmarksFrom(from.pose, from.hasArrived ? ORIGIN : context.destination);
  const turns = plan.turns ?? hardTurns(minPc, context, random);
  const legs = turns.concat(
    legsPast(targets, minPc, context, random),
    legsToGoal(landmarks.goal, context),
  );

  const best = plan.best.slice();
  const delayPc = turnDelayPc(context.pace);
  const loopRadii = loopRadiiOf(turns);
  for (const leg of legs) {
    const straight = straightSegmentOf(leg, delayPc);
    const arrival = from.hasArrived ? null : arrivalPoints(straight, landmarks.goal, context.pace);
    const hasArrived = from.hasArrived || arrival !== null;
    const cost =
      COST.perPcFlown * length(leg) +
      sameTurnCost(leg, from.leg) +
      thinSkyCost(leg, straight, landmarks);
    const score = from.score + worthAlong(straight, targets) + (arrival ?? 0) - cost;
    const toBeat = best[PLAN.width - 1]?.rank ?? -Infinity;
    const goal = hasArrived ? landmarks.sun : landmarks.goal;
    const restPc = flyingDistancePc(leg, straight, goal, loopRadii);
    const rank = score - COST.perPcLeft * restPc;
    if (rank > toBeat) insertByRank(best, { from, leg, straight, score, hasArrived, rank });
  }

  const seed = nextSeed(random);
  if (plan.open.length > 1)
    return { seed, depth, open: plan.open.slice(1), best, turns, bestNextPrize };
  const open = best.map(nodeAfter);
  return { seed, depth: depth + 1, open, best: [], turns: null, bestNextPrize: open[0]!.nextPrize };
}
