'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { FULL_TURN_RAD, smoothstep } from '@/models/scalar';
import type { Gem } from '@/modules/instruments/gem';

import { drawFacet, goldGlow, goldShades, shadeOf, UNIT_TRIANGLE } from './gold';
import { drawTransformed, fill, path, stroke } from './kit';

// The gem is two six-sided pyramids, base to base. Its measures are in half-heights.
const SIDES = 6;
const HALF_WIDTH = 0.7;
/** It is seen from a little above, so the near side of its waist hangs this low. */
const WAIST_DIP = 0.14;
const TURN_SEC = 4.2;
/** The light comes from the left. */
const LIGHT_RAD = -0.55;

/** From afar the glow is what is seen, so it has a least size. */
const GLOW = { leastPt: 17, halfHeights: 1.5 };
const RING = { widthPt: 1.5, fadesFromPt: 60, goneAtPt: 170 };
/** Nothing of it shows farther than this from its middle. */
export const GEM_REACH_PT = RING.goneAtPt;
const SPARKLE = 'M0 -1L.05 -.05L1 0L.05 .05L0 1L-.05 .05L-1 0L-.05 -.05Z';
const ARRIVAL_SPARKLE_PT = 64;

export type PrizePainter = (canvas: SkCanvas, gem: Gem, flightSec: number, motion: number) => void;

export function prizePainter(): PrizePainter {
  const glow = goldGlow();
  const shadow = fill(COLORS.background, 0.55);
  const ring = stroke(COLORS.gold, RING.widthPt);
  const [triangle, sparkle] = [path(UNIT_TRIANGLE), path(SPARKLE)];
  const shades = goldShades();
  const outline = path(`M0 -1L${HALF_WIDTH * 0.86} 0L0 1L${-HALF_WIDTH * 0.86} 0Z`);
  const sparkleLight = shadeOf(shades, 1);

  const drawSparkle = (canvas: SkCanvas, x: number, y: number, size: number): void =>
    drawTransformed(canvas, sparkle, [size, 0, x, 0, size, y, 0, 0, 1], sparkleLight);

  /** Returns how squarely the best-lit facet faces the light, from 0 to 1. */
  const drawFacets = (canvas: SkCanvas, turnRad: number): number => {
    let best = 0;
    for (let side = 0; side < SIDES; side++) {
      const facing = turnRad + (FULL_TURN_RAD * side) / SIDES;
      if (Math.cos(facing) <= 0) continue;
      const [from, to] = [facing - Math.PI / SIDES, facing + Math.PI / SIDES];
      const left = { x: HALF_WIDTH * Math.sin(from), y: WAIST_DIP * Math.cos(from) };
      const right = { x: HALF_WIDTH * Math.sin(to), y: WAIST_DIP * Math.cos(to) };
      const lit = Math.max(0, Math.cos(facing - LIGHT_RAD));
      drawFacet(
        canvas,
        triangle,
        { x: 0, y: -1 },
        left,
        right,
        shadeOf(shades, 0.3 + 0.7 * lit ** 3),
      );
      drawFacet(canvas, triangle, { x: 0, y: 1 }, left, right, shadeOf(shades, 0.55 * lit ** 2));
      best = Math.max(best, lit);
    }
    return best;
  };

  return (canvas, { at, halfHeightPt, ringPt, arrival }, flightSec, motion) => {
    const glowPt = GLOW.leastPt + GLOW.halfHeights * halfHeightPt;
    // A star's glare behind it would otherwise swallow the gold.
    canvas.drawCircle(at.x, at.y, 1.15 * halfHeightPt, shadow);
    glow(canvas, at, glowPt, 1);
    if (arrival < 1) {
      const flare = Math.sin(Math.PI * Math.sqrt(arrival));
      drawSparkle(canvas, at.x, at.y, motion * flare * ARRIVAL_SPARKLE_PT);
    }

    canvas.save();
    canvas.concat([halfHeightPt, 0, at.x, 0, halfHeightPt, at.y, 0, 0, 1]);
    // The facets' soft edges would let the sky through between them.
    canvas.drawPath(outline, shadeOf(shades, 0.4));
    const lit = drawFacets(canvas, (motion * FULL_TURN_RAD * flightSec) / TURN_SEC);
    canvas.restore();

    const glint = motion * smoothstep(0.975, 1, lit) * (10 + 0.5 * halfHeightPt);
    if (glint > 0)
      drawSparkle(canvas, at.x - 0.22 * halfHeightPt, at.y - 0.3 * halfHeightPt, glint);

    // The ship flies through the ring, which fades before it can sweep the whole screen.
    ring.setAlphaf(smoothstep(RING.goneAtPt, RING.fadesFromPt, ringPt));
    canvas.drawCircle(at.x, at.y, Math.max(0, ringPt - RING.widthPt / 2), ring);
  };
}
