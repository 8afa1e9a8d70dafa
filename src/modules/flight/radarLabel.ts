import { RADAR_CUES } from '@/constants/cues';
import { RAD_PER_DEG } from '@/models/scalar';

import type { RadarReading } from './radar';

function bearing(angleRad: number, negative: string, positive: string): string {
  const degrees = Math.round(Math.abs(angleRad) / RAD_PER_DEG);
  return `${degrees} degrees ${angleRad < 0 ? negative : positive}`;
}

/** The radar in words, for screen readers. */
export function radarLabel(radar: RadarReading): string {
  return [
    `Prize ${Math.round(radar.distancePc)} parsecs`,
    bearing(radar.yawRad, 'left', 'right'),
    bearing(radar.pitchRad, 'down', 'up'),
    radar.isBehind && RADAR_CUES.behind,
    radar.isOnCourse && RADAR_CUES.onCourse,
    radar.isSlowToTurn && RADAR_CUES.slowToTurn,
  ]
    .filter(Boolean)
    .join(', ');
}
