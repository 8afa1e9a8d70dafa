'worklet';

import { WAY_HOME } from '@/constants/instruments';
import { toCameraFrame } from '@/models/camera';
import type { Eye } from '@/models/eye';
import { clamp } from '@/models/scalar';
import { length, ORIGIN } from '@/models/vec3';
import { type Point, project } from '@/models/viewport';

/** Where the Sun is, for a player who has flown out of the catalog. */
export interface WayHome {
  readonly distancePc: number;
  /** The shorter turn toward it, clockwise from the right of the screen. */
  readonly angleRad: number;
  /** Null while it is behind. */
  readonly at: Point | null;
  readonly alpha: number;
}

export function wayHomeFrom(
  { position, axes, viewport }: Eye,
  last: WayHome | null,
  elapsedSec: number,
): WayHome | null {
  const distancePc = length(position);
  const isFar = distancePc > WAY_HOME.fromPc;
  const fade = (isFar ? elapsedSec : -elapsedSec) / WAY_HOME.fadeSec;
  const alpha = clamp((last?.alpha ?? 0) + fade, 0, 1);
  if (alpha === 0) return null;

  const local = toCameraFrame(ORIGIN, position, axes);
  // A straight run leaves the Sun dead astern, where rounding would spin the arrow.
  const isAstern = local.z < 0 && Math.hypot(local.x, local.y) < WAY_HOME.asternRad * distancePc;
  const angleRad = isAstern ? (last?.angleRad ?? Math.PI) : Math.atan2(-local.y, local.x);
  return { distancePc, angleRad, at: project(local, viewport), alpha };
}
