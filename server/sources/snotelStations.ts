import { convertLength } from '@turf/helpers';
import type { PointGeometry } from '@/common/geometry';
import { type Draft, newDraft } from '@/server/improve/draft';
import { signName } from '@/server/improve/text/signName';
import { type NamedPoint, readNamedPoints } from './namedPoints';
import type { SourceFolder } from './rows';

const SOURCE = 'snotel-stations';
const AGENCY = 'Natural Resources Conservation Service';
const STATION_PAGE = 'https://wcc.sc.egov.usda.gov/nwcc/site?sitenum=';

export async function readStations(folder: SourceFolder): Promise<Draft<PointGeometry>[]> {
  const stations = new Map<string, Draft<PointGeometry>>();
  for (const point of await readNamedPoints(folder, SOURCE, 'name')) {
    const number = point.text('stationid');
    if (!/^\d+$/.test(number)) folder.tally.drop(SOURCE, 'no station number');
    else if (stations.has(number)) folder.tally.drop(SOURCE, 'listed twice');
    else stations.set(number, toStation(point, number));
  }
  return [...stations.values()];
}

function toStation({ name, position, text }: NamedPoint, number: string): Draft<PointGeometry> {
  const elevationFt = Number(text('elevation'));
  return newDraft({
    id: `snotel-${number}`,
    kind: 'station',
    name: `${signName(name)} SNOTEL`,
    geometry: { type: 'Point', coordinates: position },
    source: SOURCE,
    owner: AGENCY,
    manager: AGENCY,
    links: [{ label: 'Current conditions', url: STATION_PAGE + number, type: 'conditions' }],
    elevationM:
      elevationFt > 0 ? Math.round(convertLength(elevationFt, 'feet', 'metres')) : undefined,
  });
}
