import { type MouseEvent, type ReactElement, useRef } from 'react';

import { COLORS, MIN_TOUCH_PT } from '@/constants/theme';
import { tapGuard } from '@/hooks/useTaps';

import type { SliderProps } from './sliderProps';

const STYLE = { height: MIN_TOUCH_PT, margin: 0, accentColor: COLORS.text };
/** A pointer that has moved this far sideways is dragging the knob. */
const DRAG_PT = 8;

/** A pointer that has landed on the track, and may yet turn out to be scrolling the page. */
interface Landing {
  readonly x: number;
  readonly isSlip: boolean;
  value?: number;
}

const isRepeat = ({ pageX, pageY }: MouseEvent): boolean =>
  tapGuard.isRepeat({ x: pageX, y: pageY });

/** The browser's own slider. The library's web one takes a scroll for a drag, and has no keys. */
export function Slider({ name, value, valueText, range, onChange }: SliderProps): ReactElement {
  const landing = useRef<Landing | null>(null);

  const land = (event: MouseEvent): void => {
    landing.current = { x: event.pageX, isSlip: isRepeat(event) };
  };
  const accept = (): void => {
    const landed = landing.current;
    landing.current = null;
    if (landed?.value !== undefined && !landed.isSlip) onChange(landed.value);
  };
  const change = (next: number): void => {
    if (landing.current) landing.current.value = next;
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
      onPointerDown={land}
      onPointerMove={({ pageX }) =>
        Math.abs(pageX - (landing.current?.x ?? pageX)) > DRAG_PT && accept()
      }
      onPointerUp={accept}
      // A browser follows a tap with mouse events, which would move the knob after all.
      onMouseDown={(event) => isRepeat(event) && event.preventDefault()}
      onPointerCancel={() => (landing.current = null)}
      onChange={({ target }) => change(target.valueAsNumber)}
      style={STYLE}
    />
  );
}
