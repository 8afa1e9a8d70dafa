import type { ReactElement } from 'react';

import { COLORS, MIN_TOUCH_PT } from '@/constants/theme';
import { tapGuard } from '@/hooks/useTaps';

import type { SliderProps } from './sliderProps';

const STYLE = { height: MIN_TOUCH_PT, margin: 0, accentColor: COLORS.text };

/** The browser's own slider. The library's web one takes a scroll for a drag, and has no keys. */
export function Slider({ name, value, valueText, range, onChange }: SliderProps): ReactElement {
  return (
    <input
      type="range"
      role="slider"
      aria-label={name}
      aria-valuenow={value}
      aria-valuetext={valueText}
      {...range}
      value={value}
      onMouseDown={(event) =>
        tapGuard.isRepeat({ x: event.pageX, y: event.pageY }) && event.preventDefault()
      }
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={STYLE}
    />
  );
}
