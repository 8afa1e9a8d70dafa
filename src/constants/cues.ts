/** The words of the flight's instruments. */

export const RADAR_CUES = {
  behind: 'behind',
  onCourse: 'on course',
  slowToTurn: 'slow to turn',
} as const;

export const WARP_BADGE = 'WARP';
