import type { FilterSpecification } from '@maplibre/maplibre-react-native';

/** The library exports no name for an expression, so this is what its `!` takes. */
export type Expression = Exclude<Extract<FilterSpecification, ['!', unknown]>[1], boolean>;

/** A number that changes smoothly with the zoom, given as `{ zoom: value }` at whole zooms. */
export function byZoom(stops: Record<number, number | Expression>): Expression {
  const zoomsAndValues = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['linear'], ['zoom'], ...zoomsAndValues];
}

/** Whether a text property has one of these values. */
export function isOneOf(property: string, values: string[]): Expression {
  return ['match', ['get', property], values, true, false];
}

/** Whether a 0/1 flag is set, or a cluster's sum of it is above nothing. */
export function isSet(flag: string): Expression {
  return ['>', ['get', flag], 0];
}

/** A MultiLineString counts as a LineString, and a MultiPolygon as a Polygon. */
export function isShape(type: 'Point' | 'LineString' | 'Polygon'): Expression {
  return ['==', ['geometry-type'], type];
}

/** Looks a text property up in a table. */
export function lookUp<Value extends string | number>(
  property: string,
  table: Partial<Record<string, Value>>,
  otherwise: Value,
): Expression {
  const lookup: unknown[] = [
    'match',
    ['get', property],
    ...Object.entries(table).flat(),
    otherwise,
  ];
  return lookup as Expression;
}
