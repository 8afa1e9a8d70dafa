import { createContext, useMemo, useRef } from 'react';

/** Tells the controls in a scroll view when it last moved, so that they ignore a tap that stops it. */
export const ScrollTimeContext = createContext<(() => number) | undefined>(undefined);

/** Call `noteScroll` at every frame of a scroll, and give `scrolledAtMs` to the context. */
export function useScrollTime(): { noteScroll: (y: number) => void; scrolledAtMs: () => number } {
  const moves = useRef({ y: 0, lastMs: -Infinity, previousMs: -Infinity });
  return useMemo(
    () => ({
      noteScroll: (y) => {
        if (y === moves.current.y) return;
        moves.current = { y, lastMs: performance.now(), previousMs: moves.current.lastMs };
      },
      // One move alone is a jump, such as to a focused control, and leaves nothing to stop.
      scrolledAtMs: () => moves.current.previousMs,
    }),
    [],
  );
}
