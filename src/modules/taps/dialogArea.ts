import { DIALOG_SIZE_PT, SAME_SPOT_PT } from '@/constants/taps';
import type { Box, Point } from '@/models/viewport';

/** The start and length of the longer part of a span, once the spot around `tap` is cut out. */
function longerPart(start: number, length: number, tap: number): [number, number] {
  const before = Math.min(length, tap - SAME_SPOT_PT - start);
  const after = Math.min(length, start + length - tap - SAME_SPOT_PT);
  return before >= after ? [start, before] : [start + length - after, after];
}

const usableArea = ({ width, height }: Box): number =>
  Math.min(width, DIALOG_SIZE_PT.width) * Math.min(height, DIALOG_SIZE_PT.height);

/**
 * The part of `bounds` where a dialog may stand, so that repeating the tap that opened it presses
 * nothing. That is above or below the tap, unless the dialog fits better beside it.
 */
export function dialogArea(bounds: Box, tap: Point | undefined): Box {
  if (!tap) return bounds;
  const [x, width] = longerPart(bounds.x, bounds.width, tap.x);
  const [y, height] = longerPart(bounds.y, bounds.height, tap.y);
  const beside = { ...bounds, x, width };
  const aboveOrBelow = { ...bounds, y, height };
  return usableArea(beside) > usableArea(aboveOrBelow) ? beside : aboveOrBelow;
}
