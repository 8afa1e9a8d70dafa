'worklet';

import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { NOT_TURNING, START_CAMERA } from '@/models/camera';
import { isOnScreen, type Viewport } from '@/models/viewport';
import type { Foreground, Scene } from '@/modules/game/scene';
import { nebulaColorAt } from '@/modules/sky/nebulaClock';
import { updateSky } from '@/modules/sky/sky';

import { GEM_REACH_PT } from './gem';
import type { Renderer } from './renderer';

/** Back to front. */
function drawForeground(renderer: Renderer, canvas: SkCanvas, scene: Foreground): void {
  const { flight, thumbs } = scene;
  const { gem, pointer, burst, labels } = scene.instruments;
  const { layout, motionScale } = scene.setup;
  const { radar, stats } = flight;
  renderer.drawLabels(canvas, labels.shown);
  renderer.drawPills(canvas, layout, radar, scene.instruments);
  renderer.drawGauge(canvas, layout.gauge, thumbs);
  if (gem && isOnScreen(gem.at, layout.viewport, -GEM_REACH_PT)) {
    renderer.drawGem(canvas, gem, stats.elapsedSec, motionScale);
  }
  renderer.drawBoresight(canvas, layout.viewport.centre, radar, gem);
  if (burst) renderer.drawBurst(canvas, burst, flight.sinceCollectionSec);
  renderer.drawRadar(canvas, layout, flight, motionScale);
  if (pointer) renderer.drawPointer(canvas, pointer);
  if (thumbs.stick) renderer.drawStick(canvas, thumbs.stick);
}

export function drawScene(renderer: Renderer, scene: Scene): SkPicture {
  const canvas = renderer.recorder.beginRecording();
  renderer.drawNebula(canvas, scene.sky.view, nebulaColorAt(scene.flight.stats.elapsedSec));
  renderer.drawStars(canvas);
  drawForeground(renderer, canvas, scene);
  return renderer.recorder.finishRecordingAsPicture();
}

/** Draws the warm-up scenes, and then hides them under the sky that a first flight starts with. */
export function drawStartingSky(
  renderer: Renderer,
  viewport: Viewport,
  warmup: readonly Foreground[],
): SkPicture {
  const still = { turn: NOT_TURNING, motionScale: 1 };
  const { view } = updateSky(renderer.world.starField, null, START_CAMERA, viewport, still, 0);
  const canvas = renderer.recorder.beginRecording();
  // A GPU compiles each shader at its first use. Doing that here saves a stall in flight.
  for (const scene of warmup) drawForeground(renderer, canvas, scene);
  renderer.drawNebula(canvas, view, nebulaColorAt(0));
  renderer.drawStars(canvas);
  return renderer.recorder.finishRecordingAsPicture();
}
