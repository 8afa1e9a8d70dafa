'worklet';

import { FilterMode, MipmapMode, type SkCanvas, Skia, TileMode } from '@shopify/react-native-skia';

import { NEBULA_MAP_TEXELS } from '@/constants/nebula';
import type { Rgb } from '@/models/color';
import type { Viewpoint } from '@/models/viewpoint';

import type { Graphics } from './drawHelpers';

const SHADER = `
uniform shader clouds;
uniform float3 right, up, forward, tint;
uniform float2 centre;
uniform float focalLength;

half4 main(float2 at) {
  float2 offset = (at - centre) / focalLength;
  float3 ray = forward + offset.x * right - offset.y * up;

  // The map is an unfolded octahedron, with the south in its corners.
  ray /= abs(ray.x) + abs(ray.y) + abs(ray.z);
  float2 folded = ray.xy + max(0, -ray.z) * (2 * step(0, ray.xy) - 1);
  float2 cloud = clouds.eval((folded * 0.5 + 0.5) * ${NEBULA_MAP_TEXELS - 1} + 0.5).rg;

  float3 color = tint / 255 * (0.13 + 0.6 * cloud.r) + cloud.g * (tint / 1000 + 0.05);
  float dither = fract(52.98 * fract(dot(at, float2(0.6711, 0.0584)))) - 0.5;
  return half4(color + dither / 255, 1);
}`;

export type NebulaPainter = (canvas: SkCanvas, viewpoint: Viewpoint, tint: Rgb) => void;

export function nebulaPainter({ nebula }: Graphics): NebulaPainter {
  const effect = Skia.RuntimeEffect.Make(SHADER)!;
  const clouds = [
    nebula.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None),
  ];
  const paint = Skia.Paint();

  return (canvas, { axes: { right, up, forward }, viewport: { centre, focalLength } }, tint) => {
    // prettier-ignore
    const uniforms = [
      right.x, right.y, right.z,
      up.x, up.y, up.z,
      forward.x, forward.y, forward.z,
      tint[0], tint[1], tint[2],
      centre.x, centre.y,
      focalLength,
    ];
    const shader = effect.makeShaderWithChildren(uniforms, clouds);
    paint.setShader(shader);
    canvas.drawPaint(paint);
    // The paint and the picture hold their own references.
    shader.dispose();
  };
}
