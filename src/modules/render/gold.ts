'worklet';

import {
  BlendMode,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPath,
  TileMode,
} from '@shopify/react-native-skia';

import { COLORS, GOLD_SHADES } from '@/constants/theme';
import { mixColors } from '@/models/color';
import type { Point } from '@/models/viewport';

import { drawTransformed, fill } from './kit';

// What the gem and its shards are both made of.

const SHADES = 24;
export const UNIT_TRIANGLE = 'M0 0H1L0 1Z';

/** From deep shade to a glint. */
export function goldShades(): SkPaint[] {
  const { shade, plain, glint } = GOLD_SHADES;
  return Array.from({ length: SHADES }, (_, index) => {
    const light = (2 * index) / (SHADES - 1);
    const color = light < 1 ? mixColors(shade, plain, light) : mixColors(plain, glint, light - 1);
    return fill(`rgb(${color.map(Math.round).join(',')})`);
  });
}

/** `light` is from 0 to 1. */
export function shadeOf(shades: readonly SkPaint[], light: number): SkPaint {
  return shades[Math.round(light * (SHADES - 1))]!;
}

/** Stretches the unit triangle over three corners, which needs no new path. */
export function drawFacet(
  canvas: SkCanvas,
  triangle: SkPath,
  a: Point,
  b: Point,
  c: Point,
  paint: SkPaint,
): void {
  const matrix = [b.x - a.x, c.x - a.x, a.x, b.y - a.y, c.y - a.y, a.y, 0, 0, 1];
  drawTransformed(canvas, triangle, matrix, paint);
}

type Glow = (canvas: SkCanvas, at: Point, radius: number, alpha: number) => void;

/** Light that fades from its middle to nothing at its radius. */
export function goldGlow(): Glow {
  const colors = ['b0', '48', '14', '00'].map((alpha) => Skia.Color(COLORS.gold + alpha));
  const stops = [0, 0.35, 0.65, 1];
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Plus);
  paint.setShader(Skia.Shader.MakeRadialGradient({ x: 0, y: 0 }, 1, colors, stops, TileMode.Clamp));

  return (canvas, { x, y }, radius, alpha) => {
    paint.setAlphaf(alpha);
    canvas.save();
    canvas.concat([radius, 0, x, 0, radius, y, 0, 0, 1]);
    canvas.drawCircle(0, 0, 1, paint);
    canvas.restore();
  };
}
