'worklet';

import { Skia, type SkPictureRecorder } from '@shopify/react-native-skia';

import type { Catalog } from '@/models/catalog';
import type { World } from '@/modules/game/scene';

import { type BurstPainter, burstPainter } from './burst';
import { type GuidancePainter, guidancePainter } from './guidance';
import type { Art } from './kit';
import { type LabelPainter, labelPainter } from './labels';
import { type NebulaPainter, nebulaPainter } from './nebula';
import { type PrizePainter, prizePainter } from './prize';
import { type BackingPainter, radarBackingPainter, type RadarPainter, radarPainter } from './radar';
import { buildStars, type Stars } from './stars';
import { type ThumbsPainter, thumbsPainter } from './thumbs';

/** All that frames reuse. It is built once, on the UI runtime, and must never be read from React. */
export interface Stage {
  readonly world: World;
  readonly recorder: SkPictureRecorder;
  readonly drawNebula: NebulaPainter;
  readonly drawStars: Stars['draw'];
  readonly drawLabels: LabelPainter;
  readonly drawPrize: PrizePainter;
  readonly drawBurst: BurstPainter;
  readonly drawRadarBacking: BackingPainter;
  readonly drawRadar: RadarPainter;
  readonly drawGuidance: GuidancePainter;
  readonly drawThumbs: ThumbsPainter;
}

export function buildStage(catalog: Catalog, art: Art): Stage {
  const stars = buildStars(art, catalog);
  return {
    world: { namedStars: catalog.namedStars, starField: stars.field },
    recorder: Skia.PictureRecorder(),
    drawNebula: nebulaPainter(art),
    drawStars: stars.draw,
    drawLabels: labelPainter(art),
    drawPrize: prizePainter(),
    drawBurst: burstPainter(),
    drawRadarBacking: radarBackingPainter(),
    drawRadar: radarPainter(),
    drawGuidance: guidancePainter(art),
    drawThumbs: thumbsPainter(art),
  };
}
