'worklet';

import type { SkPicture } from '@shopify/react-native-skia';

import { NOT_TURNING, START_CAMERA } from '@/models/camera';
import type { Settings } from '@/models/settings';
import type { Viewport } from '@/models/viewport';
import { controlsFrom } from '@/modules/flight/controls';
import { type Flight, type FlightEvents, startFlight, stepFlight } from '@/modules/flight/step';
import type { Thumbs } from '@/modules/flight/thumbs';
import { adaptExposure } from '@/modules/sky/exposure';
import { type Label, placeLabels } from '@/modules/sky/labels';
import { nebulaColorAt } from '@/modules/sky/nebulaClock';
import { prizeSpotIn } from '@/modules/sky/prizeSpot';
import { skyViewOf } from '@/modules/sky/skyView';

import type { Layout } from './layout';
import type { Stage } from './stage';

/** What one frame hands to the next. */
export interface Scene {
  readonly flight: Flight;
  readonly exposureMag: number;
  readonly labels: readonly Label[];
}

/** What React decides. */
export interface Setup {
  readonly layout: Layout;
  readonly settings: Settings;
  /** 1, or less with Reduce Motion. */
  readonly motion: number;
}

interface Frame {
  readonly scene: Scene;
  readonly events: FlightEvents;
  readonly picture: SkPicture;
}

export function startScene(seed: number): Scene {
  return { flight: startFlight(seed), exposureMag: 0, labels: [] };
}

/** Steps the flight and draws it, back to front. */
export function runFrame(
  stage: Stage,
  scene: Scene,
  thumbs: Thumbs,
  { layout, settings, motion }: Setup,
  elapsedSec: number,
): Frame {
  const controls = controlsFrom(thumbs, settings);
  const { flight, events } = stepFlight(scene.flight, controls, elapsedSec, stage.world);
  const { exposureMag } = scene;
  const view = skyViewOf(flight.camera, layout.viewport, {
    turn: controls.turn,
    exposureMag,
    motion,
  });
  const prize = prizeSpotIn(view, flight.prize.position);
  const { area, obstacles } = layout.labelSpace;
  const space = { area, obstacles: prize ? [...obstacles, prize.box] : obstacles };
  const labels = settings.labelsOn
    ? placeLabels(stage.world.namedStars, view, space, scene.labels, elapsedSec)
    : [];

  const canvas = stage.recorder.beginRecording();
  stage.drawNebula(canvas, view, nebulaColorAt(flight.stats.elapsedSec));
  const starsInView = stage.drawStars(canvas, view);
  stage.drawLabels(canvas, labels);
  stage.drawRadarBacking(canvas, layout.radarCentre);
  if (prize) stage.drawPrize(canvas, prize, flight.stats.elapsedSec, motion);
  stage.drawBurst(canvas, layout, flight.sinceCollectionSec, motion);
  stage.drawRadar(canvas, layout.radarCentre, flight.radar, flight.pulsePhase, motion);
  stage.drawGuidance(canvas, layout, flight.radar);
  stage.drawThumbs(canvas, layout.gauge, thumbs);

  return {
    scene: { flight, labels, exposureMag: adaptExposure(exposureMag, starsInView, elapsedSec) },
    events,
    picture: stage.recorder.finishRecordingAsPicture(),
  };
}

/** The sky that every flight starts with, and nothing else. */
export function drawStartingSky(stage: Stage, viewport: Viewport): SkPicture {
  const view = skyViewOf(START_CAMERA, viewport, { turn: NOT_TURNING, exposureMag: 0, motion: 1 });
  const canvas = stage.recorder.beginRecording();
  stage.drawNebula(canvas, view, nebulaColorAt(0));
  stage.drawStars(canvas, view);
  return stage.recorder.finishRecordingAsPicture();
}
