'worklet';

import type { Camera } from '@/models/camera';
import { length } from '@/models/vec3';
import type { Viewport } from '@/models/viewport';

import { magnitudeOf, exposureCurveOf } from './brightness';
import { crowdLimitMag } from './crowding';
import { adaptExposure } from './exposure';
import type { Candidates } from './findStars';
import { addGlares } from './glare';
import { glareCandidatesAt } from './glareCandidates';
import { isSameStillView, type SkyConditions, type SkyView, skyViewOf } from './skyView';
import type { SpriteBatch } from './spriteBatch';
import type { Cell } from './starIndex';
import { starPass } from './starPass';
import { viewCandidatesFor } from './viewCandidates';

/** The indexed stars, and the sprites that were last made from them. */
export interface StarField<Rect = unknown> {
  readonly index: Cell<Rect>;
  readonly batch: SpriteBatch<Rect>;
}

/** The sky's state, carried from one frame to the next. */
export interface SkyState {
  readonly view: SkyView;
  readonly exposureMag: number;
  readonly glareCandidates: Candidates;
  readonly viewCandidates: Candidates;
}

/** A pass that overflows is run again with a limit that is brighter by this. */
const RETRY_STEP_MAG = 0.1;

/**
 * The crowd limit is measured so that the stars fit the batch. If they do not, as in a tiny window,
 * the faintest are dropped until they do.
 */
function addStarsThatFit(
  batch: SpriteBatch<unknown>,
  firstSlot: number,
  { stars }: Candidates,
  view: SkyView,
  exposureMag: number,
): void {
  let tried = view;
  while (!starPass(stars, tried, batch, firstSlot)) {
    const limitMag = magnitudeOf(tried.exposureCurve.limit) - RETRY_STEP_MAG;
    tried = { ...view, exposureCurve: exposureCurveOf(exposureMag, limitMag) };
  }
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
  const viewCandidates = viewCandidatesFor(index, view, last?.viewCandidates);
  // Home draws from the same batch, so `last` cannot tell what the batch holds.
  if (!batch.view || !isSameStillView(view, batch.view)) {
    const firstSlot = addGlares(batch, glareCandidates.stars, view);
    addStarsThatFit(batch, firstSlot, viewCandidates, view, exposureMag);
    batch.view = view;
  }
  return {
    view,
    exposureMag: adaptExposure(exposureMag, batch.starCount, turn, elapsedSec),
    glareCandidates,
    viewCandidates,
  };
}
