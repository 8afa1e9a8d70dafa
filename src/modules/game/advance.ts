'worklet';

import type { GameEvent } from '@/models/event';
import { controlsFrom } from '@/modules/flight/controls';
import { startFlight, stepFlight } from '@/modules/flight/step';
import type { Thumbs } from '@/modules/flight/thumbs';
import { placeLabels } from '@/modules/instruments/labels';
import { prizeSpotIn } from '@/modules/instruments/prizeSpot';
import { lookAtSky } from '@/modules/sky/sky';

import type { Game, Scene, Setup, World } from './scene';

export function startGame(seed: number): Game {
  return { flight: startFlight(seed), sky: null, labels: [] };
}

/** One frame's update. `elapsedSec` is real time. */
export function advance(
  { namedStars, starField }: World,
  game: Game,
  thumbs: Thumbs,
  setup: Setup,
  elapsedSec: number,
): { scene: Scene; events: readonly GameEvent[] } {
  const { layout, settings, motion } = setup;
  const { viewport, clearView } = layout;
  const controls = controlsFrom(thumbs, settings);
  const surroundings = { namedStars, clearView };
  const { flight, events } = stepFlight(game.flight, controls, elapsedSec, surroundings);
  const conditions = { turn: controls.turn, motion };
  const sky = lookAtSky(starField, game.sky, flight.camera, viewport, conditions, elapsedSec);

  const prize = prizeSpotIn(sky.view, flight.prize.position);
  const { area, obstacles } = clearView;
  const space = { area, obstacles: prize ? [...obstacles, prize.box] : obstacles };
  const labels = settings.labelsOn
    ? placeLabels(namedStars, sky.view, space, game.labels, elapsedSec)
    : [];
  return { scene: { flight, sky, labels, prize, thumbs, setup }, events };
}
