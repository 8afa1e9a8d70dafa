'worklet';

import { WARP_SPEED_PC_PER_SEC } from '@/constants/flight';
import { EDGE_MARGIN_PT, MAX_STREAK_PT, STREAK_PT_PER_SPEED } from '@/constants/sky';
import type { Camera, TurnRates } from '@/models/camera';
import { axesOf } from '@/models/quat';
import { clamp } from '@/models/scalar';
import { distance, scale, type Vec3 } from '@/models/vec3';
import type { Viewpoint } from '@/models/viewpoint';
import type { Viewport } from '@/models/viewport';

import { type ExposureCurve, exposureCurveOf } from './brightness';

/** Everything that decides one frame's stars. */
export interface SkyView extends Viewpoint {
  /** The screen's axes, scaled so that a dot product over depth is in points from its middle. */
  readonly across: Vec3;
  readonly down: Vec3;
  readonly exposureCurve: ExposureCurve;
  readonly speed: number;
  readonly motionScale: number;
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
  readonly limitMag: number;
  /** 1, or less with Reduce Motion. */
  readonly motionScale: number;
}

export function skyViewOf(
  { position, orientation, speed }: Camera,
  viewport: Viewport,
  { turn, exposureMag, limitMag, motionScale }: SkyConditions,
): SkyView {
  const streakPt =
    motionScale * clamp(STREAK_PT_PER_SPEED * (speed - WARP_SPEED_PC_PER_SEC), 0, MAX_STREAK_PT);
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
    exposureCurve: exposureCurveOf(exposureMag, limitMag),
    speed,
    motionScale,
    streakPt,
    curvature: { yaw: turn.yaw * secPerPc, pitch: turn.pitch * secPerPc },
    // A streak runs ahead of its star, so only the edges that the ship turns toward need a margin.
    edges: {
      left: -halfWidth - (turn.yaw < 0 ? streakPt : 0),
      right: halfWidth + (turn.yaw > 0 ? streakPt : 0),
      top: -halfHeight - (turn.pitch > 0 ? streakPt : 0),
      bottom: halfHeight + (turn.pitch < 0 ? streakPt : 0),
    },
  };
}

/** Renormalising a camera that has not turned can move its axes by a few bits. */
const ROUNDING = 1e-12;

/** Whether a ship at rest sees just what it saw before. */
export function isSameStillView(a: SkyView, b: SkyView): boolean {
  return (
    a.speed === 0 &&
    b.speed === 0 &&
    a.motionScale === b.motionScale &&
    a.exposureCurve.gain === b.exposureCurve.gain &&
    a.viewport.width === b.viewport.width &&
    a.viewport.height === b.viewport.height &&
    distance(a.position, b.position) === 0 &&
    distance(a.axes.forward, b.axes.forward) + distance(a.axes.up, b.axes.up) < ROUNDING
  );
}
