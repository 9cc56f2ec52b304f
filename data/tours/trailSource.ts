import type { Queryable } from '@/data/database/database';
import { wildernessIn } from '@/data/database/obstacles';
import { routableTrails, trailIdsInBbox } from '@/data/database/routableTrails';
import type { TrailSource } from '@/utils/routing/trail';

export function trailSource(db: Queryable): TrailSource {
  return {
    idsIn: (bbox) => trailIdsInBbox(db, bbox),
    read: (ids) => routableTrails(db, ids),
    wildernessIn: (bbox, exceptIds) => wildernessIn(db, bbox, exceptIds),
  };
}
