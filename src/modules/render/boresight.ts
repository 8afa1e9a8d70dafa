'worklet';

import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { BORESIGHT_RADIUS_PT } from '@/constants/instruments';
import { COLORS } from '@/constants/theme';
import { RAD_PER_DEG, smoothstep } from '@/models/scalar';
import type { Point } from '@/models/viewport';
import type { RadarReading } from '@/modules/flight/radar';
import type { Gem } from '@/modules/instruments/gem';

import { crosshairPath, fill, stroke } from './drawHelpers';

/** The two arcs stay this far apart until the ship is on course, and then join into a ring. */
const MIN_GAP_DEG = 44;
const TICKS_PT = { from: 13, to: 19 };
const CENTRE_DOT_PT = 1.5;
const OUTLINE_ALPHA = 0.55;

/** Two arcs around the origin that grow as the aim improves. One gap points at the prize. */
export function drawAimArcs(
  canvas: SkCanvas,
  radius: number,
  { dot, aimAccuracy }: RadarReading,
  paint: SkPaint,
): void {
  if (aimAccuracy === 0) return;
  const sweepDeg = aimAccuracy * (180 - MIN_GAP_DEG);
  const fromDeg = Math.atan2(dot.y, dot.x) / RAD_PER_DEG + 90 - sweepDeg / 2;
  const oval = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  canvas.drawArc(oval, fromDeg, sweepDeg, false, paint);
  canvas.drawArc(oval, fromDeg + 180, sweepDeg, false, paint);
}

export type BoresightPainter = (
  canvas: SkCanvas,
  centre: Point,
  radar: RadarReading,
  gem: Gem | null,
) => void;

export function boresightPainter(): BoresightPainter {
  const ticks = crosshairPath(TICKS_PT.from, TICKS_PT.to);
  const searching = stroke(COLORS.text, 1.5, 0.85);
  const locked = stroke(COLORS.text, 3);
  const centreDot = fill(COLORS.text);
  // These keep the boresight clear over streaks, a glare and the prize itself.
  const outline = stroke(COLORS.background, 5, OUTLINE_ALPHA);
  const lockedOutline = stroke(COLORS.background, 6);
  const centreDotOutline = fill(COLORS.background, 0.8);

  return (canvas, centre, radar, gem) => {
    if (radar.isOnCourse) {
      // There is nothing left to aim, so the ring fades as the gem outgrows it.
      const alpha = smoothstep(
        BORESIGHT_RADIUS_PT,
        0.7 * BORESIGHT_RADIUS_PT,
        gem?.halfHeightPt ?? 0,
      );
      lockedOutline.setAlphaf(OUTLINE_ALPHA * alpha);
      locked.setAlphaf(alpha);
      canvas.drawCircle(centre.x, centre.y, BORESIGHT_RADIUS_PT, lockedOutline);
      canvas.drawCircle(centre.x, centre.y, BORESIGHT_RADIUS_PT, locked);
      return;
    }
    canvas.save();
    canvas.translate(centre.x, centre.y);
    drawAimArcs(canvas, BORESIGHT_RADIUS_PT, radar, outline);
    canvas.drawPath(ticks, outline);
    drawAimArcs(canvas, BORESIGHT_RADIUS_PT, radar, searching);
    canvas.drawPath(ticks, searching);
    canvas.drawCircle(0, 0, CENTRE_DOT_PT + 1, centreDotOutline);
    canvas.drawCircle(0, 0, CENTRE_DOT_PT, centreDot);
    canvas.restore();
  };
}
