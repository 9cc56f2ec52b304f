import { z } from 'zod';
import { positionSchema } from './geometry';

/** A town, peak or pass: something to search for, but not a destination. */
export const landmarkSchema = z.object({
  name: z.string().min(1),
  type: z.enum(['city', 'town', 'village', 'hamlet', 'peak', 'pass']),
  position: positionSchema,
  /** Where it is, in words: "Oregon" for a town, "near Bend, OR" for a peak. */
  where: z.string(),
});
export type Landmark = z.infer<typeof landmarkSchema>;
