import { POINTER } from '@/constants/instruments';
import { FULL_TURN_RAD } from '@/models/scalar';
import { type Box, inflate, type Point } from '@/models/viewport';

/** The distances at which a ray enters and leaves a box. If `leaves` is the smaller, it misses. */
function crossing(from: Point, toward: Point, box: Box): { enters: number; leaves: number } {
  const across = [box.x, box.x + box.width].map((x) => (x - from.x) / toward.x);
  const down = [box.y, box.y + box.height].map((y) => (y - from.y) / toward.y);
  return {
    enters: Math.max(Math.min(...across), Math.min(...down)),
    leaves: Math.min(Math.max(...across), Math.max(...down)),
  };
}

/** How far from the centre the pointer can stand in each direction, clockwise from the right. */
export function pointerTrackOf(centre: Point, area: Box, obstacles: readonly Box[]): number[] {
  const { rays, halfPt, maxStepPt } = POINTER;
  const free = Array.from({ length: rays }, (_, ray) => {
    const angle = (FULL_TURN_RAD * ray) / rays;
    const toward = { x: Math.cos(angle), y: Math.sin(angle) };
    const hits = obstacles
      .map((box) => crossing(centre, toward, inflate(box, halfPt)))
      .filter(({ enters, leaves }) => enters > 0 && enters < leaves)
      .map(({ enters }) => enters);
    return Math.min(crossing(centre, toward, inflate(area, -halfPt)).leaves, ...hits);
  });

  // The pointer is interpolated between rays, so no ray may reach farther than its neighbours.
  const track = free.map((reach, ray) =>
    Math.min(reach, free.at(ray - 1)!, free[(ray + 1) % rays]!),
  );
  for (const way of [1, rays - 1]) {
    for (let step = 0, ray = 0; step < 2 * rays; step++) {
      const next = (ray + way) % rays;
      track[next] = Math.min(track[next]!, track[ray]! + maxStepPt);
      ray = next;
    }
  }
  return track;
}
