'worklet';

import { SCORE, STRAY } from '@/constants/route';
import { RAD_PER_DEG } from '@/models/scalar';
import type { Vec3 } from '@/models/vec3';

import type { Leg, Run } from './leg';

const SAME_TURN_COS = Math.cos(SCORE.sameTurnDeg * RAD_PER_DEG);

/** How the ship stands to the Sun at the end of a leg. */
export interface Stance {
  /** How far it is past its nearest point to the Sun. Negative while it heads inward. */
  readonly outwardPc: number;
  /** How near to the Sun its line of flight passes. */
  readonly abeamPc: number;
}

/** `sun` is in the leg's frame. */
export function stanceAfter(leg: Leg, run: Run, sun: Vec3): Stance {
  const x = leg.x - sun.x;
  const y = leg.y - sun.y;
  const z = leg.z - sun.z;
  const outwardPc = x * run.x + y * run.y + z * run.z;
  return { outwardPc, abeamPc: Math.sqrt(Math.abs(x * x + y * y + z * z - outwardPc * outwardPc)) };
}

function strayCost(alongPc: number, acrossPc: number, freePc: number, scalePc: number): number {
  const excess = (Math.sqrt(alongPc * alongPc + acrossPc * acrossPc) - freePc) / scalePc;
  return excess > 0 ? excess * excess : 0;
}

/** The catalog thins with distance, so a ship that looks outward from far out sees few stars. */
export function thinSkyCost({ outwardPc, abeamPc }: Stance): number {
  const { aheadPc, freePc, scalePc } = STRAY.view;
  return strayCost(outwardPc + aheadPc, abeamPc, freePc, scalePc);
}

/** Stands for the legs beyond the search: the tightest turn home is a circle toward the Sun. */
export function turnHomeCost({ outwardPc, abeamPc }: Stance): number {
  const { radiusPc, freePc, scalePc } = STRAY.turnHome;
  return outwardPc > 0 ? strayCost(outwardPc, abeamPc - radiusPc, freePc - radiusPc, scalePc) : 0;
}

export function sameTurnCost({ x, y }: Leg, last: Leg): number {
  const sizes = Math.sqrt((x * x + y * y) * (last.x * last.x + last.y * last.y));
  return x * last.x + y * last.y > SAME_TURN_COS * sizes ? SCORE.sameTurn : 0;
}
