import { inForceCondition } from '@/data/database/closureInForce';
import { notPastEventCondition } from '@/data/database/notPastEvent';
import type { FilterState } from '@/utils/filter/filterState';
import type { PlaceGroupId } from '@/utils/map/features/places';
import { type ShownLayers, SWITCH_OF_KIND } from '@/utils/map/layerSwitches';
import {
  brightFlag,
  closedFlag,
  MARKER,
  matchFlag,
  SPORT,
  wheelsOnlyFlag,
} from './featureProperties';
import { ANCHOR_POINT, type GeoJsonQuery } from './geoJsonQuery';
import { joinTouchingParts } from './joinTouchingParts';

/** What the map's data depends on, beside the database. */
export type MapInputs = {
  now: Date;
  filter: FilterState;
  layers: ShownLayers;
  /** The regions whose summer roads and trails are to show. */
  summerRegionIds: string[];
};

/** The width of a degree at zoom 0, in points, and the room that an area's name needs. */
const POINTS_PER_DEGREE = 512 / 360;
const NAME_WIDTH = 80;

const HAS_MARKER = `(shape = 'point' OR subkind = 'ski_area')`;

/** A summer trailhead is no winter destination, and must not crowd those out. */
const PLACE_GROUP = `CASE WHEN kind = 'business' THEN 'businesses'
                          WHEN kind IN ('facility', 'station') OR season = 'summer' THEN 'amenities'
                          ELSE 'destinations' END`;

/** True for the summer features of some regions. Its parameter is their ids, as JSON. */
const IN_SUMMER_REGIONS = `key IN (
  SELECT key FROM feature_set_members
  WHERE season = 'summer' AND region_id IN (SELECT value FROM json_each(?)))`;

function shapes(
  { filter, now }: MapInputs,
  where: GeoJsonQuery['where'],
  properties: GeoJsonQuery['properties'] = {},
): GeoJsonQuery {
  return {
    table: 'features',
    properties: {
      featureId: 'id',
      name: 'name',
      subkind: `coalesce(subkind, '')`,
      bright: brightFlag(filter, now),
      seasonal: closedFlag('seasonal', now),
      ...properties,
    },
    geometry: '(SELECT geometry FROM feature_details WHERE key = features.key)',
    where,
  };
}

export function areaShapes(inputs: MapInputs): GeoJsonQuery {
  return shapes(inputs, { sql: `shape = 'area'`, params: [] });
}

/** A ski area is left out, since its marker names it. */
export function areaNames({ filter, now }: MapInputs): GeoJsonQuery {
  const seasonal = closedFlag('seasonal', now);
  return {
    table: 'features',
    properties: {
      // Its closure badge can be tapped. Its name alone would take taps from the trails under it.
      featureId: { sql: `iif(${seasonal.sql}, id, NULL)`, params: seasonal.params },
      name: 'name',
      bright: brightFlag(filter, now),
      seasonal,
      labelZoom: `round(log2(${NAME_WIDTH} / ((east - west) * ${POINTS_PER_DEGREE})))`,
    },
    geometry: ANCHOR_POINT,
    where: { sql: `shape = 'area' AND subkind IS NOT 'ski_area' AND east > west`, params: [] },
  };
}

export function winterLines(inputs: MapInputs): GeoJsonQuery {
  const lines = shapes(
    inputs,
    { sql: `season = 'winter' AND shape = 'line'`, params: [] },
    { sport: SPORT, grooming: `coalesce(grooming_type, 'not_stated')` },
  );
  return { ...lines, finish: joinTouchingParts };
}

export function summerLines(inputs: MapInputs): GeoJsonQuery {
  const lines = shapes(
    inputs,
    {
      sql: `shape = 'line' AND ${IN_SUMMER_REGIONS}`,
      params: [JSON.stringify(inputs.summerRegionIds)],
    },
    { wheelsOnly: wheelsOnlyFlag(inputs.now) },
  );
  return { ...lines, finish: joinTouchingParts };
}

/** A place under an emergency closure is drawn even when its layer is off. A past event never is. */
export function places(inputs: MapInputs, group: PlaceGroupId): GeoJsonQuery {
  const { filter, layers, summerRegionIds, now } = inputs;
  const shownKinds = Object.entries(SWITCH_OF_KIND)
    .filter(([, layer]) => layers[layer])
    .map(([kind]) => kind);
  const emergency = closedFlag('emergency', now);
  const notPast = notPastEventCondition(now);
  return {
    table: 'features',
    properties: {
      featureId: 'id',
      // The marker says that it is one.
      name: `iif(kind = 'snopark', replace(replace(name, ' Sno-Parks', ''), ' Sno-Park', ''), name)`,
      marker: MARKER,
      isAccess: `kind IN ('snopark', 'trailhead')`,
      bright: brightFlag(filter, now),
      match: matchFlag(filter, now),
      seasonal: closedFlag('seasonal', now),
      emergency,
    },
    geometry: ANCHOR_POINT,
    where: {
      sql: `${HAS_MARKER}
            AND ${PLACE_GROUP} = ?
            AND ((kind IN (SELECT value FROM json_each(?))
                  AND (season = 'winter' OR ${IN_SUMMER_REGIONS}))
                 OR ${emergency.sql})
            AND ${notPast.sql}`,
      params: [
        group,
        JSON.stringify(shownKinds),
        JSON.stringify(summerRegionIds),
        ...emergency.params,
        ...notPast.params,
      ],
    },
  };
}

/** What a closure brings, or else the same of its feature. */
function ownOrFeatures(expression: string): string {
  return `coalesce(${expression}, (
    SELECT ${expression} FROM features JOIN feature_details USING (key) WHERE id = feature_id))`;
}

/** The lines and areas under an emergency closure, and the badges that no marker wears. */
export function emergencyClosures({ now }: MapInputs): GeoJsonQuery[] {
  const inForce = inForceCondition(now);
  const select = (geometry: string, condition: string): GeoJsonQuery => ({
    table: 'emergencyClosures',
    properties: { featureId: 'feature_id', isOrder: 'id = feature_id' },
    geometry,
    where: {
      sql: `type = 'emergency' AND ${inForce.sql} AND ${condition}`,
      params: inForce.params,
    },
  });

  const shape = ownOrFeatures('geometry');
  const anchor = ownOrFeatures(ANCHOR_POINT);
  const hasMarker = `EXISTS (SELECT 1 FROM features WHERE id = feature_id AND ${HAS_MARKER})`;
  return [
    select(shape, `${shape} ->> 'type' != 'Point'`),
    select(anchor, `${anchor} IS NOT NULL AND NOT ${hasMarker}`),
  ];
}
