import type { Position } from '@/common/geometry';
import type { SqlPart } from './sqlPart';

/**
 * An ORDER BY term for rows with `lon` and `lat`. It is the haversine formula without its last
 * steps, which change no order, so a list agrees with the distances that it shows.
 */
export function nearestFirst([lon, lat]: Position): SqlPart {
  return {
    sql: `pow(sin(radians(lat - ?) / 2), 2)
          + cos(radians(lat)) * cos(radians(?)) * pow(sin(radians(lon - ?) / 2), 2)`,
    params: [lat, lat, lon],
  };
}
