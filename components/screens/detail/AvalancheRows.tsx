import type { ReactNode } from 'react';
import type { Link } from '@/common/feature';
import { FactRow } from '@/components/layout/FactRow';
import { LinkRow } from './LinkRow';

const ROW = { icon: 'alert-rhombus-outline', label: 'Avalanche forecast' } as const;

export function AvalancheRows({ links }: { links: Link[] }): ReactNode {
  const forecasts = links.filter((link) => link.type === 'avalanche');
  if (forecasts.length === 0) {
    return (
      <FactRow
        {...ROW}
        value="No forecast covers this spot"
        note="That does not mean there is no danger"
      />
    );
  }
  return forecasts.map(({ label, url }) => <LinkRow key={url} {...ROW} value={label} url={url} />);
}
