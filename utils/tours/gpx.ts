import XMLBuilder from 'fast-xml-builder';
import type { Position } from '@/common/geometry';
import { ACTIVITY_LABELS } from '@/common/labels';
import type { SharedFile } from '@/services/device';
import { positionOf, type Tour, waypointName } from './tour';

/** XML 1.0 cannot hold these even escaped: control characters, lone surrogates, U+FFFE and U+FFFF. */
const NOT_IN_XML = /[^\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]+/gu;
/** What every file system and mail program takes in a name. */
const NOT_IN_FILE_NAME = /[^A-Za-z0-9\u00C0-\uD7FF_-]+/g;

export function gpxFile(tour: Tour): SharedFile {
  return {
    name: `${tour.name.replace(NOT_IN_FILE_NAME, ' ').trim() || 'Tour'}.gpx`,
    contents: gpxDocument(tour),
    mimeType: 'application/gpx+xml',
    uniformTypeId: 'com.topografix.gpx',
  };
}

/** The GPX 1.1 schema fixes the order of the elements. */
function gpxDocument(tour: Tour): string {
  const name = xmlText(tour.name);
  return new XMLBuilder({ ignoreAttributes: false, format: true, suppressEmptyNode: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Snowblaze',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name, time: tour.updatedAt },
      wpt: tour.waypoints.map((waypoint, index) => ({
        ...coordinateAttributes(positionOf(waypoint)),
        name: xmlText(waypointName(waypoint, index)),
      })),
      trk: {
        name,
        type: ACTIVITY_LABELS[tour.sport],
        trkseg: { trkpt: tour.geometry.coordinates.map(coordinateAttributes) },
      },
    },
  });
}

function coordinateAttributes([lon, lat]: Position): Record<string, string> {
  return { '@_lat': lat.toFixed(5), '@_lon': lon.toFixed(5) };
}

function xmlText(text: string): string {
  return text.replace(NOT_IN_XML, ' ').trim();
}
