import type { Geometry } from 'geojson';
import { z } from 'zod';

/** Geometry is copied as it comes, null included. The import checks it. */
const rowSchema = z.object({
  type: z.literal('Feature'),
  id: z.union([z.string(), z.number()]).optional(),
  properties: z.record(z.string(), z.unknown()).nullable(),
  geometry: z.custom<Geometry>().nullable().default(null),
});

export const featureCollectionSchema = z.object({ features: z.array(rowSchema) });
