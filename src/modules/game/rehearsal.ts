import { CUES } from '@/constants/cues';
import { DEFAULT_SETTINGS } from '@/constants/settings';
import { axesOf } from '@/models/quat';
import { squareAround } from '@/models/viewport';
import { startFlight } from '@/modules/flight/step';
import { burstOf } from '@/modules/instruments/burst';
import { gemIn } from '@/modules/instruments/gem';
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
const at = viewport.centre;
const flight = startFlight(0);
const eye = { position: flight.camera.position, axes: axesOf(flight.camera.orientation), viewport };
const gem = gemIn(eye, { ...flight, stats: { ...flight.stats, elapsedSec: 0.2 } }, 1);
const label = {
  name: 'Sun',
  star: at,
  box: squareAround(at, 9),
  offset: at,
  place: 0,
  shownSec: 0,
};

function everythingAt(isOnCourse: boolean, halfHeightPt: number): Foreground {
  const radar = { ...flight.radar, isOnCourse, isBehind: !isOnCourse, hasMissed: !isOnCourse };
  return {
    flight: {
      ...flight,
      radar: { ...radar, closeness: 0.5 },
      sinceCollectionSec: 0.1,
    },
    instruments: {
      gem: gem && { ...gem, halfHeightPt },
      pointer: { at, angleRad: 1, alpha: 0.5 },
      burst: burstOf(gem, viewport, 0, 1),
      labels: { shown: [{ ...label, alpha: 0.5 }], hidden: [] },
      caption: null,
      gemOffsetShare: 1,
      cue: { kind: CUES[1], box: layout.cuePill },
      thinSkyNotice: null,
    },
    thumbs: { stick: { origin: at, offset: { x: 9, y: 9 } }, throttle: 0.5, isThrottleHeld: true },
    setup: { layout, settings: DEFAULT_SETTINGS, motion: 1 },
  };
}

/** Between them, these show every kind of mark that a flight can. */
export const REHEARSAL: readonly Foreground[] = [everythingAt(false, 8), everythingAt(true, 20)];
