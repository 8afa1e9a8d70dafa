import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { MAX_STEP_SEC, WHEEL_THROTTLE_PT_PER_PX } from '@/constants/flight';
import type { Point, Size } from '@/models/viewport';
import { type KeyAction, type Keys, pressKey, releaseKey, stepKeys } from '@/modules/flight/keys';
import { dragThrottle, type TouchState } from '@/modules/flight/touchState';

import type { Pause } from './usePause';

const KEY_ACTIONS: Readonly<Record<string, KeyAction>> = {
  arrowleft: 'left',
  arrowright: 'right',
  arrowup: 'up',
  arrowdown: 'down',
  w: 'faster',
  s: 'slower',
};

export const hasMouse = (): boolean => matchMedia('(pointer: fine)').matches;

/** Turns keys and the wheel into drags, until the returned function is called. */
function listenToControls(touchState: SharedValue<TouchState>, stickOrigin: Point): () => void {
  let keys: Keys = [];
  let lastFrameMs: number | undefined;

  const onKeyDown = (event: KeyboardEvent): void => {
    const action = KEY_ACTIONS[event.key.toLowerCase()];
    // Shortcuts are the browser's, and macOS reports no key's release while Command is down.
    if (event.ctrlKey || event.altKey || event.metaKey) keys = [];
    else if (action) {
      event.preventDefault();
      keys = pressKey(keys, action);
    }
  };
  const onKeyUp = (event: KeyboardEvent): void => {
    const action = KEY_ACTIONS[event.key.toLowerCase()];
    if (action) keys = releaseKey(keys, action);
  };
  const onWheel = ({ deltaY, ctrlKey: isZoom }: WheelEvent): void => {
    if (!isZoom) touchState.set(dragThrottle(touchState.get(), -deltaY * WHEEL_THROTTLE_PT_PER_PX));
  };
  const onFrame = (nowMs: number): void => {
    const step = stepKeys(keys, Math.min((nowMs - (lastFrameMs ?? nowMs)) / 1000, MAX_STEP_SEC));
    const keyStick = step.offset && { origin: stickOrigin, offset: step.offset };
    touchState.set({ ...dragThrottle(touchState.get(), step.throttleUpPt), keyStick });
    keys = step.keys;
    lastFrameMs = nowMs;
    frame = requestAnimationFrame(onFrame);
  };

  let frame = requestAnimationFrame(onFrame);
  const listeners = new AbortController();
  const { signal } = listeners;
  window.addEventListener('keydown', onKeyDown, { signal });
  window.addEventListener('keyup', onKeyUp, { signal });
  window.addEventListener('wheel', onWheel, { signal });
  window.addEventListener('blur', () => (keys = []), { signal });
  return () => {
    listeners.abort();
    cancelAnimationFrame(frame);
    touchState.set({ ...touchState.get(), keyStick: null });
  };
}

/** The arrows steer, W, S and the wheel set the throttle, and Escape pauses and resumes. */
export function useDesktopControls(
  touchState: SharedValue<TouchState>,
  { isPaused, pause, resume }: Pause,
  { width, height }: Size,
): void {
  useEffect(() => {
    if (!isPaused) return listenToControls(touchState, { x: width / 4, y: height / 2 });
  }, [touchState, isPaused, width, height]);

  const togglePause = isPaused ? resume : pause;
  useEffect(() => {
    const onKeyDown = ({ key, repeat }: KeyboardEvent): void => {
      if (key === 'Escape' && !repeat) togglePause();
    };
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, [togglePause]);
}
