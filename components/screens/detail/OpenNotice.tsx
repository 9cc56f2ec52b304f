import type { ReactNode } from 'react';
import type { FeatureProperties } from '@/common/feature';
import { Notice } from '@/components/layout/Notice';
import { AppText } from '@/components/text/AppText';
import { keepsOwnHours } from '@/utils/features/featureWording';
import { LastChecked } from './LastChecked';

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
  return (
    <Notice tone="open" icon="check-circle" title="Open">
      {feature?.subkind === 'road' && <AppText>This road is not known to be plowed.</AppText>}
      <LastChecked finding={finding} />
    </Notice>
  );
}
