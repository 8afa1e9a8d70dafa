'worklet';

import type { GameEvent } from '@/models/event';
import { controlsFrom, type Thumbs } from '@/modules/flight/controls';
import { startFlight, stepFlight } from '@/modules/flight/step';
import { NO_INSTRUMENTS, updateInstruments } from '@/modules/instruments/instruments';
import type { Itinerary } from '@/modules/route/route';
import { updateSky } from '@/modules/sky/sky';

import type { Game, Scene, Setup, World } from './scene';

export function startGame(seed: number, itinerary: Itinerary): Game {
  return { flight: startFlight(seed, itinerary), sky: null, instruments: NO_INSTRUMENTS };
}

/** One frame's update. `elapsedSec` is real time. */
export function advance(
  { namedStars, starField }: World,
  game: Game,
  thumbs: Thumbs,
  setup: Setup,
  elapsedSec: number,
): { scene: Scene; events: readonly GameEvent[] } {
  const { layout, settings, motionScale } = setup;
  const { viewport, clearView } = layout;
  const controls = controlsFrom(thumbs, settings);
  const surroundings = { namedStars, clearView };
  const { flight, events } = stepFlight(game.flight, controls, elapsedSec, surroundings);

  const conditions = { turn: controls.turn, motionScale };
  const sky = updateSky(starField, game.sky, flight.camera, viewport, conditions, elapsedSec);
  const instruments = updateInstruments(game.instruments, {
    before: game.flight,
    flight,
    turn: controls.turn,
    elapsedSec,
    namedStars,
    viewpoint: sky.view,
    layout,
    labelsOn: settings.labelsOn,
    motionScale,
  });
  return { scene: { flight, sky, instruments, thumbs, setup }, events };
}
