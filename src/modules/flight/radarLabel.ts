import { CUES } from '@/constants/cues';
import { RAD_PER_DEG } from '@/models/scalar';

import { type RadarReading, wholeParsecs } from './radar';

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
    ...CUES.filter(({ when }) => radar[when]).map(({ words }) => words),
  ].join(', ');
}
