import { THROTTLE_TRAVEL_PT } from '@/constants/flight';
import {
  DESTINATION_BOX,
  GAP_PT,
  GAUGE,
  HINT,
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
  const gaugeHeight = clamp(THUMBS_TOP * height - gaugeTop, GAUGE.minHeight, fullGauge);
  // The hints stand beside the radar, or on a narrow screen between it and the gauge.
  const besideHints = area.width / 2 - HINT.width - GAP_PT;
  const belowHints = (bottom - gaugeTop - gaugeHeight - HINT.height) / 2 - GAP_PT;
  const { radiusPt, heightPt } = SMALL_RADAR;
  const radarRadius = Math.min(
    lerp(radiusPt, RADAR_RADIUS_PT, smoothstep(heightPt.min, heightPt.max, height)),
    Math.max(besideHints, belowHints) - RADAR_BACKING_MARGIN_PT,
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
      height: gaugeHeight,
    },
    radar: squareAround(radarCentre, backingRadius),
    radarCentre,
    radarRadius,
  };
}

/** Where the destination belongs: under the HUD, or held sideways, next to the pause button. */
export function destinationCorner(
  { hud, pause, gauge }: FixedParts,
  distancePill: Box,
  isWide: boolean,
): Box {
  const { width: widths, oneLineWidth, height: heights } = DESTINATION_BOX;
  const hudBottom = hud.y + hud.height;
  const rowEnd = distancePill.y > hudBottom ? distancePill.x : gauge.x;
  const roomPt = isWide ? pause.x - distancePill.x - distancePill.width - GAP_PT : rowEnd - hud.x;
  const width = clamp(roomPt - GAP_PT, widths.min, widths.max);
  const height = width < oneLineWidth ? heights.twoLines : heights.oneLine;
  if (isWide) return { x: pause.x - GAP_PT - width, y: pause.y, width, height };
  return { x: hud.x, y: hudBottom + GAP_PT, width, height };
}
