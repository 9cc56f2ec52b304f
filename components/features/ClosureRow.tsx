import type { ReactNode } from 'react';
import type { Closure } from '@/common/closure';
import { ClosureBadge } from '@/components/badges/ClosureBadge';
import { StatusBadge } from '@/components/badges/StatusBadge';
import { useNow } from '@/hooks/app/useNow';
import { closureStatus } from '@/utils/closures/closureStatus';
import { nameOfClosed, reasonUnderName } from '@/utils/closures/closureWording';
import { MARKER_SIZE } from './Marker';
import { PlaceRow } from './PlaceRow';

type ClosureRowProps = { closures: Closure[]; onPress(): void };

/** An order's area, or a closed feature that is not on the phone. */
export function ClosureRow({ closures, onPress }: ClosureRowProps): ReactNode {
  const [strictest = closures[0]] = closureStatus(closures, useNow()).inForce;
  return (
    <PlaceRow
      marker={<ClosureBadge size={MARKER_SIZE} />}
      name={nameOfClosed(closures)}
      caption={reasonUnderName(strictest)}
      badge={<StatusBadge closures={closures} timeZone={strictest.timeZone} />}
      onPress={onPress}
    />
  );
}
