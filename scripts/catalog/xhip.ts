import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { fromEquatorial, type Vec3 } from '@/models/vec3';

const geoJsonSchema = z.object({
  features: z.array(
    z.object({
      id: z.number(),
      properties: z.object({ mag: z.number(), bv: z.string() }),
      geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
    }),
  ),
});

export interface XhipStar {
  readonly hip: number;
  readonly direction: Vec3;
  readonly mag: number;
  readonly ci: number | null;
}

export function readXhipStars(d3CelestialFolder: string): XhipStar[] {
  const text = readFileSync(join(d3CelestialFolder, 'data/stars.8.json'), 'utf8');
  return geoJsonSchema.parse(JSON.parse(text)).features.map(({ id, properties, geometry }) => ({
    hip: id,
    direction: fromEquatorial(...geometry.coordinates),
    mag: properties.mag,
    ci: properties.bv === '' ? null : Number(properties.bv),
  }));
}
