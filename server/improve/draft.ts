import type { StateOutline } from '@/common/about';
import type { ClosedTo } from '@/common/closure';
import type { Feature, InferableField } from '@/common/feature';
import type { AreaGeometry, Geometry, LineGeometry } from '@/common/geometry';
import type { Landmark } from '@/common/landmark';
import { EVERY_DAY } from '@/common/vocabulary';
import type { SourceId } from '@/server/sources/catalog';

/** A yearly season as its record spells it. `server/closures` turns it into dated closures. */
export type Season = {
  /** Such as "04/01-11/30". Null when the record says "seasonal" and gives no dates. */
  dates: string | null;
  /** Whether the dates say when the way is open or when it is closed. */
  datesAre: 'open' | 'closed';
  closedTo: ClosedTo;
};

/** A feature on its way through the import. Publishing gives it a region, a zone and a date. */
export type Draft<Shape extends Geometry = Geometry> = Omit<
  Feature,
  'geometry' | 'regionId' | 'timeZone' | 'updatedAt'
> & {
  geometry: Shape;
  /** The source that the report counts it under. */
  source: SourceId;
  season?: Season;
  /** Set when the site list says CLOSED. */
  closedReason?: string;
  /** Set when the operator typed its sports, so that none is inferred. */
  hasTypedSports?: boolean;
};

export type LineDraft = Draft<LineGeometry>;
export type AreaDraft = Draft<AreaGeometry>;

/** A place before the operator hides or corrects it. Later imports know it by this, and keep its id. */
export type KnownPlace = Pick<Feature, 'id' | 'kind' | 'name' | 'geometry'>;

/** All that an import makes of the source files, closures apart. */
export type Dataset = {
  drafts: Draft[];
  knownPlaces: KnownPlace[];
  landmarks: Landmark[];
  states: StateOutline[];
  coverage: AreaGeometry | null;
};

type DraftValues<Shape extends Geometry> = Pick<
  Draft<Shape>,
  'id' | 'kind' | 'name' | 'geometry' | 'source'
> &
  Partial<Draft<Shape>>;

/** A winter feature on public land with nothing listed, but for the values given. */
export function newDraft<Shape extends Geometry>(values: DraftValues<Shape>): Draft<Shape> {
  return {
    activities: [],
    groomingType: null,
    seasonLayer: 'winter',
    passRequired: null,
    facilities: [],
    businessServices: [],
    daysOpen: [...EVERY_DAY],
    owner: '',
    manager: '',
    rulesText: null,
    links: [],
    ...values,
  };
}

/** The draft with a value that no record states, marked so that the app can say so. */
export function withInferred<Item extends Draft, Field extends InferableField>(
  draft: Item,
  field: Field,
  value: Draft[Field],
): Item {
  const inferred = new Set(draft.inferred).add(field);
  return { ...draft, [field]: value, inferred: [...inferred] };
}
