import { ACTIVITIES } from '@/common/vocabulary';
import { withInferred } from '@/server/improve/draft';
import { networkLengthM } from '@/server/improve/junctions/networks';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import { trailsNearestFirst } from './nearestFirst';
import type { SportNetwork } from './sportNetworks';

/** A lot with the trails that it reaches, how far each sport goes, and those sports. */
export function withReach(lot: PlaceDraft, networks: SportNetwork[]): PlaceDraft {
  if (networks.length === 0) return lot;

  const lengthMByActivity: Record<string, number> = {};
  for (const { sport, trails } of networks) {
    if (sport) lengthMByActivity[sport] = (lengthMByActivity[sport] ?? 0) + networkLengthM(trails);
  }
  const trails = trailsNearestFirst(
    networks.flatMap((network) => network.trails),
    lot,
  );
  const reached = { ...lot, reach: { trailIds: trails.map(({ id }) => id), lengthMByActivity } };

  const sports = ACTIVITIES.filter(
    (sport) => lot.activities.includes(sport) || sport in lengthMByActivity,
  );
  const gainsSports = sports.length > lot.activities.length;
  return gainsSports ? withInferred(reached, 'activities', sports) : reached;
}
