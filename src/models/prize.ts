import type { Vec3 } from './vec3';

export interface Prize {
  readonly id: string;
  readonly position: Vec3;
  /** Milliseconds of flight time. */
  readonly spawnedAt: number;
}
