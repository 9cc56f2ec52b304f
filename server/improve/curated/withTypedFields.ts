import type { Link } from '@/common/feature';
import type { Draft } from '@/server/improve/draft';
import type { TypedFields } from '@/server/sources/curated/typedFields';

/** Filled cells win and empty ones leave the feature alone. What was typed is no longer inferred. */
export function withTypedFields<Item extends Draft>(draft: Item, typed: TypedFields): Item {
  const { values, webPage, articles } = typed;
  const linksOf = (...types: Link['type'][]): Link[] =>
    draft.links.filter((link) => types.includes(link.type));
  const stillInferred = draft.inferred?.filter((field) => !(field in values)) ?? [];
  const oldPassRemarks =
    'passRequired' in values ? { noPassNeeded: undefined, passNote: undefined } : {};
  return {
    ...draft,
    ...oldPassRemarks,
    ...values,
    ...(values.activities && { hasTypedSports: true }),
    links: [
      ...(webPage ?? linksOf('web')),
      ...linksOf('conditions', 'avalanche'),
      ...(articles ?? linksOf('article')),
    ],
    inferred: stillInferred.length > 0 ? stillInferred : undefined,
  };
}
