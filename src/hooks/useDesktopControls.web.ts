import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { MAX_STEP_SEC, WHEEL_PX_PER_UNIT, WHEEL_THROTTLE_PT_PER_PX } from '@/constants/flight';
import type { Point, Size } from '@/models/viewport';
import { type KeyAction, type Keys, pressKey, releaseKey, stepKeys } from '@/modules/flight/keys';
import { dragThrottle, type TouchState } from '@/modules/flight/touchState';

import type { Pause } from './usePause';

/** By a key's name or by its place, so that W and S work on any layout. */
const KEY_ACTIONS: Readonly<Record<string, KeyAction>> = {
  arrowleft: 'left',
  arrowright: 'right',
  arrowup: 'up',
  arrowdown: 'down',
  w: 'faster',
  s: 'slower',
  KeyW: 'faster',
  KeyS: 'slower',
};

export const hasMouse = (): boolean => matchMedia('(pointer: fine)').matches;

/** Listens while its screen is in front. Holding the key counts once. */
export function useEscapeKey(onEscape: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const onKeyDown = ({ key, repeat }: KeyboardEvent): void => {
        if (key === 'Escape' && !repeat) onEscape();
      };
      window.addEventListener('keydown', onKeyDown);
      return () => window.removeEventListener('keydown', onKeyDown);
    }, [onEscape]),
  );
}

/** Turns keys and the wheel into drags, until the returned function is called. */
function listenToControls(
  touchState: SharedValue<TouchState>,
  stickOrigin: Point,
  onBlur: () => void,
): () => void {
  let keys: Keys = [];
  let lastFrameMs: number | undefined;

  const onKeyDown = (event: KeyboardEvent): void => {
    const action = KEY_ACTIONS[event.key.toLowerCase()] ?? KEY_ACTIONS[event.code];
    // Shortcuts are the browser's, and macOS reports no key's release while Command is down.
    if (event.ctrlKey || event.altKey || event.metaKey) keys = [];
    else if (action) {
      event.preventDefault();
      keys = pressKey(keys, event.code, action);
    }
  };
  const onWheel = ({ deltaY, deltaMode, ctrlKey: isZoom }: WheelEvent): void => {
    const upPt = -deltaY * (WHEEL_PX_PER_UNIT[deltaMode] ?? 1) * WHEEL_THROTTLE_PT_PER_PX;
    if (!isZoom) touchState.set(dragThrottle(touchState.get(), upPt));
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
  window.addEventListener('keyup', ({ code }) => (keys = releaseKey(keys, code)), { signal });
  window.addEventListener('wheel', onWheel, { signal });
  window.addEventListener('blur', onBlur, { signal });
  return () => {
    listeners.abort();
    cancelAnimationFrame(frame);
    touchState.set({ ...touchState.get(), keyStick: null });
  };
}

/**
 * The arrows steer, and W, S and the wheel set the throttle. Escape pauses and resumes, and going to
 * another window pauses.
 */
export function useDesktopControls(
  touchState: SharedValue<TouchState>,
  { isPaused, pause, resume }: Pause,
  { width, height }: Size,
): void {
  useEffect(() => {
    if (!isPaused) return listenToControls(touchState, { x: width / 4, y: height / 2 }, pause);
  }, [touchState, isPaused, pause, width, height]);

  useEscapeKey(isPaused ? resume : pause);
}
