import { DEFAULT_SETTINGS } from '@/constants/settings';
import type { RadarBand } from '@/modules/flight/radar';
import { startFlight } from '@/modules/flight/step';
import { burstOf } from '@/modules/instruments/burst';
import { NO_INSTRUMENTS } from '@/modules/instruments/instruments';
import { layOut } from '@/modules/instruments/layout';

import type { Foreground } from './scene';

/** The smallest screen's layout, so that nothing in it falls outside the real screen. */
const layout = layOut({
  size: { width: 320, height: 320 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  hud: { width: 0, height: 0 },
  hints: { steer: false, throttle: false },
});
const { viewport } = layout;
const flight = startFlight(0, { destination: { name: '', x: 100, y: 0, z: 0 }, seenBefore: {} });

const SPARSE_SCENE: Foreground = {
  flight: { ...flight, radar: { ...flight.radar, isOnCourse: true } },
  instruments: NO_INSTRUMENTS,
  thumbs: { stick: null, throttle: 0, isThrottleHeld: false },
  setup: { layout, settings: DEFAULT_SETTINGS, motionScale: 1 },
};

/** Skia picks a shader by a mark's size and place, so `arrival` varies both from scene to scene. */
function busyScene(band: RadarBand, arrival: number, alpha: number): Foreground {
  // Just under 256, rounding makes some circles into ellipses, which have shaders of their own.
  const at = { x: 250 + arrival, y: 60 + arrival };
  const isOnCourse = band === 'near';
  const radar = { ...flight.radar, band, isOnCourse, isBehind: alpha < 1, aimAccuracy: 0.5 };
  const gem = { at, halfHeightPt: 30 * arrival, ringPt: 36 * arrival, arrival };
  const box = { x: at.x + 14, y: at.y + 14, width: 36.8, height: 18 };
  const label = { name: 'Vega', star: at, box, offset: at, place: 0, shownSec: 0, alpha };
  return {
    flight: { ...flight, radar, pulsePhase: 0.5, sinceCollectionSec: 0.1 },
    instruments: {
      ...NO_INSTRUMENTS,
      gem,
      pointer: { at, angleRad: 1, alpha },
      burst: burstOf(gem, viewport, 0, 1),
      labels: { shown: [label], hidden: [] },
      cue: { name: 'onCourse', alpha, box: layout.cuePill },
    },
    thumbs: { stick: { origin: at, offset: { x: -9, y: 9 } }, throttle: 0.5, isThrottleHeld: true },
    setup: SPARSE_SCENE.setup,
  };
}

/**
 * The scenes of two frames that together need every shader that a flight does. It takes two, since
 * Skia tessellates a frame's paths in one way when they are many, and in another when they are few.
 */
export const WARMUP_FRAMES = {
  busy: [
    busyScene('far', 0.25, 0.5),
    busyScene('closer', 0.4, 0.5),
    busyScene('near', 0.5, 0.5),
    busyScene('far', 0.1, 1),
    busyScene('closer', 0.6, 1),
    busyScene('near', 0.7, 1),
  ],
  sparse: [SPARSE_SCENE],
};
