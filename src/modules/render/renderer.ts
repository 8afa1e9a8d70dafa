'worklet';

import { Skia, type SkPictureRecorder } from '@shopify/react-native-skia';

import type { Catalog } from '@/models/catalog';
import type { World } from '@/modules/game/scene';

import { type BoresightPainter, boresightPainter } from './boresight';
import { type BurstPainter, burstPainter } from './burst';
import type { Graphics } from './drawHelpers';
import { type GaugePainter, gaugePainter } from './gauge';
import { type GemPainter, gemPainter } from './gem';
import { type LabelPainter, labelPainter } from './labels';
import { type NebulaPainter, nebulaPainter } from './nebula';
import { type PillsPainter, pillsPainter } from './pills';
import { type PointerPainter, pointerPainter } from './pointer';
import { type RadarPainter, radarPainter } from './radar';
import { buildStars, type Stars } from './stars';
import { type StickPainter, stickPainter } from './stick';

/**
 * Everything that is reused from frame to frame. It is built once, on the UI runtime, and must never
 * be read from React.
 */
export interface Renderer {
  readonly world: World;
  readonly recorder: SkPictureRecorder;
  readonly drawNebula: NebulaPainter;
  readonly drawStars: Stars['draw'];
  readonly drawLabels: LabelPainter;
  readonly drawPills: PillsPainter;
  readonly drawGem: GemPainter;
  readonly drawBurst: BurstPainter;
  readonly drawRadar: RadarPainter;
  readonly drawGauge: GaugePainter;
  readonly drawPointer: PointerPainter;
  readonly drawBoresight: BoresightPainter;
  readonly drawStick: StickPainter;
}

export function buildRenderer(catalog: Catalog, graphics: Graphics): Renderer {
  const stars = buildStars(graphics, catalog);
  return {
    world: { namedStars: catalog.namedStars, starField: stars.field },
    recorder: Skia.PictureRecorder(),
    drawNebula: nebulaPainter(graphics),
    drawStars: stars.draw,
    drawLabels: labelPainter(graphics),
    drawPills: pillsPainter(graphics),
    drawGem: gemPainter(),
    drawBurst: burstPainter(),
    drawRadar: radarPainter(),
    drawGauge: gaugePainter(graphics),
    drawPointer: pointerPainter(),
    drawBoresight: boresightPainter(),
    drawStick: stickPainter(),
  };
}
