import type { ViewStyle } from 'react-native';

import { BURST_PARTICLES } from '@/constants/prize';
import { RADAR_FAR_PC, RADAR_NEAR_PC } from '@/constants/radar';
import { COLORS, RADAR_COLORS } from '@/constants/theme';
import { RAD_PER_DEG } from '@/models/scalar';
import type { Settings } from '@/models/settings';
import { WARP_PERCENT } from '@/models/speedPercent';

import { bar, chevron, disc, ring } from '../ui/Drawing';

export interface Lesson {
  readonly title: string;
  readonly text: string;
  readonly shapes: readonly ViewStyle[];
}

const { text: textColor, muted, hairline, gold, warp } = COLORS;
const SCREEN_HALVES = [
  { ...bar(0, 0, 80, 72, 'transparent'), borderWidth: 1, borderColor: muted, borderRadius: 8 },
  bar(0, 0, 1, 70, hairline),
];

function aroundCircle(
  count: number,
  shape: (cos: number, sin: number, deg: number, index: number) => ViewStyle,
): ViewStyle[] {
  return Array.from({ length: count }, (_, index) => {
    const deg = (360 * index) / count;
    return shape(Math.cos(deg * RAD_PER_DEG), Math.sin(deg * RAD_PER_DEG), deg, index);
  });
}

export const lessonsFor = ({ invertPitch }: Settings, hasMouse: boolean): readonly Lesson[] => [
  {
    title: 'Collect gold prizes',
    text: 'The radar’s dot is the prize.' + (hasMouse ? ' Escape pauses.' : ''),
    shapes: [
      bar(0, 0, 15, 15, gold, 45),
      ring(0, 0, 17, gold, 1.5),
      ...aroundCircle(BURST_PARTICLES, (cos, sin, deg, index) => {
        const radius = index % 2 ? 27 : 36;
        return bar(radius * cos, radius * sin, 6, 2.5, gold, deg);
      }),
    ],
  },
  {
    title: hasMouse ? 'Arrow keys: steer' : 'Left thumb: steer',
    text:
      (hasMouse ? 'Or drag the left half. ' : '') +
      (hasMouse || invertPitch ? 'Turn' : 'Drag') +
      ' toward the dot. Ease off as the ring closes, then let go.' +
      (invertPitch ? ' Down climbs, up dives.' : ''),
    shapes: [
      ...SCREEN_HALVES,
      ring(-23, 8, 13, muted),
      bar(-19, 0, 18, 1, muted, -60),
      disc(-14, -9, 8, textColor),
    ],
  },
  {
    title: hasMouse ? 'W and S: speed' : 'Right thumb: speed',
    text: hasMouse
      ? 'Or the wheel, or right half. The speed stays.'
      : 'Drag up a little to fly. The speed stays when you lift.',
    shapes: [
      ...SCREEN_HALVES,
      disc(20, 0, 8, textColor),
      chevron(20, -18, textColor),
      chevron(20, 18, textColor, 180),
    ],
  },
  {
    title: 'Radar',
    text: `Red when far, yellow under ${RADAR_FAR_PC} parsecs, green under ${RADAR_NEAR_PC}. A parsec (pc) is 3.3 light-years.`,
    shapes: [
      ring(0, 0, 40, muted),
      bar(22, -22, 8, 8, RADAR_COLORS.far),
      bar(-24, 12, 8, 8, RADAR_COLORS.closer, 45),
      disc(0, 0, 5, RADAR_COLORS.near),
      ring(0, 0, 11, textColor, 3),
    ],
  },
  {
    title: 'Warp',
    text: `Above ${WARP_PERCENT}% speed, turns widen. Missed? Slow down and turn.`,
    shapes: aroundCircle(12, (cos, sin, deg, index) =>
      index % 2
        ? bar(22 * cos, 22 * sin, 14, 1.5, muted, deg)
        : bar(27 * cos, 27 * sin, 26, 2, warp, deg),
    ),
  },
];
