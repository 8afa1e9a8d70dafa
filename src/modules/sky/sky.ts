'worklet';

import type { Camera } from '@/models/camera';
import { length } from '@/models/vec3';
import type { Viewport } from '@/models/viewport';

import { magnitudeOf, responseOf } from './brightness';
import { crowdLimitMag } from './crowding';
import { adaptExposure } from './exposure';
import { addGlares } from './glare';
import { type NearStars, nearStarsAt } from './nearStars';
import { isSameStillView, type SkyConditions, type SkyView, skyViewOf } from './skyView';
import type { SpriteBatch } from './spriteBatch';
import type { Cell } from './starIndex';
import { starPass } from './starPass';

/** The indexed stars, and the sprites that were last made from them. */
export interface StarField<Rect = unknown> {
  readonly index: Cell<Rect>;
  readonly batch: SpriteBatch<Rect>;
}

/** The sky's state, carried from one frame to the next. */
export interface Sky {
  readonly view: SkyView;
  readonly exposureMag: number;
  readonly near: NearStars<unknown>;
}

/** A pass that overflows is run again with a limit that is brighter by at least this. */
const MIN_RETRY_STEP_MAG = 0.05;

/**
 * The crowd limit is measured so that the stars fit the batch. If they do not, as in a tiny window,
 * the faintest are dropped until they do.
 */
function fillBatch(
  { index, batch }: StarField,
  view: SkyView,
  near: NearStars<unknown>,
  exposureMag: number,
): void {
  const firstSlot = addGlares(batch, near.stars, view);
  let { response } = view;
  let fitted = starPass(index, view, batch, firstSlot);
  while (fitted < 1) {
    const limitMag = magnitudeOf(response.limit * fitted) - MIN_RETRY_STEP_MAG;
    response = responseOf(exposureMag, limitMag);
    fitted = starPass(index, { ...view, response }, batch, firstSlot);
  }
  batch.view = view;
}

/** Fills the field's batch with the sprites that the camera sees, unless it holds them already. */
export function lookAtSky(
  field: StarField,
  last: Sky | null,
  camera: Camera,
  viewport: Viewport,
  { turn, motion }: Pick<SkyConditions, 'turn' | 'motion'>,
  elapsedSec: number,
): Sky {
  const { index, batch } = field;
  const exposureMag = last?.exposureMag ?? 0;
  const limitMag = crowdLimitMag(length(camera.position), viewport);
  const view = skyViewOf(camera, viewport, { turn, motion, exposureMag, limitMag });
  const near = nearStarsAt(index, camera.position, last?.near);
  // Home draws from the same batch, so `last` cannot tell what the batch holds.
  if (!batch.view || !isSameStillView(view, batch.view)) fillBatch(field, view, near, exposureMag);
  return { view, near, exposureMag: adaptExposure(exposureMag, batch.starCount, turn, elapsedSec) };
}
