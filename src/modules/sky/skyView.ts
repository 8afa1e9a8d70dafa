'worklet';

import { WARP_SPEED_PC_PER_SEC } from '@/constants/flight';
import {
  EDGE_MARGIN_PT,
  MAX_STREAK_PT,
  STREAK_DIMMING_MAG,
  STREAK_PT_PER_SPEED,
} from '@/constants/sky';
import type { Camera, TurnRates } from '@/models/camera';
import { type Axes, axesOf } from '@/models/quat';
import { clamp } from '@/models/scalar';
import { scale, type Vec3 } from '@/models/vec3';
import type { Viewport } from '@/models/viewport';

import { faintnessFactor } from './brightness';

/** Everything that decides one frame's stars. */
export interface SkyView {
  readonly position: Vec3;
  readonly axes: Axes;
  readonly viewport: Viewport;
  /** The screen's axes, scaled so that a dot product over depth is in points from its middle. */
  readonly across: Vec3;
  readonly down: Vec3;
  /** What exposure does to every star. */
  readonly faintnessFactor: number;
  /** Zero out of warp. */
  readonly streakPt: number;
  /** Radians turned for each parsec flown, which bends the streaks. */
  readonly curvature: TurnRates;
  /** Stars are drawn between these, in points from the middle of the screen. */
  readonly edges: Readonly<Record<'left' | 'right' | 'top' | 'bottom', number>>;
}

export interface SkyConditions {
  readonly turn: TurnRates;
  readonly exposureMag: number;
  /** 1, or less with Reduce Motion. */
  readonly motion: number;
}

export function skyViewOf(
  { position, orientation, speed }: Camera,
  viewport: Viewport,
  { turn, exposureMag, motion }: SkyConditions,
): SkyView {
  const streakPt =
    motion * clamp(STREAK_PT_PER_SPEED * (speed - WARP_SPEED_PC_PER_SEC), 0, MAX_STREAK_PT);
  const axes = axesOf(orientation);
  const secPerPc = streakPt > 0 ? 1 / speed : 0;
  const halfWidth = viewport.centre.x + EDGE_MARGIN_PT;
  const halfHeight = viewport.centre.y + EDGE_MARGIN_PT;
  return {
    position,
    axes,
    viewport,
    across: scale(axes.right, viewport.focalLength),
    down: scale(axes.up, -viewport.focalLength),
    faintnessFactor: faintnessFactor(exposureMag - (STREAK_DIMMING_MAG * streakPt) / MAX_STREAK_PT),
    streakPt,
    curvature: { yaw: turn.yaw * secPerPc, pitch: turn.pitch * secPerPc },
    // A streak runs ahead of its star, so only where stars come in can one reach from off screen.
    edges: {
      left: -halfWidth - (turn.yaw < 0 ? streakPt : 0),
      right: halfWidth + (turn.yaw > 0 ? streakPt : 0),
      top: -halfHeight - (turn.pitch > 0 ? streakPt : 0),
      bottom: halfHeight + (turn.pitch < 0 ? streakPt : 0),
    },
  };
}
