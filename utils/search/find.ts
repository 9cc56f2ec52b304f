import { z } from 'zod';
import { spotSchema } from './spot';

/** Something that a search found, in a form that can be kept and selected. */
export const findSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('feature'), featureId: z.string() }),
  z.object({ type: z.literal('spot'), spot: spotSchema }),
]);
export type Find = z.infer<typeof findSchema>;
