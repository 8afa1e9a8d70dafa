import { RAD_PER_DEG } from '@/models/scalar';

import { type RadarReading, wholeParsecs } from './radar';

const CUE_WORDS = [
  ['isBehind', 'behind'],
  ['isOnCourse', 'on course'],
  ['isTooSlow', 'speed up'],
  ['hasMissed', 'slow down and turn'],
] as const;

function bearing(angleRad: number, negative: string, positive: string): string {
  const degrees = Math.round(Math.abs(angleRad) / RAD_PER_DEG);
  return `${degrees} degrees ${angleRad < 0 ? negative : positive}`;
}

/** The radar in words, for screen readers. */
export function radarLabel(radar: RadarReading): string {
  return [
    `Prize ${wholeParsecs(radar)} parsecs`,
    bearing(radar.yawRad, 'left', 'right'),
    bearing(radar.pitchRad, 'down', 'up'),
    ...CUE_WORDS.filter(([field]) => radar[field]).map(([, words]) => words),
  ].join(', ');
}
