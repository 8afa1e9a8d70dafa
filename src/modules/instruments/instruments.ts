'worklet';

import { CUES } from '@/constants/cues';
import { BURST_SEC } from '@/constants/prize';
import type { Eye } from '@/models/eye';
import type { NamedStar } from '@/models/star';
import { cueShown } from '@/modules/flight/radar';
import type { Flight } from '@/modules/flight/step';

import { type Burst, burstOf } from './burst';
import { advanceCaption, type Caption, starsToAnnounce } from './caption';
import { type Gem, gemIn } from './gem';
import { type Labels, NO_LABELS, placeLabels } from './labels';
import type { Layout } from './layout';
import { type Pointer, pointerTo } from './pointer';
import { type WayHome, wayHomeFrom } from './wayHome';

/** What stands in front of the stars. Each part is null while it does not show. */
export interface Instruments {
  readonly gem: Gem | null;
  readonly pointer: Pointer | null;
  readonly burst: Burst | null;
  readonly labels: Labels;
  readonly caption: Caption | null;
  readonly wayHome: WayHome | null;
}

export const NO_INSTRUMENTS: Instruments = {
  gem: null,
  pointer: null,
  burst: null,
  labels: NO_LABELS,
  caption: null,
  wayHome: null,
};

/** One step of a flight, and how it is seen. */
export interface Step {
  readonly before: Flight;
  readonly flight: Flight;
  readonly elapsedSec: number;
  readonly eye: Eye;
  readonly layout: Layout;
  /** The stars to name: none with labels off. */
  readonly namedStars: readonly NamedStar[];
  readonly motion: number;
}

function burstAfter(last: Instruments, { before, flight, eye, motion }: Step): Burst | null {
  if (flight.stats.prizes > before.stats.prizes) {
    return burstOf(last.gem, eye.viewport, before.prize.position.x * 1e6, motion);
  }
  return flight.sinceCollectionSec < BURST_SEC ? last.burst : null;
}

function captionAfter(last: Caption | null, step: Step): Caption | null {
  const { before, flight, namedStars, layout, elapsedSec } = step;
  if (!layout.caption || namedStars.length === 0) return null;
  const names = flight.stats.namedStarsPassed;
  const known = before.stats.namedStarsPassed.length;
  const passed = names.length > known ? starsToAnnounce(names.slice(known), namedStars) : [];
  return advanceCaption(last, passed, elapsedSec);
}

export function readInstruments(last: Instruments, step: Step): Instruments {
  const { flight, eye, layout, namedStars, elapsedSec } = step;
  const { prize, radar, stats } = flight;
  const gem = gemIn(eye, prize.position, stats.elapsedSec - prize.spawnedAt / 1000);
  const caption = captionAfter(last.caption, step);
  const wayHome = wayHomeFrom(eye, last.wayHome, elapsedSec);

  // The gem is drawn over every panel on the canvas, but the caption is a view in front of that.
  const overGem = layout.caption && caption ? [layout.caption] : [];
  const covers = cueShown(radar, CUES) ? [...overGem, layout.cuePill] : overGem;
  return {
    gem,
    pointer: pointerTo(radar.dot, gem, layout, overGem),
    burst: burstAfter(last, step),
    labels: placeLabels(namedStars, eye, { layout, covers, gem }, last.labels, elapsedSec),
    caption,
    wayHome,
  };
}
