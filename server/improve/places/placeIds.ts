import type { Listing } from './listings';
import { coreWords, nameWords } from './nameWords';

const MAX_NAME_LENGTH = 24;

/**
 * Hands out ids such as "snopark-kapka-43n121w", made of what both lists agree on: the role, the
 * core of the name, and the whole degrees of the position.
 */
export function placeIdMaker(): (lead: Listing) => string {
  const taken = new Set<string>();
  return (lead) => {
    let id = idFrom(coreWords(lead.name), lead);
    const fullId = idFrom(nameWords(lead.name), lead);
    for (let count = 1; taken.has(id); count++) id = count === 1 ? fullId : `${fullId}-${count}`;
    taken.add(id);
    return id;
  };
}

function idFrom(words: string[], { role, record }: Listing): string {
  const [west, north] = record.position.map((degrees) => Math.trunc(Math.abs(degrees)));
  const name = words.join('').slice(0, MAX_NAME_LENGTH);
  return `${role.replace('_', '')}-${name}-${north}n${west}w`;
}
