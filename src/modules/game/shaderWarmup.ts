import { CUES } from '@/constants/cues';
import { DEFAULT_SETTINGS } from '@/constants/settings';
import type { RadarBand } from '@/modules/flight/radar';
import { startFlight } from '@/modules/flight/step';
import { burstOf } from '@/modules/instruments/burst';
import { NO_INSTRUMENTS } from '@/modules/instruments/instruments';
import { layOut } from '@/modules/instruments/layout';

import type { Foreground } from './scene';

/** No screen is smaller, so all of it is on any screen. */
const layout = layOut({
  size: { width: 320, height: 320 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  figures: { width: 0, height: 0 },
  hints: { steer: false, throttle: false },
});
const { viewport } = layout;
/** Between pixels, since Skia picks other shaders for marks that line up with them. */
const at = { x: viewport.centre.x + 0.3, y: viewport.centre.y + 0.7 };
const flight = startFlight(0);
const label = {
  name: 'Vega',
  star: at,
  box: { x: at.x + 14, y: at.y + 14, width: 36.8, height: 18 },
  offset: at,
  place: 0,
  shownSec: 0,
};

function everythingAt(band: RadarBand, halfHeightPt: number, alpha: number): Foreground {
  const isOnCourse = band === 'near';
  const radar = { ...flight.radar, band, isOnCourse, isBehind: alpha < 1, closeness: 0.5 };
  const gem = { at, halfHeightPt, ringPt: 1.2 * halfHeightPt, arrival: 0.25 };
  return {
    flight: { ...flight, radar, pulsePhase: 0.5, sinceCollectionSec: 0.1 },
    instruments: {
      ...NO_INSTRUMENTS,
      gem,
      pointer: { at, angleRad: 1, alpha },
      burst: burstOf(gem, viewport, 0, 1),
      labels: { shown: [{ ...label, alpha }], hidden: [] },
      cue: { kind: CUES[1], box: layout.cuePill },
    },
    thumbs: { stick: { origin: at, offset: { x: 9, y: 9 } }, throttle: 0.5, isThrottleHeld: true },
    setup: { layout, settings: DEFAULT_SETTINGS, motion: 1 },
  };
}

/** Between them, these need every shader that a flight does. */
export const WARMUP_SCENES: readonly Foreground[] = [0.5, 1].flatMap((alpha) => [
  everythingAt('far', 2, alpha),
  everythingAt('closer', 8, alpha),
  everythingAt('near', 20, alpha),
]);
