'worklet';

import type { SkPicture } from '@shopify/react-native-skia';

import { NOT_TURNING, START_CAMERA } from '@/models/camera';
import type { Viewport } from '@/models/viewport';
import type { Scene } from '@/modules/game/scene';
import { nebulaColorAt } from '@/modules/sky/nebulaClock';
import { lookAtSky } from '@/modules/sky/sky';

import type { Stage } from './stage';

/** Back to front. */
export function drawScene(stage: Stage, scene: Scene): SkPicture {
  const { flight, sky, labels, prize, thumbs } = scene;
  const { layout, motion } = scene.setup;
  const canvas = stage.recorder.beginRecording();
  stage.drawNebula(canvas, sky.view, nebulaColorAt(flight.stats.elapsedSec));
  stage.drawStars(canvas);
  stage.drawLabels(canvas, labels);
  stage.drawRadarBacking(canvas, layout.radarCentre);
  if (prize) stage.drawPrize(canvas, prize, flight.stats.elapsedSec, motion);
  stage.drawBurst(canvas, layout, flight.sinceCollectionSec, motion);
  stage.drawRadar(canvas, layout.radarCentre, flight.radar, flight.pulsePhase, motion);
  stage.drawGuidance(canvas, layout, flight.radar);
  stage.drawThumbs(canvas, layout.gauge, thumbs);
  return stage.recorder.finishRecordingAsPicture();
}

/** The sky that every flight starts with, and nothing else. */
export function drawStartingSky(stage: Stage, viewport: Viewport): SkPicture {
  const still = { turn: NOT_TURNING, motion: 1 };
  const { view } = lookAtSky(stage.world.starField, null, START_CAMERA, viewport, still, 0);
  const canvas = stage.recorder.beginRecording();
  stage.drawNebula(canvas, view, nebulaColorAt(0));
  stage.drawStars(canvas);
  return stage.recorder.finishRecordingAsPicture();
}
