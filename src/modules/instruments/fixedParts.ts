import { THROTTLE_TRAVEL_PT } from '@/constants/flight';
import {
  GAP_PT,
  GAUGE,
  PAUSE_BUTTON_PT,
  RADAR_BACKING_MARGIN_PT,
  THUMBS_TOP,
} from '@/constants/instruments';
import { RADAR_RADIUS_PT, SMALL_RADAR } from '@/constants/radar';
import { clamp, lerp, smoothstep } from '@/models/scalar';
import { type Box, type Point, type Size, squareAround, type Viewport } from '@/models/viewport';

/** The parts of the flight screen at the top corners, the right edge and the bottom centre. */
export interface FixedParts {
  readonly hud: Box;
  readonly pause: Box;
  readonly radar: Box;
  readonly radarCentre: Point;
  readonly radarRadius: number;
  readonly gauge: Box;
}

export function placeFixedParts(
  area: Box,
  { centre, height }: Viewport,
  middle: Box,
  hud: Size,
): FixedParts {
  const right = area.x + area.width;
  const bottom = area.y + area.height;
  const gaugeTop = area.y + PAUSE_BUTTON_PT + GAP_PT;
  const fullGauge = THROTTLE_TRAVEL_PT + 2 * GAUGE.knobRadius;
  const { radiusPt, heightPt } = SMALL_RADAR;
  const radarRadius = Math.min(
    lerp(radiusPt, RADAR_RADIUS_PT, smoothstep(heightPt.min, heightPt.max, height)),
    Math.floor((bottom - middle.y - middle.height) / 2) - RADAR_BACKING_MARGIN_PT,
  );
  const backingRadius = radarRadius + RADAR_BACKING_MARGIN_PT;
  const radarCentre = { x: centre.x, y: bottom - backingRadius };
  return {
    hud: { x: area.x, y: area.y, ...hud },
    pause: {
      x: right - PAUSE_BUTTON_PT,
      y: area.y,
      width: PAUSE_BUTTON_PT,
      height: PAUSE_BUTTON_PT,
    },
    gauge: {
      x: right - GAUGE.width,
      y: gaugeTop,
      width: GAUGE.width,
      height: clamp(THUMBS_TOP * height - gaugeTop, GAUGE.minHeight, fullGauge),
    },
    radar: squareAround(radarCentre, backingRadius),
    radarCentre,
    radarRadius,
  };
}
