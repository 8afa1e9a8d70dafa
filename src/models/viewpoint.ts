import type { Axes } from './quat';
import type { Vec3 } from './vec3';
import type { Viewport } from './viewport';

/** Where the sky is seen from, and the screen that it is seen on. */
export interface Viewpoint {
  readonly position: Vec3;
  readonly axes: Axes;
  readonly viewport: Viewport;
}
