'worklet';

import type { Camera } from '@/models/camera';
import { length } from '@/models/vec3';
import type { Viewport } from '@/models/viewport';

import { magnitudeOf, exposureCurveOf } from './brightness';
import { crowdLimitMag } from './crowding';
import { adaptExposure } from './exposure';
import { addGlares } from './glare';
import { type GlareCandidates, glareCandidatesAt } from './glareCandidates';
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
export interface SkyState {
  readonly view: SkyView;
  readonly exposureMag: number;
  readonly glareCandidates: GlareCandidates<unknown>;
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
  glareCandidates: GlareCandidates<unknown>,
  exposureMag: number,
): void {
  const firstSlot = addGlares(batch, glareCandidates.stars, view);
  let { exposureCurve } = view;
  let fitted = starPass(index, view, batch, firstSlot);
  while (fitted < 1) {
    const limitMag = magnitudeOf(exposureCurve.limit * fitted) - MIN_RETRY_STEP_MAG;
    exposureCurve = exposureCurveOf(exposureMag, limitMag);
    fitted = starPass(index, { ...view, exposureCurve }, batch, firstSlot);
  }
  batch.view = view;
}

/** Fills the field's batch with the sprites that the camera sees, unless it holds them already. */
export function updateSky(
  field: StarField,
  last: SkyState | null,
  camera: Camera,
  viewport: Viewport,
  { turn, motionScale }: Pick<SkyConditions, 'turn' | 'motionScale'>,
  elapsedSec: number,
): SkyState {
  const { index, batch } = field;
  const exposureMag = last?.exposureMag ?? 0;
  const limitMag = crowdLimitMag(length(camera.position), viewport);
  const view = skyViewOf(camera, viewport, { turn, motionScale, exposureMag, limitMag });
  const glareCandidates = glareCandidatesAt(index, camera.position, last?.glareCandidates);
  // Home draws from the same batch, so `last` cannot tell what the batch holds.
  if (!batch.view || !isSameStillView(view, batch.view))
    fillBatch(field, view, glareCandidates, exposureMag);
  return {
    view,
    glareCandidates,
    exposureMag: adaptExposure(exposureMag, batch.starCount, turn, elapsedSec),
  };
}
