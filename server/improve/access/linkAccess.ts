import type { LineDraft } from '@/server/improve/draft';
import { groupsByMember } from '@/server/improve/groupsByMember';
import { networksOf } from '@/server/improve/junctions/networks';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import { lotsByTrail } from './lotsByTrail';
import { servesTrail, sportNetworks } from './sportNetworks';
import { withFacilitiesAlong } from './withFacilitiesAlong';
import { withParking } from './withParking';
import { withReach } from './withReach';

/** Tells each lot of the winter trails that it reaches, and each trail of its lots. */
export function linkAccess(
  trails: LineDraft[],
  places: PlaceDraft[],
): { trails: LineDraft[]; places: PlaceDraft[] } {
  const lotsAt = lotsByTrail(trails, places);
  const networks = sportNetworks(trails, lotsAt);
  const networksOfLot = groupsByMember(networks, (network) => network.lots);
  const networksOfTrail = groupsByMember(networks, (network) => network.trails);
  const mixedNetworkOf = groupsByMember(networksOf(trails), (network) => network);

  function lotsThatReach(trail: LineDraft): PlaceDraft[] {
    const bySport = networksOfTrail(trail).flatMap((network) => network.lots);
    if (bySport.length > 0) return bySport;
    // A ski trail that touches no lot is reached along the snowmobile trail from which it starts.
    const byAnyTrail = mixedNetworkOf(trail).flat().flatMap(lotsAt);
    return byAnyTrail.filter((lot) => servesTrail(lot, trail));
  }

  const trailsWithParking = trails.map((trail) => withParking(trail, lotsThatReach(trail)));
  return {
    trails: withFacilitiesAlong(trailsWithParking, places),
    places: places.map((place) => withReach(place, networksOfLot(place))),
  };
}
