'worklet';

import { type Box, type Viewport, contains, overlaps } from './viewport';

/** The part of the screen where the sky shows: inside `area`, and off the instruments. */
export interface ClearView {
  readonly viewport: Viewport;
  readonly area: Box;
  readonly obstacles: readonly Box[];
}

export function isInPlainView(box: Box, { area, obstacles }: Omit<ClearView, 'viewport'>): boolean {
  if (!contains(area, box)) return false;
  for (const obstacle of obstacles) if (overlaps(box, obstacle)) return false;
  return true;
}
