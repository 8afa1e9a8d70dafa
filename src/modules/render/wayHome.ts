'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { THIN_SKY } from '@/constants/cues';
import { WAY_HOME } from '@/constants/instruments';
import { COLORS } from '@/constants/theme';
import type { Box } from '@/models/viewport';
import type { WayHome } from '@/modules/instruments/wayHome';

import {
  type Art,
  drawCentredText,
  drawPanel,
  drawPathAt,
  drawTurned,
  fill,
  path,
  smallFont,
  stroke,
} from './kit';

const LINE_PT = 20;
const COMPASS_WIDTH_PT = 26;
/** The astronomers' sign for the Sun: a ring with a dot in it. */
const SUN_SIGN = 'M-7 0A7 7 0 1 0 7 0A7 7 0 1 0 -7 0M-.5 0A.5 .5 0 1 0 .5 0A.5 .5 0 1 0 -.5 0';

/** `room` is the caption's place, or null while that is in use. */
export type WayHomePainter = (canvas: SkCanvas, wayHome: WayHome, room: Box | null) => void;

/** Thin blue lines and words in a fixed place, where the prize's pointer is solid gold and roams. */
export function wayHomePainter({ regular }: Art): WayHomePainter {
  const font = smallFont(regular);
  const [sign, arrow] = [path(SUN_SIGN), path('M-6 0H6M2 -4L6 0L2 4')];
  const backing = fill(COLORS.backing);
  const backingAlpha = backing.getAlphaf();
  const [muted, ink, line] = [fill(COLORS.muted), fill(COLORS.warp), stroke(COLORS.warp, 1.5)];

  return (canvas, { at, angleRad, distancePc, alpha }, room) => {
    for (const paint of [muted, ink, line]) paint.setAlphaf(alpha);
    backing.setAlphaf(backingAlpha * alpha);
    if (at) {
      drawPathAt(canvas, sign, at, line);
      // On the diagonal, the word clears the boresight of a ship that heads straight home.
      drawCentredText(
        canvas,
        'Sun',
        { x: at.x + 20, y: at.y + 15, width: 0, height: 0 },
        ink,
        font,
      );
    }
    if (!room) return;

    const { width } = WAY_HOME;
    const x = room.x + (room.width - width) / 2;
    const y = room.y + 2;
    drawPanel(canvas, { x, y: room.y, width, height: 2 * LINE_PT + 4 }, backing);
    drawCentredText(canvas, THIN_SKY, { x, y, width, height: LINE_PT }, muted, font);
    const compass = { x: x + COMPASS_WIDTH_PT / 2 + 2, y: y + 1.5 * LINE_PT };
    drawTurned(canvas, arrow, compass, angleRad, line);
    const words = {
      x: x + COMPASS_WIDTH_PT,
      y: y + LINE_PT,
      width: width - COMPASS_WIDTH_PT - 4,
      height: LINE_PT,
    };
    drawCentredText(canvas, `Sun ${Math.round(distancePc)} pc`, words, ink, font);
  };
}
