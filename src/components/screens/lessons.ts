import type { ViewStyle } from 'react-native';

import { WARP_SPEED_PC_PER_SEC } from '@/constants/flight';
import { BURST_PARTICLES } from '@/constants/prize';
import { RADAR_FAR_PC, RADAR_NEAR_PC } from '@/constants/radar';
import { COLORS, RADAR_COLORS } from '@/constants/theme';
import { speedPercent } from '@/models/figures';
import { RAD_PER_DEG } from '@/models/scalar';

import { bar, chevron, disc, ring } from '../ui/Drawing';

export interface Lesson {
  readonly title: string;
  readonly text: string;
  readonly shapes: readonly ViewStyle[];
}

const { text: ink, muted, hairline, gold, warp } = COLORS;
const PHONE = [
  { ...bar(0, 0, 80, 72, 'transparent'), borderWidth: 1, borderColor: muted, borderRadius: 8 },
  bar(0, 0, 1, 70, hairline),
];

function around(
  count: number,
  shape: (cos: number, sin: number, deg: number, index: number) => ViewStyle,
): ViewStyle[] {
  return Array.from({ length: count }, (_, index) => {
    const deg = (360 * index) / count;
    return shape(Math.cos(deg * RAD_PER_DEG), Math.sin(deg * RAD_PER_DEG), deg, index);
  });
}

export const LESSONS: readonly Lesson[] = [
  {
    title: 'Right thumb: speed',
    text: 'Drag up to fly faster and down to slow. The speed stays where you leave it.',
    shapes: [...PHONE, disc(20, 0, 8, ink), chevron(20, -18, ink), chevron(20, 18, ink, 180)],
  },
  {
    title: 'Left thumb: steer',
    text: 'Touch anywhere on the left and drag the way you want to turn. Let go to fly straight.',
    shapes: [
      ...PHONE,
      ring(-23, 8, 13, muted),
      bar(-19, 0, 18, 1, muted, -60),
      disc(-14, -9, 8, ink),
    ],
  },
  {
    title: 'Follow the radar',
    text:
      'Steer toward the dot until it is centred and ON COURSE shows, then let go. ' +
      `It is red when far, yellow from ${RADAR_FAR_PC} parsecs (pc) and green under ${RADAR_NEAR_PC}. ` +
      'A hollow dot is behind you.',
    shapes: [
      ring(0, 0, 40, muted),
      bar(22, -22, 8, 8, RADAR_COLORS.far),
      bar(-24, 12, 8, 8, RADAR_COLORS.closer, 45),
      disc(0, 0, 5, RADAR_COLORS.near),
      ring(0, 0, 11, ink, 3),
    ],
  },
  {
    title: 'Warp',
    text: `Above ${speedPercent(WARP_SPEED_PC_PER_SEC)}% speed the stars streak and turns get wide. If SLOW TO TURN shows, ease off.`,
    shapes: around(12, (cos, sin, deg, index) =>
      index % 2
        ? bar(22 * cos, 22 * sin, 14, 1.5, muted, deg)
        : bar(27 * cos, 27 * sin, 26, 2, warp, deg),
    ),
  },
  {
    title: 'Collect the prize',
    text: 'Fly into the gold prize. The next one appears ahead at once.',
    shapes: [
      bar(0, 0, 15, 15, gold, 45),
      ring(0, 0, 17, gold, 1.5),
      ...around(BURST_PARTICLES, (cos, sin, _, index) => {
        const radius = index % 2 ? 28 : 37;
        return disc(radius * cos, radius * sin, 2, gold);
      }),
    ],
  },
];
