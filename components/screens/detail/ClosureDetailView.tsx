import type { ReactNode } from 'react';
import { isArea, type Position } from '@/common/geometry';
import { SelectionHeader } from '@/components/screens/finder/SelectionHeader';
import type { ClosureDetail } from '@/data/finder/readDetail';
import { useHighlight } from '@/hooks/finder/useHighlight';
import { nameOfClosed } from '@/utils/closures/closureWording';
import { DetailBody } from './DetailBody';
import { StatusNotices } from './StatusNotices';

type ClosureDetailViewProps = { detail: ClosureDetail; tappedAt?: Position };

export function ClosureDetailView({
  detail: { closures, geometry },
  tappedAt,
}: ClosureDetailViewProps): ReactNode {
  useHighlight({ geometry, tappedAt });
  return (
    <>
      <SelectionHeader
        title={nameOfClosed(closures)}
        subtitle={isArea(geometry) ? 'Area closure' : 'Closure'}
      />
      <DetailBody>
        <StatusNotices closures={closures} />
      </DetailBody>
    </>
  );
}
