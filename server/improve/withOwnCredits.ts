import { ownCreditOf } from '@/server/sources/ownCredit';
import type { Draft } from './draft';

/** Credits features to whoever their source's folder names in place of the usual publisher. */
export function withOwnCredits(drafts: Draft[], sourcesDir: string): Draft[] {
  const sources = [...new Set(drafts.map((draft) => draft.source))];
  const credits = new Map(sources.map((source) => [source, ownCreditOf(sourcesDir, source)]));
  return drafts.map((draft) => {
    const own = credits.get(draft.source);
    const hasTypedCredit = draft.source === 'curated' && draft.credit !== undefined;
    return own && !hasTypedCredit ? { ...draft, credit: own.credit } : draft;
  });
}
