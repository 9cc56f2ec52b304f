import type { ReactNode } from 'react';
import type { FeatureProperties } from '@/common/feature';
import { LinkRow } from './LinkRow';

const ROWS = {
  web: { icon: 'web', label: 'Web page' },
  article: { icon: 'newspaper-variant-outline', label: 'Article' },
  conditions: { icon: 'snowflake-thermometer', label: 'Conditions' },
} as const;

/** The links that have no place of their own higher in the sheet. */
export function LinkRows({ feature }: { feature: FeatureProperties }): ReactNode {
  return feature.links.map(({ type, label, url }) => {
    if (type === 'avalanche' || (type === 'conditions' && feature.kind === 'station')) return null;
    return <LinkRow key={`${type} ${url}`} {...ROWS[type]} value={label} url={url} />;
  });
}
