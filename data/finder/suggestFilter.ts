import type { Queryable } from '@/data/database/database';
import {
  type FilterGroup,
  type FilterState,
  groupsInUse,
  withoutGroup,
} from '@/utils/filter/filterState';
import { describeChoices, formatMatches } from '@/utils/filter/filterWording';
import { formatCount } from '@/utils/format/numbers';
import { countMatches } from './matches';

/** A wider filter, why it is offered, and the label of the button that applies it. */
type Suggestion = { filter: FilterState; reason: string; action: string };

type Count = (filter: FilterState) => Promise<number>;

export async function suggestFilter(
  db: Queryable,
  filter: FilterState,
  now: Date,
): Promise<Suggestion | null> {
  const count: Count = async (tried) => (await countMatches(db, tried, now)).total;
  return (await addSnoParks(filter, count)) ?? dropOneGroup(filter, count);
}

async function addSnoParks(filter: FilterState, count: Count): Promise<Suggestion | null> {
  if (!filter.kinds.includes('trailhead') || filter.kinds.includes('snopark')) return null;
  const gain = await count({ ...filter, kinds: ['snopark'] });
  if (gain === 0) return null;
  return {
    filter: { ...filter, kinds: [...filter.kinds, 'snopark'] },
    reason: 'Most winter trailheads are sno-parks.',
    action: `Add ${formatCount(gain, 'matching sno-park')}`,
  };
}

/** Choices within a group are alternatives, so only dropping a whole group can add matches. */
async function dropOneGroup(filter: FilterState, count: Count): Promise<Suggestion | null> {
  if ((await count(filter)) > 0) return null;

  const drops: { group: FilterGroup; gain: number }[] = [];
  for (const group of groupsInUse(filter)) {
    const gain = await count(withoutGroup(filter, group));
    if (gain > 0) drops.push({ group, gain });
  }
  drops.sort((a, b) => b.gain - a.gain);
  // People give up their sport last, so it is named only when nothing else helps.
  const best = drops.find(({ group }) => group !== 'activities') ?? drops.at(0);
  if (!best) return null;

  const choices = `“${describeChoices(filter, best.group)}”`;
  return {
    filter: withoutGroup(filter, best.group),
    reason:
      groupsInUse(filter).length === 1
        ? `Nothing is listed under ${choices}.`
        : `No place has all of these. Without ${choices} you get ${formatMatches(best.gain)}.`,
    action: `Drop ${choices}`,
  };
}
