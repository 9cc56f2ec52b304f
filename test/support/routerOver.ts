import type { Activity } from '@/common/vocabulary';
import { Router } from '@/data/tours/Router';
import { positionsOf } from '@/test/builders/tours';
import { DiskFiles } from '@/test/fakes/diskFiles';
import type { Leg } from '@/utils/routing/leg';
import { type Plan, waypointAt } from '@/utils/tours/tour';
import { feedDatabaseWith } from './feedDatabaseWith';
import type { FeedContents } from './fillFeed';
import { temporaryFolder } from './temporaryFolder';

export const NOW = new Date('2027-01-07T20:00:00Z');

export async function routerOver(contents: FeedContents) {
  return new Router(await feedDatabaseWith(contents), new DiskFiles(temporaryFolder()));
}

export function aPlan(path: string, sport: Activity = 'nordic_ski'): Plan {
  return { sport, waypoints: positionsOf(path).map((position) => waypointAt(position)) };
}

/** The one leg between two waypoints. */
export async function legOver(contents: FeedContents, path: string, sport?: Activity) {
  const router = await routerOver(contents);
  const [leg] = await router.legsOf(aPlan(path, sport), NOW);
  return leg;
}

export function namesAlong(leg: Leg) {
  return leg.map(({ trail }) => trail?.name ?? 'off-trail');
}
