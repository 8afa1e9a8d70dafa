import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { READOUT_INTERVAL_SEC } from '@/constants/flight';
import type { GameEvent } from '@/models/event';
import { thumbsOf, type TouchState } from '@/modules/flight/touchState';
import { advance } from '@/modules/game/advance';
import { type Readout, readoutOf } from '@/modules/game/readout';
import type { Game, Setup } from '@/modules/game/scene';
import { drawScene } from '@/modules/render/frame';

import { useGuardedWorklet } from './useGuardedWorklet';
import type { Pause } from './usePause';
import { usePicture } from './usePicture';
import { useRenderer } from './useRenderer';

interface FlightLoop {
  readonly start: Game;
  readonly setup: Setup;
  readonly touchState: SharedValue<TouchState>;
  /** Each frame sets it to the time flown. */
  readonly flightSec: SharedValue<number>;
  readonly pauseControl: Pause;
  /** Called ten times a second, at once for an event, and on pausing. It must be stable. */
  readonly onReport: (readout: Readout, events: readonly GameEvent[]) => void;
}

/** Runs every frame of a flight on the UI thread, and none while it is paused. */
export function useFlightLoop({
  start,
  setup,
  touchState,
  flightSec,
  pauseControl: { isPaused, isPausedOnUI },
  onReport,
}: FlightLoop): SharedValue<SkPicture> {
  const { renderer } = useRenderer();
  const { picture, show } = usePicture();
  const game = useSharedValue(start);
  const latestSetup = useSharedValue(setup);
  const reportedAtSec = useSharedValue(0);

  const runFrame = useCallback(
    (elapsedSec: number, mustReport: boolean) => {
      'worklet';
      const { scene, events } = advance(
        renderer.get()!.world,
        game.get(),
        thumbsOf(touchState.get()),
        latestSetup.get(),
        elapsedSec,
      );
      game.set(scene);

      const nowSec = scene.flight.stats.elapsedSec;
      flightSec.set(nowSec);
      const isDue = nowSec - reportedAtSec.get() >= READOUT_INTERVAL_SEC;
      if (isDue || mustReport || events.length > 0) {
        reportedAtSec.set(nowSec);
        scheduleOnRN(onReport, readoutOf(scene), events);
      }
      // Drawn last, so that a prize is reported even if its frame fails to draw.
      show(drawScene(renderer.get()!, scene));
    },
    [renderer, game, touchState, flightSec, latestSetup, reportedAtSec, show, onReport],
  );
  const guardedFrame = useGuardedWorklet(runFrame);

  const onFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      // A frame queued before the app left can run on its return. The time away must not count.
      if (!isPausedOnUI.get()) guardedFrame((timeSincePreviousFrame ?? 0) / 1000, false);
    },
    [guardedFrame, isPausedOnUI],
  );
  const frames = useFrameCallback(onFrame, false);

  useEffect(() => {
    latestSetup.set(setup);
    frames.setActive(!isPaused);
    // One still frame sends the last readout, and redraws if the screen rotates while paused.
    if (isPaused) scheduleOnUI(guardedFrame, 0, true);
  }, [setup, isPaused, latestSetup, frames, guardedFrame]);

  return picture;
}
