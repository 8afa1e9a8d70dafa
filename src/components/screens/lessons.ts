import type { ViewStyle } from 'react-native';

import { BURST_PARTICLES } from '@/constants/prize';
import { RADAR_FAR_PC, RADAR_NEAR_PC } from '@/constants/radar';
import { COLORS, RADAR_COLORS } from '@/constants/theme';
import { WARP_PERCENT } from '@/models/figures';
import { RAD_PER_DEG } from '@/models/scalar';
import type { Settings } from '@/models/settings';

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

export const lessonsFor = ({ invertPitch }: Settings): readonly Lesson[] => [
  {
    title: 'Right thumb: speed',
    text: 'Drag up to fly faster and down to slow. The speed stays where you leave it.',
    shapes: [...PHONE, disc(20, 0, 8, ink), chevron(20, -18, ink), chevron(20, 18, ink, 180)],
  },
  {
    title: 'Left thumb: steer',
    text:
      (invertPitch
        ? 'Drag sideways to turn, down to climb and up to dive. '
        : 'Drag the way you want to turn. ') +
      'Make a big drag to swing round, and a small one to finish. Let go to fly straight.',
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
      `The dot is the prize: red when far, yellow from ${RADAR_FAR_PC} parsecs (pc), green under ${RADAR_NEAR_PC}, and hollow when behind you. ` +
      'Turn toward it, and ease off as the white ring closes. At ON COURSE, let go.',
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
    text: `Above ${WARP_PERCENT}% speed the stars streak and turns get wide. If SLOW DOWN shows, drag down to the gauge's SLOW mark, or you will only circle.`,
    shapes: around(12, (cos, sin, deg, index) =>
      index % 2
        ? bar(22 * cos, 22 * sin, 14, 1.5, muted, deg)
        : bar(27 * cos, 27 * sin, 26, 2, warp, deg),
    ),
  },
  {
    title: 'Collect the prize',
    text: 'Fly into the gold prize, and the next appears ahead. When it is out of sight, a gold arrow points to it.',
    shapes: [
      bar(0, 0, 15, 15, gold, 45),
      ring(0, 0, 17, gold, 1.5),
      ...around(BURST_PARTICLES, (cos, sin, deg, index) => {
        const radius = index % 2 ? 27 : 36;
        return bar(radius * cos, radius * sin, 6, 2.5, gold, deg);
      }),
    ],
  },
];
