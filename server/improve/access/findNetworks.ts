import { bboxContains, growBbox } from '@/common/bbox';
import { ACTIVITIES, type Activity } from '@/common/vocabulary';
import type { LineDraft } from '@/server/improve/draft';
import { groupsByMember } from '@/server/improve/groupsByMember';
import { networkBbox, networksOf } from '@/server/improve/junctions/networks';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import { SportNetwork } from './SportNetwork';
import type { LotsAt } from './lotsByTrail';
import { servingRule } from './servingRule';

/** Trails farther than this from any lot must have their own, which no source lists. */
const LONGEST_APPROACH_M = 4000;

/** Every sport's networks, each with the lots that lie on it. */
export function findNetworks(trails: LineDraft[], lotsAt: LotsAt): SportNetwork[] {
  const serves = servingRule(trails, lotsAt);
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
  const serves = servingRule(trails, lotsAt);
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
