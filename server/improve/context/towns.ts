import type { Position } from '@/common/geometry';
import { STATE_LABELS } from '@/common/labels';
import type { Landmark } from '@/common/landmark';
import { type State, STATES } from '@/common/vocabulary';
import { PointIndex } from '@/server/improve/geometry/PointIndex';

export type LandmarkInState = Omit<Landmark, 'where'> & { state: State };

/** How far out people still say "near" of each: a city lends its name farther than a hamlet. */
const REACH_M = { city: 110_000, town: 90_000, village: 75_000, hamlet: 4000 };
/** A shop this near a hamlet stands in it. */
const IN_HAMLET_M = 1500;
/** A hamlet this near a larger place is one of its neighbourhoods. */
const OUTSKIRTS_M = 10_000;

/** The town that a local would name for a position, such as "Bend, OR". */
type TownNear = (position: Position) => string | undefined;

export function townFinder(landmarks: Landmark[]): TownNear {
  const sizes = Object.entries(REACH_M).map(([type, reachM]) => ({
    reachM,
    index: indexOf(landmarks, type),
  }));
  return (position) => {
    const candidates = sizes.flatMap(({ reachM, index }) => {
      const nearest = index.nearest(position, reachM).at(0);
      return nearest ? [{ town: nearest.item, shareOfReach: nearest.distanceM / reachM }] : [];
    });
    const best = candidates.sort((a, b) => a.shareOfReach - b.shareOfReach).at(0);
    return best && `${best.town.name}, ${stateOf(best.town)}`;
  };
}

/** Most hamlets are old sidings and ranches. One with a shop is as well known as a village. */
export function withLivelyHamletsAsVillages(landmarks: Landmark[], shops: Position[]): Landmark[] {
  const hamlets = indexOf(landmarks, 'hamlet');
  const larger = indexOf(landmarks, 'city', 'town', 'village');
  const lively = new Set(shops.map((shop) => hamlets.near(shop, IN_HAMLET_M).at(0)?.item));
  return landmarks.map((landmark) => {
    const standsAlone =
      lively.has(landmark) && larger.near(landmark.position, OUTSKIRTS_M).length === 0;
    return standsAlone ? { ...landmark, type: 'village' } : landmark;
  });
}

/** Says where each landmark is: a town by its state, a peak or pass by its town. */
export function placeLandmarks(landmarks: LandmarkInState[]): Landmark[] {
  const byState = landmarks
    .map(({ state, ...landmark }) => ({ ...landmark, where: STATE_LABELS[state] }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en') || a.position[0] - b.position[0]);
  const townNear = townFinder(byState);
  return byState.map((landmark) => {
    const town = landmark.type in REACH_M ? undefined : townNear(landmark.position);
    return town ? { ...landmark, where: `near ${town}` } : landmark;
  });
}

function indexOf(landmarks: Landmark[], ...types: string[]): PointIndex<Landmark> {
  const towns = landmarks.filter((landmark) => types.includes(landmark.type));
  return new PointIndex(towns, (town) => town.position);
}

function stateOf(town: Landmark): State | undefined {
  return STATES.find((state) => STATE_LABELS[state] === town.where);
}
