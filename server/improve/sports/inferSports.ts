import { distanceM } from '@/common/distance';
import type { Activity } from '@/common/vocabulary';
import { lotsByTrail } from '@/server/improve/access/lotsByTrail';
import { connectedGroups } from '@/server/improve/connectedGroups';
import { type LineDraft, withInferred } from '@/server/improve/draft';
import { neighboursWithin } from '@/server/improve/geometry/neighboursWithin';
import { neighboursAmong, networkBbox } from '@/server/improve/junctions/networks';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import { offRoadTrails } from './offRoadTrails';

/** A trail's record breaks off where it crosses a highway or a parcel of private land. */
const LONGEST_BREAK_M = 300;
/** A network that spreads wider may only be passing by the ski trail or skiers' lot that it meets. */
const WIDEST_SKI_NETWORK_M = 12_000;

type Evidence = {
  neighboursOf: (trail: LineDraft) => LineDraft[];
  sportsOfLotsAt: (trail: LineDraft) => Activity[];
};

/** Gives winter trails with no stated use the sport of the trails and lots to which they connect. */
export function inferSports(
  trails: LineDraft[],
  places: PlaceDraft[],
  roads: LineDraft[],
): LineDraft[] {
  const offRoad = new Set(offRoadTrails(trails.filter(hasNoStatedUse), roads));
  const firmlyInferred = inferFrom(firmEvidence(trails, places), trails, offRoad);
  return inferFrom(looseEvidence(firmlyInferred, places), firmlyInferred, offRoad);
}

/** A shared junction, and a lot whose record speaks of snowmobile trails. */
function firmEvidence(trails: LineDraft[], places: PlaceDraft[]): Evidence {
  const lotsAt = lotsByTrail(
    trails,
    places.filter(({ lot }) => lot?.speaksOfSnowmobileTrails),
  );
  return {
    neighboursOf: neighboursAmong(trails),
    sportsOfLotsAt: (trail) => (lotsAt(trail).length > 0 ? ['snowmobile'] : []),
  };
}

/** A trail across a short break, and whatever sports a lot lists. */
function looseEvidence(trails: LineDraft[], places: PlaceDraft[]): Evidence {
  const lotsAt = lotsByTrail(trails, places);
  return {
    neighboursOf: neighboursWithin(LONGEST_BREAK_M, trails.filter(hasNoStatedUse), trails),
    sportsOfLotsAt: (trail) => lotsAt(trail).flatMap((lot) => lot.activities),
  };
}

function inferFrom(evidence: Evidence, trails: LineDraft[], offRoad: Set<LineDraft>): LineDraft[] {
  const inferred = new Map<LineDraft, LineDraft>();
  for (const network of connectedGroups(trails.filter(hasNoStatedUse), evidence.neighboursOf)) {
    const sports = sportsOf(network, evidence);
    if (sports.length === 0) continue;
    for (const trail of network) {
      // Most snowmobile trails follow roads, and most of the ski loops that join them do not.
      if (sports.includes('snowmobile') && offRoad.has(trail)) continue;
      inferred.set(trail, withInferred(trail, 'activities', sports));
    }
  }
  return trails.map((trail) => inferred.get(trail) ?? trail);
}

/** A trail in Wilderness is already `prohibited`, so nothing is inferred for it or through it. */
function hasNoStatedUse(trail: LineDraft): boolean {
  if (trail.hasTypedSports) return false;
  return trail.activities.length === 0 && trail.snowmobileRule === 'not_stated';
}

function sportsOf(network: LineDraft[], evidence: Evidence): Activity[] {
  const known = [
    ...network.flatMap(evidence.neighboursOf).flatMap((trail) => trail.activities),
    ...network.flatMap(evidence.sportsOfLotsAt),
  ];
  if (known.includes('snowmobile')) return ['snowmobile'];
  const [west, south, east, north] = networkBbox(network);
  const isSkiSized = distanceM([west, south], [east, north]) <= WIDEST_SKI_NETWORK_M;
  return isSkiSized && known.includes('nordic_ski') ? ['nordic_ski', 'snowshoe'] : [];
}
