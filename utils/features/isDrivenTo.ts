import type { FeatureProperties } from '@/common/feature';
import { isAccessKind } from '@/common/vocabulary';

/**
 * Whether a car can be sent there in winter. A maps app would take it up an unplowed road to a
 * shelter, a snow station or the middle of a forest.
 */
export function isDrivenTo({ kind, subkind }: FeatureProperties): boolean {
  if (kind === 'area') return subkind === undefined || subkind === 'ski_area';
  return isAccessKind(kind) || kind === 'business' || kind === 'event';
}
