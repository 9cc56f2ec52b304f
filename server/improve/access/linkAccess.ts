import type { LineDraft } from '@/server/improve/draft';
import { groupsByMember } from '@/server/improve/groupsByMember';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import { findNetworks, withBorrowedLots } from './findNetworks';
import { lotsByTrail } from './lotsByTrail';
import { withFacilitiesAlong } from './withFacilitiesAlong';
import { withParking } from './withParking';
import { withReach } from './withReach';

/** Tells each lot of the winter trails that it reaches, and each trail of its lots. */
export function linkAccess(
  trails: LineDraft[],
  places: PlaceDraft[],
): { trails: LineDraft[]; places: PlaceDraft[] } {
  const lotsAt = lotsByTrail(trails, places);
  const networks = findNetworks(trails, lotsAt);
  const served = networks.filter((network) => network.lots.length > 0);
  const remote = networks.filter((network) => network.lots.length === 0 && network.sport !== null);

  const networksAt = groupsByMember(served, (network) => network.lots);
  const servedNetworksOf = groupsByMember(served, (network) => network.trails);
  const remoteNetworksOf = groupsByMember(
    withBorrowedLots(remote, trails, lotsAt),
    (network) => network.trails,
  );

  const trailsWithParking = trails.map((trail) => {
    const own = servedNetworksOf(trail);
    return withParking(trail, own.length > 0 ? own : remoteNetworksOf(trail));
  });
  return {
    trails: withFacilitiesAlong(trailsWithParking, places),
    places: places.map((place) => withReach(place, networksAt(place))),
  };
}
