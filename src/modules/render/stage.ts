'worklet';

import { Skia, type SkPictureRecorder } from '@shopify/react-native-skia';

import type { Catalog } from '@/models/catalog';
import type { World } from '@/modules/game/scene';

import { type BoresightPainter, boresightPainter } from './aim';
import { type BurstPainter, burstPainter } from './burst';
import { type GaugePainter, gaugePainter } from './gauge';
import type { Art } from './kit';
import { type LabelPainter, labelPainter } from './labels';
import { type NebulaPainter, nebulaPainter } from './nebula';
import { type PillsPainter, pillsPainter } from './pills';
import { type PointerPainter, pointerPainter } from './pointer';
import { type PrizePainter, prizePainter } from './prize';
import { type RadarPainter, radarPainter } from './radar';
import { buildStars, type Stars } from './stars';
import { type StickPainter, stickPainter } from './stick';

/** All that frames reuse. It is built once, on the UI runtime, and must never be read from React. */
export interface Stage {
  readonly world: World;
  readonly recorder: SkPictureRecorder;
  readonly drawNebula: NebulaPainter;
  readonly drawStars: Stars['draw'];
  readonly drawLabels: LabelPainter;
  readonly drawPills: PillsPainter;
  readonly drawPrize: PrizePainter;
  readonly drawBurst: BurstPainter;
  readonly drawRadar: RadarPainter;
  readonly drawGauge: GaugePainter;
  readonly drawPointer: PointerPainter;
  readonly drawBoresight: BoresightPainter;
  readonly drawStick: StickPainter;
}

export function buildStage(catalog: Catalog, art: Art): Stage {
  const stars = buildStars(art, catalog);
  return {
    world: { namedStars: catalog.namedStars, starField: stars.field },
    recorder: Skia.PictureRecorder(),
    drawNebula: nebulaPainter(art),
    drawStars: stars.draw,
    drawLabels: labelPainter(art),
    drawPills: pillsPainter(art),
    drawPrize: prizePainter(),
    drawBurst: burstPainter(),
    drawRadar: radarPainter(),
    drawGauge: gaugePainter(art),
    drawPointer: pointerPainter(),
    drawBoresight: boresightPainter(),
    drawStick: stickPainter(),
  };
}
