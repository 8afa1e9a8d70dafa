'worklet';

import { BURST, BURST_PARTICLES } from '@/constants/prize';
import { seededRandom, randomIn } from '@/models/random';
import { clamp, FULL_TURN_RAD, lerp } from '@/models/scalar';
import type { Point, Viewport } from '@/models/viewport';

import type { Gem } from './gem';

interface Shard {
  readonly from: Point;
  readonly to: Point;
  readonly sizePt: number;
  readonly angleRad: number;
  /** How far it spins in its flight. */
  readonly spinRad: number;
}

/** It is in screen coordinates, since the ship would outrun a burst left in space. */
export interface Burst {
  readonly origin: Point;
  /** The gem's half-height as it broke. */
  readonly sizePt: number;
  /** 1, or less with Reduce Motion. */
  readonly motionScale: number;
  readonly shards: readonly Shard[];
}

/** Breaks the gem where it was last drawn. */
export function burstOf(
  gem: Gem | null,
  viewport: Viewport,
  seed: number,
  motionScale: number,
): Burst {
  const { width, height, centre, focalLength } = viewport;
  const random = seededRandom(seed);
  const sizePt = Math.max(gem?.halfHeightPt ?? 0, BURST.minSize * focalLength);
  // A prize that was only grazed has left the screen, and breaks at the edge that it left by.
  const { x, y } = gem?.at ?? centre;
  const origin = { x: clamp(x, sizePt, width - sizePt), y: clamp(y, sizePt, height - sizePt) };
  const spreadPt = BURST.spread * focalLength;
  const turnRad = FULL_TURN_RAD * random();

  const shards = Array.from({ length: BURST_PARTICLES }, (_, shard): Shard => {
    const angleRad = turnRad + (FULL_TURN_RAD * (shard + random())) / BURST_PARTICLES;
    const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
    const reach = randomIn(BURST.reach, random);
    // They start inside the gem's outline, which is narrower than it is tall.
    const from = {
      x: origin.x + 0.4 * sizePt * reach * cos,
      y: origin.y + 0.6 * sizePt * reach * sin,
    };
    const edge = {
      x: clamp(origin.x + (sizePt + spreadPt) * cos, 0, width),
      y: clamp(origin.y + (sizePt + spreadPt) * sin, 0, height),
    };
    return {
      from,
      to: {
        x: lerp(from.x, edge.x, reach * motionScale),
        y: lerp(from.y, edge.y, reach * motionScale),
      },
      sizePt: sizePt * randomIn(BURST.shardSize, random),
      angleRad,
      spinRad: motionScale * randomIn(BURST.spinRad, random),
    };
  });
  return { origin, sizePt, motionScale, shards };
}
