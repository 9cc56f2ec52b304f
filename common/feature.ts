import { z } from 'zod';
import { instantSchema, knownValues, webUrlSchema } from './fields';
import { type Geometry, geometrySchema } from './geometry';
import {
  ACTIVITIES,
  BUSINESS_SERVICES,
  FACILITIES,
  FEATURE_KINDS,
  GROOMING_TYPES,
  SEASON_LAYERS,
  SNOWMOBILE_RULES,
  SUBKINDS,
} from './vocabulary';

const linkSchema = z.object({
  label: z.string(),
  url: webUrlSchema,
  type: z.enum(['web', 'avalanche', 'conditions', 'article']).catch('web'),
});
export type Link = z.infer<typeof linkSchema>;

const eventSchema = z.object({
  featureId: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  organizer: z.string(),
});
export type FeatureEvent = z.infer<typeof eventSchema>;

const INFERABLE_FIELDS = ['activities', 'groomingType', 'passRequired', 'facilities'] as const;
export type InferableField = (typeof INFERABLE_FIELDS)[number];

const propertiesSchema = z.object({
  id: z.string().min(1),
  kind: z.enum(FEATURE_KINDS),
  name: z.string().min(1),
  regionId: z.string(),
  activities: knownValues(ACTIVITIES),
  groomingType: z.enum(GROOMING_TYPES).nullable().catch(null),
  seasonLayer: z.enum(SEASON_LAYERS),
  /** The pass's name. Null means that none is listed, which is not the same as free. */
  passRequired: z.string().nullable(),
  facilities: knownValues(FACILITIES),
  businessServices: knownValues(BUSINESS_SERVICES),
  /** 0 is Sunday. Empty when the hours are not listed. */
  daysOpen: z.array(z.int().min(0).max(6)),
  /** Empty when not known, as is `manager`. */
  owner: z.string(),
  manager: z.string(),
  rulesText: z.string().nullable(),
  links: z.array(linkSchema),
  updatedAt: instantSchema,
  /** The IANA zone in which the feature's dates are shown. */
  timeZone: z.string().default('America/Los_Angeles'),

  subkind: z.enum(SUBKINDS).optional().catch(undefined),
  description: z.string().optional(),
  /** The nearest town, such as "Bend, OR". It tells two places of one name apart. */
  near: z.string().optional(),
  /** The fields that the import worked out, where no record states them. */
  inferred: knownValues(INFERABLE_FIELDS).optional(),
  /** True when a record says that no pass is needed. */
  noPassNeeded: z.boolean().optional(),
  /** More about the pass, such as that the official lists disagree. */
  passNote: z.string().optional(),
  /** A status that the publisher gives with no date, and so closes nothing. */
  statusNote: z.string().optional(),
  /** What `rulesText` says, for the router. */
  snowmobileRule: z.enum(SNOWMOBILE_RULES).optional().catch(undefined),
  /** Trails and roads. */
  lengthM: z.number().optional(),
  /** Roads that also have a name: the number on their signs, such as "4601" or "4600-370". */
  roadNumber: z.string().optional(),
  /** Trails: the sno-parks and trailheads that reach them, nearest first. */
  parkingIds: z.array(z.string()).optional(),
  /** Sno-parks and trailheads: the trails they reach, nearest first, and how far each sport goes. */
  reach: z
    .object({ trailIds: z.array(z.string()), lengthMByActivity: z.record(z.string(), z.number()) })
    .optional(),
  /** Snow stations. */
  elevationM: z.number().optional(),
  nearestStation: z.object({ id: z.string(), distanceM: z.number() }).optional(),
  /** Whom to credit for a record that is not in the public domain. */
  credit: z.string().optional(),
  event: eventSchema.optional(),
});
export type FeatureProperties = z.infer<typeof propertiesSchema>;

export type Feature = FeatureProperties & { geometry: Geometry };

/** Reads a GeoJSON feature as the feed sends it. */
export const featureSchema: z.ZodType<Feature> = z
  .object({ geometry: geometrySchema, properties: propertiesSchema })
  .transform(({ geometry, properties }) => ({ ...properties, geometry }));

export type GeoJsonFeature = {
  type: 'Feature';
  id: string;
  geometry: Geometry;
  properties: FeatureProperties;
};

export function toGeoJson({ geometry, ...properties }: Feature): GeoJsonFeature {
  return { type: 'Feature', id: properties.id, geometry, properties };
}
