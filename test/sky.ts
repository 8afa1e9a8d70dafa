import { NOT_TURNING } from '@/models/camera';
import { viewportOf } from '@/models/viewport';
import { skyViewOf } from '@/modules/sky/skyView';
import { createBatch } from '@/modules/sky/spriteBatch';
import { buildSprites } from '@/modules/sky/sprites';
import { buildStarIndex } from '@/modules/sky/starIndex';
import { starPass } from '@/modules/sky/starPass';
import { PHONE } from '@bench/screens';

export const viewOf = (camera, { size = PHONE, ...conditions } = {}) =>
  skyViewOf(camera, viewportOf(size), {
    turn: NOT_TURNING,
    exposureMag: 0,
    motion: 1,
    ...conditions,
  });

const sprites = buildSprites((box) => box);
const kindOf = ({ width, height }) =>
  width !== height ? 'streak' : { 16: 'dot', 48: 'core', 96: 'glare' }[width];

/** Returns what runs the star pass over a catalog, and says where on screen each sprite lands. */
export function spritesIn({ packedStars }) {
  const index = buildStarIndex(packedStars, sprites);
  const batch = createBatch(() => ({
    set(cos, sin, x, y) {
      Object.assign(this, { cos, sin, x, y });
    },
  }));
  return (view) => {
    starPass(index, view, batch);
    return batch.rects.map((rect, slot) => {
      const { cos, sin, x, y } = batch.transforms[slot];
      const place = (u, v) => ({ x: x + cos * u - sin * v, y: y + sin * u + cos * v });
      const kind = kindOf(rect);
      return {
        kind,
        rect,
        at: place(kind === 'streak' ? 0 : rect.width / 2, rect.height / 2),
        size: Math.hypot(cos, sin) * rect.width,
        angle: Math.atan2(sin, cos),
      };
    });
  };
}
