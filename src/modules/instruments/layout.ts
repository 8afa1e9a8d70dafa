import {
  CAPTION_SIZES,
  CLEAR_MIDDLE,
  CUE_Y_FRACTION,
  CUE_PILL,
  GAP_PT,
  HINT,
  PAUSE_BUTTON_PT,
  PILL,
  POINTER,
  THUMBS_TOP,
} from '@/constants/instruments';
import { SPACE } from '@/constants/theme';
import type { ClearView } from '@/models/clearView';
import {
  type Box,
  boxAround,
  inflate,
  type Insets,
  overlaps,
  safeAreaOf,
  type Size,
  squareAround,
  type Viewport,
  viewportOf,
} from '@/models/viewport';

import { destinationCorner, type FixedParts, placeFixedParts } from './fixedParts';
import { freePlaceNear } from './freePlace';
import { pointerTrackOf } from './pointerTrack';

export interface LayoutInput {
  readonly size: Size;
  readonly insets: Insets;
  /** The HUD's panel, at the top left. It grows with the system's text size. */
  readonly hud: Size;
  readonly hints: { readonly steer: boolean; readonly throttle: boolean };
}

/** Where each part of the flight screen goes. One that is null is not shown. */
export interface Layout extends FixedParts {
  readonly viewport: Viewport;
  /** The square around the aim point, where no part goes. */
  readonly middle: Box;
  readonly distancePill: Box;
  readonly cuePill: Box;
  readonly destination: Box | null;
  readonly caption: Box | null;
  readonly steerHint: Box | null;
  readonly throttleHint: Box | null;
  /** The panels that always hide the sky, besides the radar's disc. */
  readonly panels: readonly Box[];
  readonly clearView: ClearView;
  /** The pointer's distance from the centre, for each direction. */
  readonly pointerTrack: readonly number[];
}

export function layOut(input: LayoutInput): Layout {
  const viewport = viewportOf(input.size);
  const { width, height, centre } = viewport;
  const safeArea = safeAreaOf(input.size, input.insets);
  const area = inflate(safeArea, -SPACE.s);
  const aboveThumbs = { ...area, height: THUMBS_TOP * height - area.y };
  const middle = squareAround(centre, (CLEAR_MIDDLE * Math.min(width, height)) / 2);
  const fixed = placeFixedParts(area, viewport, middle, input.hud);
  const { hud, pause, gauge, radar } = fixed;

  // The other parts, in order of importance, each take the free place nearest to where they belong.
  const taken = [inflate(middle, -GAP_PT), hud, pause, gauge, radar];
  const place = (wanted: Box, bounds: Box): Box | null => {
    const box = freePlaceNear(wanted, bounds, taken);
    if (box) taken.push(box);
    return box;
  };
  const placePill = (x: number, y: number, size: Size): Box => {
    const wanted = boxAround({ x, y }, size);
    return place(wanted, aboveThumbs) ?? place(wanted, area) ?? wanted;
  };
  const besideHud = hud.x + hud.width + GAP_PT + PILL.width / 2;
  const distanceY = area.y + PAUSE_BUTTON_PT / 2;
  const distancePill = placePill(Math.max(centre.x, besideHud), distanceY, PILL);
  const isWide = width > height;
  const corner = destinationCorner(fixed, distancePill, isWide);
  // Upright, the caption stands above the cue, which leaves it room if it can.
  const captionY =
    GAP_PT + Math.max(...[hud, distancePill, corner].map((box) => box.y + box.height));
  const belowCaption = captionY + CAPTION_SIZES[0].height + GAP_PT;
  const cueY = Math.max(CUE_Y_FRACTION * height, isWide ? 0 : belowCaption + CUE_PILL.height / 2);
  const aboveMiddle = middle.y - CUE_PILL.height / 2;
  const cuePill = placePill(centre.x, Math.min(cueY, aboveMiddle), CUE_PILL);
  const caption = CAPTION_SIZES.reduce<Box | null>((found, size) => {
    const x = isWide ? area.x : centre.x - size.width / 2;
    return found ?? place({ x, y: captionY, ...size }, aboveThumbs);
  }, null);
  const destination = place(corner, area);

  // Both hints keep their places, so that one does not move when the other goes.
  const [steerPlace, throttlePlace] = [0, centre.x].map((x) => {
    const half = { x: Math.max(x, area.x), y: centre.y, height: area.y + area.height - centre.y };
    const bounds = { ...half, width: Math.min(x + centre.x, area.x + area.width) - half.x };
    return place(boxAround({ x: x + width / 4, y: 0.72 * height }, HINT), bounds);
  });
  const steerHint = input.hints.steer ? steerPlace! : null;
  const throttleHint = input.hints.throttle ? throttlePlace! : null;

  const panels = [hud, pause, distancePill, steerHint, throttleHint].filter((box) => !!box);
  const obstacles = [...panels, gauge, radar, destination, caption].filter((box) => !!box);
  // The pointer passes outside the cue, unless the caption leaves it no gap.
  const isCueInTheWay = caption && overlaps(inflate(caption, 2 * POINTER.halfPt), cuePill);
  return {
    viewport,
    middle,
    ...fixed,
    distancePill,
    cuePill,
    destination,
    caption,
    steerHint,
    throttleHint,
    panels,
    clearView: { viewport, area: safeArea, obstacles },
    pointerTrack: pointerTrackOf(
      centre,
      safeArea,
      isCueInTheWay ? [...obstacles, cuePill] : obstacles,
    ),
  };
}
