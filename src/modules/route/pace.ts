'worklet';

import { PACE } from '@/constants/route';
import type { TurnRates } from '@/models/camera';
import { clamp } from '@/models/scalar';

/** How fast this player has lately been flying and turning. Both are peaks that fade. */
export interface Pace {
  /** In parsecs a second. */
  readonly speed: number;
  /** In radians a second. */
  readonly turnRate: number;
}

export const START_PACE: Pace = { speed: 0, turnRate: PACE.turnRadPerSec.min };

export function nextPace(last: Pace, speed: number, turn: TurnRates, elapsedSec: number): Pace {
  const { min, max } = PACE.turnRadPerSec;
  const fadedTurnRate = last.turnRate - PACE.turnFadeRadPerSecSq * elapsedSec;
  return {
    speed: Math.max(speed, last.speed - PACE.speedFadePcPerSecSq * elapsedSec),
    turnRate: clamp(Math.max(Math.hypot(turn.yaw, turn.pitch), fadedTurnRate), min, max),
  };
}

/** How far the ship flies while its pilot sees a new prize and turns by this angle. */
export function distanceToTurn(angleRad: number, { speed, turnRate }: Pace): number {
  return speed * (PACE.reactionSec + angleRad / (PACE.meanTurnShare * turnRate));
}

/** The reverse: the widest turn that there is time for in this distance. */
export function widestTurnIn(distancePc: number, { speed, turnRate }: Pace): number {
  return (distancePc / speed - PACE.reactionSec) * PACE.meanTurnShare * turnRate;
}

/** How far the ship flies on before a turn takes hold. */
export function turnDelayPc({ speed }: Pace): number {
  return speed * PACE.turnDelaySec;
}
