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
    const value = label === ROWS[type].label ? siteOf(url) : label;
    return <LinkRow key={`${type} ${url}`} {...ROWS[type]} value={value} url={url} />;
  });
}

/** "fs.usda.gov". */
function siteOf(url: string): string {
  const [, , host] = url.split(/[/?#]/);
  return host.replace(/^www\./, '');
}
