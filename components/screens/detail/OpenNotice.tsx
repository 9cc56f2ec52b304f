import type { ReactNode } from 'react';
import type { FeatureProperties } from '@/common/feature';
import type { Subkind } from '@/common/vocabulary';
import { Notice } from '@/components/layout/Notice';
import { AppText } from '@/components/text/AppText';
import { keepsOwnHours } from '@/utils/features/featureWording';
import { LastChecked } from './LastChecked';

const PARTS_MAY_BE_CLOSED = 'Parts may be closed. Look for red hatching on the map.';
const CAVEATS: Partial<Record<Subkind, string>> = {
  road: 'This road is not known to be plowed.',
  forest: PARTS_MAY_BE_CLOSED,
  wilderness: PARTS_MAY_BE_CLOSED,
};

type OpenNoticeProps = { feature?: FeatureProperties; closesSoon: boolean };

/** "Open" means only that no closure is listed, so it always says that too, and as of when. */
export function OpenNotice({ feature, closesSoon }: OpenNoticeProps): ReactNode {
  const finding = closesSoon ? 'No closure listed right now' : 'No closure listed';
  if (feature && keepsOwnHours(feature)) {
    return (
      <Notice tone="neutral" icon="check-circle-outline" title={finding}>
        <LastChecked />
      </Notice>
    );
  }
  const caveat = feature?.subkind && CAVEATS[feature.subkind];
  return (
    <Notice tone="open" icon="check-circle" title="Open">
      {caveat && <AppText>{caveat}</AppText>}
      <LastChecked finding={finding} />
    </Notice>
  );
}
