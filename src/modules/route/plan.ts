'worklet';

import { SPAWN_RANGE_PC } from '@/constants/prize';
import { LEG, PLAN } from '@/constants/route';
import { nextSeed, seededRandom } from '@/models/random';
import { lerp } from '@/models/scalar';
import type { Vec3 } from '@/models/vec3';

import { hardTurns, legsPast } from './candidates';
import { landmarksFrom, loopRadiusPc, sameTurnCost, thinSkyCost, turnHomeCost } from './costs';
import { arrivalOf, fitLeg, type Leg, type LegLimits, type Pose, type Run, runOf } from './leg';
import { turnDelayPc } from './pace';
import { type StarInterest, starTargetsFrom, worthAlong } from './starTargets';

/** Its multiples spread evenly from 0 to 1, so long legs never bunch. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export interface PlanContext extends StarInterest, LegLimits {
  /** How many prizes the flight has had, with the one being chased. */
  readonly legCount: number;
}

/** The ship at a prize, on one of the routes that the search keeps. */
interface Node {
  readonly pose: Pose;
  /** The leg that led here. */
  readonly leg: Leg;
  readonly score: number;
  /** This route's first prize after the one being chased. It is null at the search's root. */
  readonly nextPrize: Vec3 | null;
}

/** A leg from a node. Few are kept, so the node that it leads to is worked out later. */
interface Branch {
  readonly from: Node;
  readonly leg: Leg;
  readonly run: Run;
  readonly score: number;
  /** The score, less what the way home from its end would cost. */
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
  readonly choice: Vec3 | null;
}

export function startPlan(pose: Pose, leg: Leg, seed: number): Plan {
  const open = [{ pose, leg, score: 0, nextPrize: null }];
  return { seed, depth: 0, open, best: [], turns: null, choice: null };
}

/** The minimum length of the leg that lies `depth` legs after the next one. */
export function minLengthPc({ legCount, variation }: PlanContext, depth: number): number {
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

function nodeAfter({ from, leg, run, score }: Branch): Node {
  const pose = arrivalOf(leg, run, from.pose);
  return { pose, leg, score, nextPrize: from.nextPrize ?? pose.position };
}

/** One frame's share of the search: it tries the legs from one node. */
export function extendPlan(plan: Plan, context: PlanContext): Plan {
  const { depth, choice } = plan;
  const random = seededRandom(plan.seed);
  const from = plan.open[0]!;
  const minPc = minLengthPc(context, depth);
  const targets = starTargetsFrom(from.pose, context);
  const landmarks = landmarksFrom(from.pose);
  const turns = plan.turns ?? hardTurns(minPc, context, random);
  const legHome = fitLeg(landmarks.sun, minPc, context);

  const best = plan.best.slice();
  const delayPc = turnDelayPc(context.pace);
  const loopPc = loopRadiusPc(context.pace);
  for (const leg of turns.concat(legsPast(targets, minPc, context, random), legHome)) {
    const run = runOf(leg, delayPc);
    const cost = sameTurnCost(leg, from.leg) + thinSkyCost(leg, run, landmarks, loopPc);
    const score = from.score + worthAlong(run, targets) - cost;
    const toBeat = best[PLAN.width - 1]?.rank ?? -Infinity;
    if (score <= toBeat) continue;
    const rank = score - turnHomeCost(leg, run, landmarks, loopPc);
    if (rank > toBeat) insertByRank(best, { from, leg, run, score, rank });
  }

  const seed = nextSeed(random);
  if (plan.open.length > 1) return { seed, depth, open: plan.open.slice(1), best, turns, choice };
  const open = best.map(nodeAfter);
  return { seed, depth: depth + 1, open, best: [], turns: null, choice: open[0]!.nextPrize };
}
