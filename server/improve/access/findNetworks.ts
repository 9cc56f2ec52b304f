import { bboxContains, growBbox } from '@/common/bbox';
import { ACTIVITIES, type Activity } from '@/common/vocabulary';
import type { LineDraft } from '@/server/improve/draft';
import { groupsByMember } from '@/server/improve/groupsByMember';
import { networkBbox, networksOf } from '@/server/improve/junctions/networks';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import { SportNetwork } from './SportNetwork';
import type { LotsAt } from './lotsByTrail';

/** Trails farther than this from any lot must have their own, which no source lists. */
const LONGEST_APPROACH_M = 4000;

/** Every sport's networks, each with the lots that lie on it. */
export function findNetworks(trails: LineDraft[], lotsAt: LotsAt): SportNetwork[] {
  return [...ACTIVITIES, null].flatMap((sport) =>
    networksOf(trails.filter((trail) => isFor(trail, sport))).map((network) => {
      const lots = lotsOn(network, lotsAt).filter((lot) => serves(lot, sport));
      return new SportNetwork(sport, network, lots);
    }),
  );
}

/** A ski loop that has no lot is reached from the lots of the snowmobile trail that leads to it. */
export function withBorrowedLots(
  networks: SportNetwork[],
  trails: LineDraft[],
  lotsAt: LotsAt,
): SportNetwork[] {
  const systems = networksOf(trails).map((system) => ({ system, lots: lotsOn(system, lotsAt) }));
  const systemsOf = groupsByMember(systems, ({ system }) => system);
  return networks.map(({ sport, trails: ownTrails }) => {
    const [{ lots }] = systemsOf(ownTrails[0]);
    const surroundings = growBbox(networkBbox(ownTrails), LONGEST_APPROACH_M);
    const borrowed = lots.filter(
      (lot) => bboxContains(surroundings, lot.geometry.coordinates) && serves(lot, sport),
    );
    return new SportNetwork(sport, ownTrails, borrowed);
  });
}

function isFor(trail: LineDraft, sport: Activity | null): boolean {
  return sport === null ? trail.activities.length === 0 : trail.activities.includes(sport);
}

function lotsOn(trails: LineDraft[], lotsAt: LotsAt): PlaceDraft[] {
  return [...new Set(trails.flatMap(lotsAt))];
}

function serves(place: PlaceDraft, sport: Activity | null): boolean {
  if (sport === null || place.activities.includes(sport)) return true;
  if (place.hasTypedSports || place.lot?.ruledOut.includes(sport)) return false;
  // A lot that lists only quiet sports is no snowmobile lot, even with a trail across the highway.
  if (sport === 'snowmobile') return place.activities.length === 0;
  // A downhill run is reached by a lift, and not from whatever lot lies beside it.
  return sport !== 'alpine_ski';
}
