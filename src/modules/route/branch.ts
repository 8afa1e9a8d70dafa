'worklet';

import { PLAN } from '@/constants/route';
import type { ClearView } from '@/models/clearView';
import type { Random } from '@/models/random';
import { ORIGIN } from '@/models/vec3';

import { legsPast } from './candidates';
import { sameTurnCost, stanceAfter, thinSkyCost, turnHomeCost } from './costs';
import { arrivalOf, type Leg, legTo, type Pose, runOf } from './leg';
import { type Interests, sightsFrom, worthAlong } from './sights';

/** What legs are chosen for. */
export interface Outlook extends Interests {
  readonly clearView: ClearView;
}

/** The ship at a prize, on one of the ways that the route could go. */
export interface Stop {
  readonly pose: Pose;
  /** The leg that led here. */
  readonly leg: Leg;
  /** The first leg on the way here from the prize being chased. It is null at that prize. */
  readonly opening: Leg | null;
  readonly score: number;
}

/** A way on from a stop. Few are kept, so the stop that it leads to is worked out later. */
export interface Branch extends Omit<Stop, 'pose'> {
  readonly from: Pose;
  /** The score, less what the way home from its end would cost. */
  readonly rank: number;
}

export function stopAfter({ from, leg, opening, score }: Branch): Stop {
  return { pose: arrivalOf(leg, from), leg, opening, score };
}

/** Puts `branch` in its place in `ranking`, which is best first and keeps `limit` branches. */
export function rankIn(ranking: Branch[], branch: Branch, limit: number): void {
  let place = ranking.length;
  for (; place > 0 && ranking[place - 1]!.rank < branch.rank; place--) {
    if (place < limit) ranking[place] = ranking[place - 1]!;
  }
  if (place < limit) ranking[place] = branch;
}

/** The best few ways on from a stop, best first. There is always one. */
export function branchesFrom(
  stop: Stop,
  fan: readonly Leg[],
  outlook: Outlook,
  random: Random,
): Branch[] {
  const from = stop.pose;
  const sights = sightsFrom(from, outlook);
  const sun = legTo(ORIGIN, from);
  const best: Branch[] = [];
  for (const leg of fan.concat(legsPast(sights, outlook.clearView, random))) {
    const run = runOf(leg);
    const stance = stanceAfter(leg, run, sun);
    const cost = sameTurnCost(leg, stop.leg) + thinSkyCost(stance);
    const score = stop.score + worthAlong(run, sights) - cost;
    const rank = score - turnHomeCost(stance);
    rankIn(best, { leg, from, opening: stop.opening ?? leg, score, rank }, PLAN.legsPerStop);
  }
  return best;
}
