import { z } from 'zod';
import { bboxSchema } from './geometry';
import { STATES } from './vocabulary';

export const regionSchema = z.object({
  /** It names files on the phone, so it holds nothing that could leave a folder. */
  id: z.string().regex(/^[a-z0-9-]+$/),
  name: z.string().min(1),
  state: z.enum(STATES),
  bbox: bboxSchema,
  /** Well-known places that the region holds. */
  knownPlaces: z.array(z.string()).default([]),
  dataVersion: z.int(),
  /** Changes whenever the features do. A rebuilt server starts its versions again. */
  dataChecksum: z.string(),
  /** Both seasons' features, compressed as they travel. */
  dataSizeMb: z.number(),
  tileSizeMb: z.number(),
  tileBytes: z.int(),
  /** What the pack's tiles take once unzipped. */
  tileUnpackedBytes: z.int(),
  /** The MD5 of the pack, or null until it has been built. */
  tileChecksum: z
    .string()
    .regex(/^[0-9a-f]{32}$/)
    .nullable(),
});
export type Region = z.infer<typeof regionSchema>;

export const BYTES_PER_MB = 1_000_000;
