'worklet';

import {
  PaintStyle,
  type SkCanvas,
  type SkFont,
  Skia,
  type SkImage,
  type SkPaint,
  type SkPath,
  type SkTypeface,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import { LABEL_CHARACTER_PT, LABEL_FONT_PT } from '@/constants/labels';
import { CORNER_RADIUS_PT } from '@/constants/theme';
import type { Box, Point } from '@/models/viewport';

// Drawing helpers. A painter makes its paints, paths and fonts once, and reuses them every frame.

/** The bundled images and fonts, decoded. */
export interface Graphics {
  readonly atlas: SkImage;
  readonly nebula: SkImage;
  readonly regular: SkTypeface;
  readonly semibold: SkTypeface;
}

const CAP_HEIGHT_PT = 0.7 * LABEL_FONT_PT;

export function fill(color: string, alpha = 1): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(paint.getAlphaf() * alpha);
  return paint;
}

export function stroke(color: string, width: number, alpha = 1): SkPaint {
  const paint = fill(color, alpha);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

export function path(svg: string): SkPath {
  return Skia.Path.MakeFromSVGString(svg)!;
}

/** Four arms around the origin, each from `inner` to `outer`. */
export function crosshairPath(inner: number, outer: number): SkPath {
  return path(
    `M${-outer} 0H${-inner}M${outer} 0H${inner}M0 ${-outer}V${-inner}M0 ${outer}V${inner}`,
  );
}

/** Unhinted and placed between pixels, so that moving text glides and keeps its width. */
export function smallFont(typeface: SkTypeface): SkFont {
  const font = Skia.Font(typeface, LABEL_FONT_PT);
  font.setSubpixel(true);
  font.setLinearMetrics(true);
  return font;
}

/** Draws through a 3×3 matrix, so that a shape that changes needs no new path. */
export function drawTransformed(
  canvas: SkCanvas,
  shape: SkPath,
  matrix: number[],
  paint: SkPaint,
): void {
  canvas.save();
  canvas.concat(matrix);
  canvas.drawPath(shape, paint);
  canvas.restore();
}

/** Draws the shape at `at`, rotated clockwise. */
export function drawRotated(
  canvas: SkCanvas,
  shape: SkPath,
  at: Point,
  angleRad: number,
  paint: SkPaint,
): void {
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  drawTransformed(canvas, shape, [cos, -sin, at.x, sin, cos, at.y, 0, 0, 1], paint);
}

export function drawPanel(canvas: SkCanvas, rect: Box, paint: SkPaint): void {
  canvas.drawRRect({ rect, rx: CORNER_RADIUS_PT, ry: CORNER_RADIUS_PT }, paint);
}

export function drawCentredText(
  canvas: SkCanvas,
  text: string,
  box: Box,
  paint: SkPaint,
  font: SkFont,
): void {
  const x = box.x + (box.width - text.length * LABEL_CHARACTER_PT) / 2;
  canvas.drawText(text, x, box.y + (box.height + CAP_HEIGHT_PT) / 2, paint, font);
}
