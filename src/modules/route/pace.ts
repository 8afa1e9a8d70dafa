'worklet';

import { EXTRA_TIME, PACE } from '@/constants/pace';
import type { TurnRates } from '@/models/camera';
import { clamp } from '@/models/scalar';

/** What the route has learnt of this player during the flight. */
export interface Pace {
  /** Their peak speed, in parsecs a second. It fades. */
  readonly speed: number;
  /** Their peak turn rate, in radians a second. It fades too. */
  readonly turnRate: number;
  /** The time added to each leg, because they had too little to spare on earlier ones. */
  readonly extraSec: number;
  /** They have missed the prize that they are chasing. */
  readonly hasMissed: boolean;
}

export const START_PACE: Pace = {
  speed: 0,
  turnRate: PACE.gentleTurnRadPerSec.assumed,
  extraSec: EXTRA_TIME.startSec,
  hasMissed: false,
};

function nextTurnRate(peak: number, now: number, elapsedSec: number): number {
  const { min, max } = PACE.turnRadPerSec;
  if (peak < min && now <= PACE.gentleTurnRadPerSec.provenAt) return peak;
  return clamp(Math.max(now, peak - PACE.turnFadeRadPerSecSq * elapsedSec), min, max);
}

export function paceAfterStep(
  last: Pace,
  speed: number,
  turn: TurnRates,
  hasMissed: boolean,
  elapsedSec: number,
): Pace {
  return {
    speed: Math.max(speed, last.speed - PACE.speedFadePcPerSecSq * elapsedSec),
    turnRate: nextTurnRate(last.turnRate, Math.hypot(turn.yaw, turn.pitch), elapsedSec),
    extraSec: last.extraSec,
    hasMissed: last.hasMissed || hasMissed,
  };
}

/** `onCourseSec` is how long the course had held when the leg ended. */
export function paceAfterLeg(pace: Pace, onCourseSec: number): Pace {
  const { spareSec, gain, maxSec } = EXTRA_TIME;
  const spare = pace.hasMissed ? spareSec.afterMiss : Math.min(onCourseSec, spareSec.max);
  const extraSec = clamp(pace.extraSec + gain * (spareSec.wanted - spare), 0, maxSec);
  return { ...pace, extraSec, hasMissed: false };
}

/** How far the ship flies while its pilot sees a new prize and turns by this angle. */
export function distanceToTurn(angleRad: number, { speed, turnRate, extraSec }: Pace): number {
  return speed * (PACE.reactionSec + extraSec + angleRad / (PACE.meanTurnShare * turnRate));
}

/** The widest turn that there is time for in this distance. */
export function widestTurnIn(distancePc: number, { speed, turnRate, extraSec }: Pace): number {
  const turnSec = distancePc / speed - PACE.reactionSec - EXTRA_TIME.shareFromTurn * extraSec;
  return turnSec * PACE.meanTurnShare * turnRate;
}

/** How far the ship flies on before a turn takes hold. */
export function turnDelayPc({ speed }: Pace): number {
  return speed * PACE.turnDelaySec;
}
