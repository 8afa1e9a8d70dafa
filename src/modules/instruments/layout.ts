import { THROTTLE_TRAVEL_PT } from '@/constants/flight';
import {
  BORESIGHT_RADIUS_PT,
  GAUGE,
  HINT,
  MAX_BURST_RADIUS_PT,
  PILL,
  RADAR_BACKING_MARGIN_PT,
} from '@/constants/instruments';
import { RADAR_RADIUS_PT } from '@/constants/radar';
import { SPACE } from '@/constants/theme';
import type { ClearView } from '@/models/clearView';
import {
  type Box,
  type Point,
  type Size,
  squareAround,
  type Viewport,
  viewportOf,
} from '@/models/viewport';

export interface ScreenFacts {
  readonly size: Size;
  readonly insets: Readonly<Record<'top' | 'right' | 'bottom' | 'left', number>>;
  /** Where the row of figures at the top ends. It grows with the system's text size. */
  readonly hudBottom: number;
  readonly hints: { readonly steer: boolean; readonly throttle: boolean };
}

/** Where each part of the flight screen goes. */
export interface Layout {
  readonly viewport: Viewport;
  readonly radarCentre: Point;
  readonly radar: Box;
  readonly distancePill: Box;
  readonly cuePill: Box;
  readonly gauge: Box;
  readonly steerHint: Box | null;
  readonly throttleHint: Box | null;
  /** The open sky that the burst spreads over. On the radar, a particle would pass for the dot. */
  readonly burst: Box;
  readonly clearView: ClearView;
}

/** Above the radar where there is height to spare, and on either side of it where there is not. */
function pillsBy(radar: Box, isPortrait: boolean): Pick<Layout, 'distancePill' | 'cuePill'> {
  const pill = (x: number, y: number): Box => ({ x, y, width: PILL.width, height: PILL.height });
  if (isPortrait) {
    const x = radar.x + (radar.width - PILL.width) / 2;
    const step = PILL.height + PILL.gap;
    return { distancePill: pill(x, radar.y - step), cuePill: pill(x, radar.y - 2 * step) };
  }
  const y = radar.y + (radar.height - PILL.height) / 2;
  return {
    distancePill: pill(radar.x + radar.width + PILL.gap, y),
    cuePill: pill(radar.x - PILL.gap - PILL.width, y),
  };
}

export function layOut({ size, insets, hudBottom, hints }: ScreenFacts): Layout {
  const viewport = viewportOf(size);
  const { centre } = viewport;
  const isPortrait = size.height >= size.width;
  const left = insets.left + SPACE.s;
  const right = size.width - insets.right - SPACE.s;
  const bottom = size.height - Math.max(insets.bottom, isPortrait ? SPACE.m : SPACE.s);

  const backingRadius = RADAR_RADIUS_PT + RADAR_BACKING_MARGIN_PT;
  const radarCentre = { x: centre.x, y: bottom - backingRadius };
  const radar = squareAround(radarCentre, backingRadius);
  const { distancePill, cuePill } = pillsBy(radar, isPortrait);

  // Upright, the hints flank the pills and the gauge stands above, where no thumb covers it.
  // Sideways, the hints stand over the pills and the gauge runs down the edge.
  const hintWidth = isPortrait ? Math.min(HINT.width, cuePill.x - PILL.gap - left) : HINT.width;
  const hintTop = (isPortrait ? radar.y : cuePill.y - PILL.gap) - HINT.height;
  const hintInset = isPortrait
    ? left
    : Math.max(left + GAUGE.columnWidth, size.width / 4 - hintWidth / 2);
  const hintAt = (x: number): Box => ({ x, y: hintTop, width: hintWidth, height: HINT.height });
  const steerHint = hints.steer ? hintAt(hintInset) : null;
  const throttleHint = hints.throttle ? hintAt(size.width - hintInset - hintWidth) : null;

  const gaugeBottom = (isPortrait ? hintTop : bottom) - SPACE.l;
  const gaugeHeight = Math.min(THROTTLE_TRAVEL_PT, gaugeBottom - hudBottom - SPACE.l);
  const gauge = {
    x: right - GAUGE.columnWidth,
    y: gaugeBottom - gaugeHeight,
    width: GAUGE.columnWidth,
    height: gaugeHeight,
  };

  const spread = Math.min(centre.x - SPACE.s, MAX_BURST_RADIUS_PT);
  const burstTop = Math.max(hudBottom, centre.y - spread);
  const burstBottom = Math.min(radar.y, centre.y + spread);

  const boresight = squareAround(centre, BORESIGHT_RADIUS_PT);
  const parts = { radar, distancePill, cuePill, gauge, steerHint, throttleHint };
  return {
    viewport,
    radarCentre,
    ...parts,
    burst: { x: centre.x - spread, y: burstTop, width: 2 * spread, height: burstBottom - burstTop },
    clearView: {
      viewport,
      area: { x: left, y: hudBottom, width: right - left, height: bottom - hudBottom },
      obstacles: [boresight, ...Object.values(parts).filter((box) => box !== null)],
    },
  };
}
