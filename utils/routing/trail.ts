import type { FeatureProperties } from '@/common/feature';
import type { AreaGeometry, Bbox, LineGeometry } from '@/common/geometry';

/** What the router knows of a trail or a road. */
export type Trail = Pick<
  FeatureProperties,
  'id' | 'name' | 'subkind' | 'seasonLayer' | 'activities' | 'snowmobileRule'
> & { geometry: LineGeometry; bbox: Bbox };

export type Outline = { id: string; geometry: AreaGeometry };

/** Where the router reads trails, roads and Wilderness from. */
export type TrailSource = {
  /** The ids of those whose boxes overlap this one. */
  idsIn(bbox: Bbox): Promise<string[]>;
  read(ids: string[]): Promise<Trail[]>;
  wildernessIn(bbox: Bbox, exceptIds: string[]): Promise<Outline[]>;
};
