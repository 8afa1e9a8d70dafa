const RADAR_LABEL =
  /^Prize (\d+) parsecs, (\d+) degrees (left|right), (\d+) degrees (up|down)(.*)$/;

/** The prize's distance, its direction in degrees, and the cues' words. */
export function parseRadarLabel(label) {
  const [, distance, yaw, side, pitch, level, cues] = RADAR_LABEL.exec(label);
  return {
    distance: Number(distance),
    right: side === 'right' ? Number(yaw) : 0 - yaw,
    up: level === 'up' ? Number(pitch) : 0 - pitch,
    cues,
  };
}

/** The drag, right and down, of a pilot who follows the radar. It is null on course: let go. */
export function dragFor({ right, up, cues }) {
  const offset = (degrees) => Math.max(-90, Math.min(90, 5 * degrees));
  return cues.includes('on course') ? null : [offset(right), offset(-up)];
}
