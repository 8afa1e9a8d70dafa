import { type MouseEvent, type ReactElement, useRef } from 'react';

import { COLORS, MIN_TOUCH_PT } from '@/constants/theme';
import type { Point } from '@/models/viewport';
import { tapGuard } from '@/modules/taps/tapGuard';

import type { SliderProps } from './Slider';

const STYLE = { height: MIN_TOUCH_PT, margin: 0, accentColor: COLORS.text };
/** A browser has decided whether to scroll by the time that a finger has moved this far. */
const DRAG_PT = 16;

/** A pointer that has landed on the track, and may yet turn out to be scrolling the page. */
interface PendingPress extends Point {
  readonly isRepeatTap: boolean;
  value?: number;
}

const isSidewaysDrag = (from: Point, { pageX, pageY }: MouseEvent): boolean =>
  Math.abs(pageX - from.x) > Math.max(DRAG_PT, Math.abs(pageY - from.y));

const isRepeat = ({ pageX, pageY }: MouseEvent): boolean =>
  tapGuard.isRepeat({ x: pageX, y: pageY });

/** The browser's own slider. The library's web one takes a scroll for a drag, and has no keys. */
export function Slider({ name, value, valueText, range, onChange }: SliderProps): ReactElement {
  const pending = useRef<PendingPress | null>(null);

  const begin = (event: MouseEvent): void => {
    pending.current = { x: event.pageX, y: event.pageY, isRepeatTap: isRepeat(event) };
  };
  const accept = (): void => {
    const press = pending.current;
    pending.current = null;
    if (press?.value !== undefined && !press.isRepeatTap) onChange(press.value);
  };
  const change = (next: number): void => {
    if (pending.current) pending.current.value = next;
    else onChange(next);
  };

  return (
    <input
      type="range"
      role="slider"
      aria-label={name}
      aria-valuenow={value}
      aria-valuetext={valueText}
      {...range}
      value={value}
      onPointerDown={begin}
      onPointerMove={(event) =>
        pending.current && isSidewaysDrag(pending.current, event) && accept()
      }
      onPointerUp={accept}
      // A browser follows a tap with mouse events, which would move the knob after all.
      onMouseDown={(event) => isRepeat(event) && event.preventDefault()}
      onPointerCancel={() => (pending.current = null)}
      onChange={({ target }) => change(target.valueAsNumber)}
      style={STYLE}
    />
  );
}
