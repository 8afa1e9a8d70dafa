'worklet';

import { PLAN } from '@/constants/route';
import type { ClearView } from '@/models/clearView';
import type { Random } from '@/models/random';

import { legsHome, legsPast } from './candidates';
import { bearingsFrom, sameTurnCost, thinSkyCost, turnHomeCost } from './costs';
import { arrivalOf, type Leg, type Pose, runOf } from './leg';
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

/** Puts `branch` in its place in `ranking`, which is best first and never grows past the beam. */
function rankIn(ranking: Branch[], branch: Branch): void {
  let place = Math.min(ranking.length, PLAN.width - 1);
  for (; place > 0 && ranking[place - 1]!.rank < branch.rank; place--) {
    ranking[place] = ranking[place - 1]!;
  }
  ranking[place] = branch;
}

/** The best of `rivals` and of the ways on from a stop, best first. There is always one. */
export function branchesFrom(
  stop: Stop,
  fan: readonly Leg[],
  outlook: Outlook,
  random: Random,
  rivals: readonly Branch[],
): Branch[] {
  const best = rivals.slice();
  const from = stop.pose;
  const sights = sightsFrom(from, outlook);
  const bearings = bearingsFrom(from);
  const { clearView } = outlook;
  const legs = fan.concat(legsPast(sights, clearView, random), legsHome(bearings.sun, clearView));
  for (const leg of legs) {
    const run = runOf(leg);
    const cost = sameTurnCost(leg, stop.leg) + thinSkyCost(leg, run, bearings);
    const score = stop.score + worthAlong(run, sights) - cost;
    const rank = score - turnHomeCost(leg, run, bearings);
    if (best.length === PLAN.width && rank <= best[PLAN.width - 1]!.rank) continue;
    rankIn(best, { leg, from, opening: stop.opening ?? leg, score, rank });
  }
  return best;
}
