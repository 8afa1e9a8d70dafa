'worklet';

import {
  BlendMode,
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
  TileMode,
} from '@shopify/react-native-skia';

import { LABEL_CHARACTER_PT, LABEL_FONT_PT } from '@/constants/labels';
import { COLORS } from '@/constants/theme';
import type { Box, Point } from '@/models/viewport';

// Makers of the Skia objects that each painter builds once and reuses every frame.

/** The bundled images and fonts, decoded. */
export interface Art {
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

/** Light that fades from the origin to nothing at `radius`. */
export function goldGlow(radius: number): SkPaint {
  const colors = ['b0', '48', '14', '00'].map((alpha) => Skia.Color(COLORS.gold + alpha));
  const stops = [0, 0.35, 0.65, 1];
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Plus);
  paint.setShader(
    Skia.Shader.MakeRadialGradient({ x: 0, y: 0 }, radius, colors, stops, TileMode.Clamp),
  );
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

export function drawPathAt(canvas: SkCanvas, shape: SkPath, at: Point, paint: SkPaint): void {
  canvas.save();
  canvas.translate(at.x, at.y);
  canvas.drawPath(shape, paint);
  canvas.restore();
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
