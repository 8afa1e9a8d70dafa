'worklet';

import type { Camera } from '@/models/camera';
import type { Viewport } from '@/models/viewport';

import { adaptExposure } from './exposure';
import { type SkyConditions, type SkyView, skyViewOf } from './skyView';
import type { SpriteBatch } from './spriteBatch';
import type { Cell } from './starIndex';
import { starPass } from './starPass';

/** The indexed stars, and the sprites of the last look at them. */
export interface StarField<Rect = unknown> {
  readonly index: Cell<Rect>;
  readonly batch: SpriteBatch<Rect>;
}

/** What one look at the stars hands to the next. */
export interface Sky {
  readonly view: SkyView;
  readonly exposureMag: number;
}

/** Fills the field's batch with the sprites that the camera sees. */
export function lookAtSky(
  { index, batch }: StarField,
  last: Sky | null,
  camera: Camera,
  viewport: Viewport,
  { turn, motion }: Omit<SkyConditions, 'exposureMag'>,
  elapsedSec: number,
): Sky {
  const exposureMag = last?.exposureMag ?? 0;
  const view = skyViewOf(camera, viewport, { turn, motion, exposureMag });
  starPass(index, view, batch);
  return { view, exposureMag: adaptExposure(exposureMag, batch.rects.length, elapsedSec) };
}
