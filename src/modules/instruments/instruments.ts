'worklet';

import { CUES, THIN_SKY_NOTICE } from '@/constants/cues';
import { THIN_SKY_PC } from '@/constants/flight';
import { CUE_PILL, PILL, PILL_LINE_PT } from '@/constants/instruments';
import { BURST_SEC } from '@/constants/prize';
import { length } from '@/models/vec3';
import type { Box } from '@/models/viewport';

import { type Burst, burstOf } from './burst';
import { type Caption, type CaptionStep, nextCaption } from './caption';
import { type Cue, cueOf } from './cue';
import { type Gem, gemIn, nextGemOffsetShare } from './gem';
import { type Labels, NO_LABELS, placeLabels } from './labels';
import type { Layout } from './layout';
import { type Pointer, pointerTo } from './pointer';

/** What stands in front of the stars. Each part is null while it does not show. */
export interface Instruments {
  readonly gem: Gem | null;
  readonly gemOffsetShare: number;
  readonly pointer: Pointer | null;
  readonly burst: Burst | null;
  readonly labels: Labels;
  readonly caption: Caption | null;
  readonly cue: (Cue & { readonly box: Box }) | null;
  readonly thinSkyNotice: Box | null;
}

export const NO_INSTRUMENTS: Instruments = {
  gem: null,
  gemOffsetShare: 1,
  pointer: null,
  burst: null,
  labels: NO_LABELS,
  caption: null,
  cue: null,
  thinSkyNotice: null,
};

/** One step of a flight, and how it is seen. */
export interface Step extends CaptionStep {
  readonly elapsedSec: number;
  readonly layout: Layout;
  readonly labelsOn: boolean;
  readonly motionScale: number;
}

function burstAfter(
  last: Instruments,
  { before, flight, viewpoint, motionScale }: Step,
): Burst | null {
  if (flight.stats.prizes > before.stats.prizes) {
    return burstOf(last.gem, viewpoint.viewport, before.prize.position.x * 1e6, motionScale);
  }
  return flight.sinceCollectionSec < BURST_SEC ? last.burst : null;
}

/** A pill with these lines, at the top centre of `place`. */
function pillIn(place: Box, width: number, lines: readonly string[]): Box {
  const height = PILL.height + (lines.length - 1) * PILL_LINE_PT;
  return { x: place.x + (place.width - width) / 2, y: place.y, width, height };
}

function placedCueOf({ flight, layout }: Step): Instruments['cue'] {
  const cue = cueOf(flight);
  return cue && { ...cue, box: pillIn(layout.cuePill, CUE_PILL.width, CUES[cue.name].lines) };
}

function thinSkyNoticeOf({ flight, layout }: Step): Box | null {
  const { width, lines } = THIN_SKY_NOTICE;
  const isDue = length(flight.camera.position) > THIN_SKY_PC;
  return isDue && layout.caption ? pillIn(layout.caption, width, lines) : null;
}

export function updateInstruments(last: Instruments, step: Step): Instruments {
  const { before, flight, viewpoint, layout, labelsOn, elapsedSec } = step;
  const nearbyStars = labelsOn ? flight.nearby!.stars : [];
  const gemOffsetShare = nextGemOffsetShare(last.gemOffsetShare, before, flight);
  const gem = gemIn(viewpoint, flight, gemOffsetShare);
  const caption = labelsOn && layout.caption ? nextCaption(last.caption, step) : null;
  const cue = placedCueOf(step);
  const thinSkyNotice = caption ? null : thinSkyNoticeOf(step);

  // The gem is drawn over every panel on the canvas, but the caption is a view in front of that.
  const overGem = layout.caption && caption ? [layout.caption] : [];
  const temporaryPanels = overGem.concat(cue?.box ?? [], thinSkyNotice ?? []);
  return {
    gem,
    gemOffsetShare,
    pointer: pointerTo(flight.radar.dot, gem, layout, overGem),
    burst: burstAfter(last, step),
    labels: placeLabels(
      nearbyStars,
      viewpoint,
      { layout, temporaryPanels, gem },
      last.labels,
      elapsedSec,
    ),
    caption,
    cue,
    thinSkyNotice,
  };
}
