import { advance } from '@/modules/game/advance';
import { buildRenderer } from '@/modules/render/renderer';
import { realCatalog } from '@bench/catalog';
import { firstGame } from '@bench/flights';
import { thumbsAt } from '@bench/thumbs';

import { graphics, setupWith } from './drawing';

export const renderer = buildRenderer(realCatalog, graphics);
export const namedStar = (wanted) => realCatalog.namedStars.find(({ name }) => name === wanted);

/** A game at this point of a flight, whose prize has long since arrived. */
export const gameWith = (flight) => ({
  ...firstGame(1),
  flight: { ...flight, prize: { ...flight.prize, spawnedAt: -9000 } },
});

/** Every frame of holding the thumbs still for a while, under the real sky. */
export function play(start, seconds, thumbs = thumbsAt(0), setup = setupWith(), hertz = 60) {
  let game = start;
  return Array.from({ length: Math.round(seconds * hertz) }, () => {
    const frame = advance(renderer.world, game, thumbs, setup, 1 / hertz);
    game = frame.scene;
    return frame;
  });
}
