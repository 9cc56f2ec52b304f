import { z } from 'zod';
import { webUrlSchema } from './fields';
import { areaGeometrySchema } from './geometry';
import { STATES } from './vocabulary';

const sourceCreditSchema = z.object({
  id: z.string(),
  name: z.string(),
  credit: z.string(),
  licence: z.string(),
  /** The day on which the feed's copy was taken. */
  date: z.iso.date(),
  /** Whether closures come from this source. */
  givesClosures: z.boolean(),
});
export type SourceCredit = z.infer<typeof sourceCreditSchema>;

const passSchema = z.object({
  /** As a feature's `passRequired` spells it. */
  name: z.string(),
  summary: z.string(),
  season: z.string(),
  /** The last price seen, with the year in which it was seen. */
  price: z.string().nullable(),
  /** Which other passes and other states' permits count, one statement each. */
  alternatives: z.array(z.string()),
  url: webUrlSchema.nullable(),
  asOf: z.iso.date(),
});
export type Pass = z.infer<typeof passSchema>;

const stateOutlineSchema = z.object({ state: z.enum(STATES), outline: areaGeometrySchema });
export type StateOutline = z.infer<typeof stateOutlineSchema>;

export const aboutSchema = z.object({
  /** Null until the first import. */
  coverage: areaGeometrySchema.nullable(),
  /** Coarse outlines, for the small maps beside regions. */
  states: z.array(stateOutlineSchema),
  sources: z.array(sourceCreditSchema),
  passes: z.array(passSchema),
  /** The `{version}` of `/tiles/{version}/…`, or null until the tiles have been built. */
  tileVersion: z.string().nullable(),
});
export type About = z.infer<typeof aboutSchema>;
