import type { Draft } from '@/server/improve/draft';

/** Spells a forest as its boundary does: the lists differ over a hyphen and a final "s". */
export function forestSpeller(drafts: Draft[]): (manager: string) => string {
  const forests = drafts.filter(({ subkind }) => subkind === 'forest');
  const spellings = new Map(forests.map(({ manager }) => [looseSpelling(manager), manager]));
  return (manager) => spellings.get(looseSpelling(manager)) ?? manager;
}

function looseSpelling(name: string): string {
  return name.replaceAll('-', ' ').replace(/s$/, '');
}
