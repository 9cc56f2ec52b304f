import { type AreaGeometry, isArea, type Position } from '@/common/geometry';
import type { Subkind } from '@/common/vocabulary';
import type { Draft } from '@/server/improve/draft';
import { AreaIndex } from '@/server/improve/geometry/AreaIndex';

type Ownership = Pick<Draft, 'owner' | 'manager'>;

/** Parks first: a forest's boundary takes in the state parks that lie within it. */
const PUBLIC_LANDS: Subkind[] = ['park', 'forest'];

/** Fills a missing owner or manager from the park or forest that holds the feature. */
export function landOwnerFinder(drafts: Draft[]): (draft: Draft, position: Position) => Ownership {
  const areas = drafts.filter((draft): draft is Draft<AreaGeometry> => isArea(draft.geometry));
  const lands = new AreaIndex(
    PUBLIC_LANDS.flatMap((subkind) => areas.filter((area) => area.subkind === subkind)),
  );

  return ({ kind, subkind, owner, manager }, position) => {
    // Whoever is named as manager may own the land as well.
    if (manager !== '') return { owner, manager };
    // A forest's boundary takes in whole towns and private resorts.
    const mayBePrivate =
      kind === 'business' || kind === 'event' || (subkind === 'ski_area' && owner === '');
    if (mayBePrivate) return { owner, manager };
    const land = lands.holding(position).find((each) => owner === '' || each.owner === owner);
    return land ? { owner: land.owner, manager: land.manager } : { owner, manager };
  };
}
