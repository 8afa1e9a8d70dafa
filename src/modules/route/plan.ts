'worklet';

import { PLAN } from '@/constants/route';
import type { ClearView } from '@/models/clearView';
import { drawSeed, seededRandom } from '@/models/random';

import { type Branch, branchesFrom, type Outlook, type Stop, stopAfter } from './branch';
import { fanOfLegs } from './candidates';
import type { Leg } from './leg';

/** A beam search over the legs after the prize being chased. It can be left off at any step. */
export interface Plan {
  readonly seed: number;
  readonly fan: readonly Leg[];
  /** How many legs ahead it has finished looking. */
  readonly depth: number;
  /** The stops at that depth that are still to be tried, and the best branches from the others. */
  readonly open: readonly Stop[];
  readonly extended: readonly Branch[];
  /** The first leg of the best branch of that depth. */
  readonly choice: Leg | null;
}

export function startPlan(start: Stop, clearView: ClearView, seed: number): Plan {
  const random = seededRandom(seed);
  const fan = fanOfLegs(clearView, random);
  return { seed: drawSeed(random), fan, depth: 0, open: [start], extended: [], choice: null };
}

export function isFinished({ depth }: Plan): boolean {
  return depth === PLAN.depth;
}

/** One step's share of an unfinished search: it tries the ways on from one stop. */
export function extendPlan(plan: Plan, outlook: Outlook): Plan {
  const { fan, depth, choice } = plan;
  const random = seededRandom(plan.seed);
  const extended = branchesFrom(plan.open[0]!, fan, outlook, random, plan.extended);

  const seed = drawSeed(random);
  const open = plan.open.slice(1);
  return open.length > 0
    ? { seed, fan, depth, open, extended, choice }
    : {
        seed,
        fan,
        depth: depth + 1,
        open: extended.map(stopAfter),
        extended: [],
        choice: extended[0]!.opening,
      };
}
