'worklet';

import { type SkCanvas, Skia, type SkPaint, type SkPicture } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { FULL_TURN_RAD, smoothstep } from '@/models/scalar';
import type { Gem } from '@/modules/instruments/gem';

import { drawTransformed, path, stroke } from './drawHelpers';
import { glowPainter, goldShades, shadeOf } from './gemPaints';

// The gem is two six-sided pyramids, base to base. Its measures are in half-heights.
const SIDES = 6;
const SIDE_RAD = FULL_TURN_RAD / SIDES;
const HALF_WIDTH = 0.7;
/** It is seen from a little above, so the near side of its waist hangs this low. */
const WAIST_DIP = 0.14;
/** After turning by one side, which takes this long, the gem looks the same again. */
const SIDE_TURN_SEC = 0.7;
/** One for each frame of that time, at 120 frames a second. */
const POSES = 84;
const BOUNDS = { x: -1, y: -1, width: 2, height: 2 };
/** The light comes from the left. */
const LIGHT_RAD = -0.55;

/** A distant gem is seen mostly by its glow, so the glow has a minimum size. */
const GLOW = { minPt: 17, halfHeights: 1.5 };
/** Darker than the facets, so that the gem stands out in front of a star's glare. */
const GLOW_COLORS = ['#8f5600f0', '#a86a00c0', '#d48e0858', '#ffab1014', '#ffab1000'];
const RING = { widthPt: 1.5, fadesFromPt: 60, goneAtPt: 170 };
/** Nothing of the gem is drawn farther than this from its middle. */
export const GEM_REACH_PT = RING.goneAtPt;
const SPARKLE = 'M0 -1L.05 -.05L1 0L.05 .05L0 1L-.05 .05L-1 0L-.05 -.05Z';
const ARRIVAL_SPARKLE_PT = 64;

interface Pose {
  readonly picture: SkPicture;
  /** From 0 to 1, as a facet comes to face the light. */
  readonly glint: number;
}

/** Records the turning gem once, so that a frame draws all its facets with one call. */
function recordPoses(shades: readonly SkPaint[]): Pose[] {
  const recorder = Skia.PictureRecorder();
  const triangle = path('M0 0H1L0 1Z');
  const backing = path(`M0 -1L${HALF_WIDTH * 0.86} 0L0 1L${-HALF_WIDTH * 0.86} 0Z`);

  /** Stretches the unit triangle from a tip of the gem to one edge of its waist. */
  const drawFacet = (canvas: SkCanvas, facingRad: number, tipY: number, light: number): void => {
    const from = facingRad - SIDE_RAD / 2;
    const to = facingRad + SIDE_RAD / 2;
    // prettier-ignore
    const matrix = [
      HALF_WIDTH * Math.sin(from), HALF_WIDTH * Math.sin(to), 0,
      WAIST_DIP * Math.cos(from) - tipY, WAIST_DIP * Math.cos(to) - tipY, tipY,
      0, 0, 1,
    ];
    drawTransformed(canvas, triangle, matrix, shadeOf(shades, light));
  };

  return Array.from({ length: POSES }, (_, pose) => {
    const canvas = recorder.beginRecording(BOUNDS);
    // Without this, the sky would show between the facets' anti-aliased edges.
    canvas.drawPath(backing, shadeOf(shades, 0.4));
    let mostLight = 0;
    for (let side = 0; side < SIDES; side++) {
      const facingRad = SIDE_RAD * (side + pose / POSES);
      if (Math.cos(facingRad) <= 0) continue;
      const light = Math.max(0, Math.cos(facingRad - LIGHT_RAD));
      drawFacet(canvas, facingRad, -1, 0.3 + 0.7 * light ** 3);
      drawFacet(canvas, facingRad, 1, 0.55 * light ** 2);
      mostLight = Math.max(mostLight, light);
    }
    return { picture: recorder.finishRecordingAsPicture(), glint: smoothstep(0.975, 1, mostLight) };
  });
}

export type GemPainter = (
  canvas: SkCanvas,
  gem: Gem,
  flightSec: number,
  motionScale: number,
) => void;

export function gemPainter(): GemPainter {
  const glow = glowPainter(GLOW_COLORS);
  const ring = stroke(COLORS.gold, RING.widthPt);
  const sparkle = path(SPARKLE);
  const shades = goldShades();
  const poses = recordPoses(shades);
  const sparkleLight = shadeOf(shades, 1);

  const drawSparkle = (canvas: SkCanvas, x: number, y: number, size: number): void =>
    drawTransformed(canvas, sparkle, [size, 0, x, 0, size, y, 0, 0, 1], sparkleLight);

  return (canvas, { at, halfHeightPt, ringPt, arrival }, flightSec, motionScale) => {
    glow(canvas, at, GLOW.minPt + GLOW.halfHeights * halfHeightPt);
    if (arrival < 1) {
      const flare = Math.sin(Math.PI * Math.sqrt(arrival));
      drawSparkle(canvas, at.x, at.y, motionScale * flare * ARRIVAL_SPARKLE_PT);
    }

    const { picture, glint } =
      poses[Math.round((POSES * motionScale * flightSec) / SIDE_TURN_SEC) % POSES]!;
    canvas.save();
    canvas.concat([halfHeightPt, 0, at.x, 0, halfHeightPt, at.y, 0, 0, 1]);
    canvas.drawPicture(picture);
    canvas.restore();
    if (glint > 0) {
      const sizePt = motionScale * glint * (10 + 0.5 * halfHeightPt);
      drawSparkle(canvas, at.x - 0.22 * halfHeightPt, at.y - 0.3 * halfHeightPt, sizePt);
    }

    // The ship flies through the ring, which fades before it can sweep the whole screen.
    ring.setAlphaf(smoothstep(RING.goneAtPt, RING.fadesFromPt, ringPt));
    canvas.drawCircle(at.x, at.y, Math.max(0, ringPt - RING.widthPt / 2), ring);
  };
}
