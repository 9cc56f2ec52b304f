import type { ReactNode } from 'react';
import type { Closure } from '@/common/closure';
import type { FeatureProperties } from '@/common/feature';
import { Notice } from '@/components/layout/Notice';
import { AppText } from '@/components/text/AppText';
import { useNow } from '@/hooks/app/useNow';
import { closureStatus } from '@/utils/closures/closureStatus';
import { ClosureNotice } from './ClosureNotice';
import { LastChecked } from './LastChecked';
import { OpenNotice } from './OpenNotice';

type StatusNoticesProps = {
  closures: Closure[];
  /** Missing where only the closures are on the phone. */
  feature?: FeatureProperties;
};

/** The status first, then every other closure that is in force or starts within a week. */
export function StatusNotices({ closures, feature }: StatusNoticesProps): ReactNode {
  const { inForce, upcoming } = closureStatus(closures, useNow());
  const [strictest, ...others] = inForce;
  return (
    <>
      {strictest ? (
        <ClosureNotice closure={strictest} timeZone={feature?.timeZone}>
          <LastChecked />
        </ClosureNotice>
      ) : (
        <OpenNotice feature={feature} closesSoon={upcoming.length > 0} />
      )}
      {[...others, ...upcoming].map((closure) => (
        <ClosureNotice key={closure.id} closure={closure} timeZone={feature?.timeZone} />
      ))}
      {feature?.statusNote ? (
        <Notice tone="caution" icon="information-outline" title="Check before you go">
          <AppText>{feature.statusNote}</AppText>
        </Notice>
      ) : null}
    </>
  );
}
