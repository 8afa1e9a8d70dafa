'worklet';

import { FIELD_OF_VIEW_DEG } from '@/constants/sky';

import { RAD_PER_DEG } from './scalar';
import type { Vec3 } from './vec3';

/** Screen measures are in points from the top left corner. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Box extends Point, Size {}

export type Insets = Readonly<Record<'top' | 'right' | 'bottom' | 'left', number>>;

export interface Viewport extends Size {
  readonly centre: Point;
  /** In points: something 45° off the view's axis appears this far from the centre. */
  readonly focalLength: number;
}

export function viewportOf({ width, height }: Size): Viewport {
  return {
    width,
    height,
    centre: { x: width / 2, y: height / 2 },
    focalLength: Math.max(width, height) / 2 / Math.tan((FIELD_OF_VIEW_DEG / 2) * RAD_PER_DEG),
  };
}

/** Where a point in the camera's frame appears, or null if it is not in front. */
export function project(local: Vec3, { centre, focalLength }: Viewport): Point | null {
  if (local.z <= 0) return null;
  const zoom = focalLength / local.z;
  return { x: centre.x + local.x * zoom, y: centre.y - local.y * zoom };
}

export function screenDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function isOnScreen({ x, y }: Point, { width, height }: Size, inset: number): boolean {
  return x >= inset && x <= width - inset && y >= inset && y <= height - inset;
}

export function safeAreaOf({ width, height }: Size, { top, right, bottom, left }: Insets): Box {
  return { x: left, y: top, width: width - left - right, height: height - top - bottom };
}

export function inflate({ x, y, width, height }: Box, by: number): Box {
  return { x: x - by, y: y - by, width: width + 2 * by, height: height + 2 * by };
}

export function overlaps(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function boxAround({ x, y }: Point, { width, height }: Size): Box {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function squareAround({ x, y }: Point, halfSide: number): Box {
  return { x: x - halfSide, y: y - halfSide, width: 2 * halfSide, height: 2 * halfSide };
}

export function contains(outer: Box, inner: Box): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}
