import { coordAll } from '@turf/meta';
import { pointOnFeature } from '@turf/point-on-feature';
import type { Link } from '@/common/feature';
import { type Geometry, isLine, type Position } from '@/common/geometry';
import type { Landmark } from '@/common/landmark';
import { roundPosition } from '@/common/lines/roundPosition';
import type { Draft } from '@/server/improve/draft';
import { AreaIndex } from '@/server/improve/geometry/AreaIndex';
import { type AvalancheZone, readAvalancheZones } from '@/server/sources/avalancheZones';
import type { SourceFolder } from '@/server/sources/rows';
import { forestSpeller } from './forestSpelling';
import { landOwnerFinder } from './landOwner';
import { stationFinder } from './nearestStation';
import { townFinder, withLivelyHamletsAsVillages } from './towns';

/** Enough to find every zone that a feature lies in for more than a corner. */
const OUTSKIRT_SAMPLES = 8;

/** Adds what follows from where each feature is: its owner, forecast, snow station and town. */
export async function addContext<Item extends Draft>(
  folder: SourceFolder,
  drafts: Item[],
  landmarks: Landmark[],
): Promise<Item[]> {
  const zones = new AreaIndex(await readAvalancheZones(folder));
  const ownerOf = landOwnerFinder(drafts);
  const spelled = forestSpeller(drafts);
  const stationNear = stationFinder(drafts);
  const shops = drafts
    .filter(({ kind }) => kind === 'business')
    .map(({ geometry }) => middleOf(geometry));
  const townNear = townFinder(withLivelyHamletsAsVillages(landmarks, shops));
  return drafts.map((draft) => {
    const middle = middleOf(draft.geometry);
    // No one town or station speaks for a whole forest or Wilderness.
    const isVast = draft.subkind === 'forest' || draft.subkind === 'wilderness';
    const { owner, manager } = ownerOf(draft, middle);
    return {
      ...draft,
      owner,
      manager: spelled(manager),
      links: [...draft.links, ...forecastsAt([middle, ...outskirtsOf(draft.geometry)], zones)],
      nearestStation: isVast || draft.kind === 'station' ? undefined : stationNear(middle),
      near: isVast ? undefined : townNear(middle),
    };
  });
}

/** A long trail or a large area can reach into more than one zone, and gets each one's forecast. */
function forecastsAt(positions: Position[], zones: AreaIndex<AvalancheZone>): Link[] {
  const holding = new Set(positions.flatMap((position) => zones.holding(position)));
  return [...holding]
    .map((zone) => zone.forecast)
    .sort((a, b) => a.label.localeCompare(b.label, 'en'));
}

function middleOf(geometry: Geometry): Position {
  if (geometry.type === 'Point') return geometry.coordinates;
  if (!isLine(geometry)) return roundPosition(pointOnFeature(geometry).geometry.coordinates);
  const positions = coordAll(geometry) as Position[];
  return positions[Math.floor(positions.length / 2)];
}

function outskirtsOf(geometry: Geometry): Position[] {
  const positions = coordAll(geometry);
  const step = Math.ceil(positions.length / OUTSKIRT_SAMPLES);
  return positions.filter((_, index) => index % step === 0).map(roundPosition);
}
