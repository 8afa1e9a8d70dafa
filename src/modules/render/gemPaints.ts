'worklet';

import { type SkCanvas, Skia, type SkPaint, TileMode } from '@shopify/react-native-skia';

import { GOLD_SHADES } from '@/constants/theme';
import { mixColors } from '@/models/color';
import type { Point } from '@/models/viewport';

import { fill } from './drawHelpers';

// The paints that the gem and its burst share.

const SHADES = 24;

/** Darkest first. */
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

type Glow = (canvas: SkCanvas, at: Point, radius: number) => void;

/**
 * A radial gradient through evenly spaced colours, the last of them transparent. It covers the sky
 * instead of adding to it, so that it is the same gold on every nebula.
 */
export function glowPainter(cssColors: readonly string[]): Glow {
  const colors = cssColors.map((color) => Skia.Color(color));
  const stops = colors.map((_, at) => at / (colors.length - 1));
  const paint = Skia.Paint();
  paint.setShader(Skia.Shader.MakeRadialGradient({ x: 0, y: 0 }, 1, colors, stops, TileMode.Clamp));

  return (canvas, { x, y }, radius) => {
    canvas.save();
    canvas.concat([radius, 0, x, 0, radius, y, 0, 0, 1]);
    canvas.drawCircle(0, 0, 1, paint);
    canvas.restore();
  };
}
