import type { ReactNode } from 'react';
import type { Closure } from '@/common/closure';
import { useNow } from '@/hooks/app/useNow';
import { closureStatus } from '@/utils/closures/closureStatus';
import { shortStatus } from '@/utils/closures/closureWording';
import { Badge } from './Badge';

type StatusBadgeProps = { closures: Closure[]; timeZone?: string };

/** "Open", "Closed" or "Closes Saturday". It turns on the minute. */
export function StatusBadge({ closures, timeZone }: StatusBadgeProps): ReactNode {
  const now = useNow();
  return <Badge {...shortStatus(closureStatus(closures, now), now, timeZone)} />;
}
