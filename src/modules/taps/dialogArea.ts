import { DIALOG_SIZE_PT, SAME_SPOT_PT } from '@/constants/taps';
import type { Box, Point } from '@/models/viewport';

interface Dialog {
  /** With nothing scrolled out of sight. */
  readonly height: number;
  /** The part at its bottom that holds its buttons. */
  readonly buttonsHeight: number;
}

function areButtonsClear(area: Box, { height, buttonsHeight }: Dialog, tap: Point): boolean {
  const bottom = area.y + (area.height + Math.min(height, area.height)) / 2;
  return tap.y >= bottom + SAME_SPOT_PT || tap.y <= bottom - buttonsHeight - SAME_SPOT_PT;
}

/** The start and length of the longer part of a span, once the spot around `tap` is cut out. */
function longerPart(start: number, length: number, tap: number): [number, number] {
  const before = Math.min(length, tap - SAME_SPOT_PT - start);
  const after = Math.min(length, start + length - tap - SAME_SPOT_PT);
  return before >= after ? [start, before] : [start + length - after, after];
}

const usableArea = ({ width, height }: Box): number =>
  Math.min(width, DIALOG_SIZE_PT.width) * Math.min(height, DIALOG_SIZE_PT.height);

/** Above or below the tap, unless a dialog fits better beside it. */
function areaClearOf(bounds: Box, tap: Point): Box {
  const [x, width] = longerPart(bounds.x, bounds.width, tap.x);
  const [y, height] = longerPart(bounds.y, bounds.height, tap.y);
  const beside = { ...bounds, x, width };
  const aboveOrBelow = { ...bounds, y, height };
  return usableArea(beside) > usableArea(aboveOrBelow) ? beside : aboveOrBelow;
}

/**
 * The part of `bounds` to centre a dialog in, so that repeating `tap` presses none of its buttons.
 * Its text may lie under the tap, so it is squeezed only if neither the middle nor the bottom will do.
 */
export function dialogArea(bounds: Box, dialog: Dialog, tap: Point | undefined): Box {
  if (!tap || areButtonsClear(bounds, dialog, tap)) return bounds;
  const height = Math.min(dialog.height, bounds.height);
  const atBottom = { ...bounds, y: bounds.y + bounds.height - height, height };
  return areButtonsClear(atBottom, dialog, tap) ? atBottom : areaClearOf(bounds, tap);
}
