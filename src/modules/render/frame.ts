'worklet';

import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { NOT_TURNING, START_CAMERA } from '@/models/camera';
import { isOnScreen, type Viewport } from '@/models/viewport';
import type { Foreground, Scene } from '@/modules/game/scene';
import { nebulaColorAt } from '@/modules/sky/nebulaClock';
import { lookAtSky } from '@/modules/sky/sky';

import { GEM_REACH_PT } from './prize';
import type { Stage } from './stage';

/** Back to front. */
function drawForeground(stage: Stage, canvas: SkCanvas, scene: Foreground): void {
  const { flight, thumbs } = scene;
  const { gem, pointer, burst, labels } = scene.instruments;
  const { layout, motion } = scene.setup;
  const { radar, stats } = flight;
  stage.drawLabels(canvas, labels.shown);
  stage.drawPills(canvas, layout, radar, scene.instruments);
  stage.drawGauge(canvas, layout.gauge, thumbs);
  if (gem && isOnScreen(gem.at, layout.viewport, -GEM_REACH_PT)) {
    stage.drawPrize(canvas, gem, stats.elapsedSec, motion);
  }
  if (burst) stage.drawBurst(canvas, burst, flight.sinceCollectionSec);
  stage.drawRadar(canvas, layout, flight, motion);
  if (pointer) stage.drawPointer(canvas, pointer);
  stage.drawBoresight(canvas, layout.viewport.centre, radar, gem);
  if (thumbs.stick) stage.drawStick(canvas, thumbs.stick);
}

export function drawScene(stage: Stage, scene: Scene): SkPicture {
  const canvas = stage.recorder.beginRecording();
  stage.drawNebula(canvas, scene.sky.view, nebulaColorAt(scene.flight.stats.elapsedSec));
  stage.drawStars(canvas);
  drawForeground(stage, canvas, scene);
  return stage.recorder.finishRecordingAsPicture();
}

/** The sky that every flight starts with. It covers the `warmup` scenes. */
export function drawStartingSky(
  stage: Stage,
  viewport: Viewport,
  warmup: readonly Foreground[],
): SkPicture {
  const still = { turn: NOT_TURNING, motion: 1 };
  const { view } = lookAtSky(stage.world.starField, null, START_CAMERA, viewport, still, 0);
  const canvas = stage.recorder.beginRecording();
  // A GPU compiles each shader at its first use. Doing that here saves a stall in flight.
  for (const scene of warmup) drawForeground(stage, canvas, scene);
  stage.drawNebula(canvas, view, nebulaColorAt(0));
  stage.drawStars(canvas);
  return stage.recorder.finishRecordingAsPicture();
}
