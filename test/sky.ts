import { MAX_SPRITES } from '@/constants/sky';
import { NOT_TURNING } from '@/models/camera';
import { viewportOf } from '@/models/viewport';
import { updateSky } from '@/modules/sky/sky';
import { createBatch } from '@/modules/sky/spriteBatch';
import { buildSprites } from '@/modules/sky/sprites';
import { buildStarIndex } from '@/modules/sky/starIndex';
import { PHONE } from '@bench/screens';

const sprites = buildSprites((box) => box);

/** The kind and the tint of each rect in the atlas. */
const TRAITS = new Map(
  sprites.flatMap(({ rounds, dots, streaks, rays }, tint) =>
    [
      ...Object.entries(rounds).map(([kind, rect]) => [rect, kind]),
      ...dots.map((rect) => [rect, 'dot']),
      ...[...new Set(streaks)].flat().map(({ rect }) => [rect, 'streak']),
      ...rays.map(({ rect }) => [rect, 'ray']),
    ].map(([rect, kind]) => [rect, { kind, tint }]),
  ),
);

/** Its transforms remember their values, and it counts how often they are set. */
export function fieldOf({ packedStars }, capacity = MAX_SPRITES) {
  const field = { index: buildStarIndex(packedStars, sprites), placed: 0 };
  field.batch = createBatch(capacity, () => ({
    set(cos, sin, x, y) {
      field.placed++;
      Object.assign(this, { cos, sin, x, y });
    },
  }));
  return field;
}

export function starsOf({ index }) {
  const stars = [];
  for (let cell = index; cell; cell = cell.enter) {
    for (let star = cell.stars; star; star = star.next) stars.push(star);
  }
  return stars;
}

/** One frame, which follows on from `last`, or from nothing. */
export function skyAfter(last, field, camera, conditions = {}) {
  const { size = PHONE, turn = NOT_TURNING, motionScale = 1, elapsedSec = 0 } = conditions;
  return updateSky(field, last, camera, viewportOf(size), { turn, motionScale }, elapsedSec);
}

/** Fills the field's batch for this camera, and gives each sprite's place on the screen. */
export function look(field, camera, { exposureMag = 0, ...conditions } = {}) {
  const { view } = skyAfter({ exposureMag }, field, camera, conditions);
  const drawn = field.batch.rects.map((rect, slot) => {
    const { cos, sin, x, y } = field.batch.transforms[slot];
    const [u, v] = [rect.width === rect.height ? rect.width / 2 : 0, rect.height / 2];
    return {
      ...TRAITS.get(rect),
      rect,
      at: { x: x + cos * u - sin * v, y: y + sin * u + cos * v },
      size: Math.hypot(cos, sin) * rect.width,
      angle: Math.atan2(sin, cos),
    };
  });
  return { view, drawn };
}
