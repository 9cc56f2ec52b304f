import type { ReactNode } from 'react';
import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { StatusBadge } from '@/components/badges/StatusBadge';
import { AppText } from '@/components/text/AppText';
import { useColors } from '@/context/ThemeContext';
import { useNow } from '@/hooks/app/useNow';
import { closureStatus } from '@/utils/closures/closureStatus';
import { describeClosure } from '@/utils/closures/closureWording';
import type { FeatureSummary } from '@/utils/features/featureSummary';
import { describeForRow, keepsOwnHours } from '@/utils/features/featureWording';
import { FeatureIcon } from './FeatureIcon';
import { PlaceRow } from './PlaceRow';
import { TraitIcons } from './TraitIcons';

type FeatureRowProps = {
  summary: FeatureSummary;
  /** Where the distance is measured from. Without it the row shows none. */
  from?: Position;
  /** The line under the name. The default gives the pass. */
  caption?: string;
  onPress(): void;
  /** More lines at the foot of the row. */
  children?: ReactNode;
};

export function FeatureRow({
  summary,
  from,
  caption,
  onPress,
  children,
}: FeatureRowProps): ReactNode {
  const colors = useColors();
  const { inForce, upcoming } = closureStatus(summary.closures, useNow());
  const isClosed = inForce.length > 0;
  const showsStatus = isClosed || upcoming.length > 0 || !keepsOwnHours(summary);
  return (
    <PlaceRow
      marker={<FeatureIcon feature={summary} isClosed={isClosed} />}
      name={summary.name}
      caption={caption ?? describeForRow(summary)}
      badge={showsStatus && <StatusBadge closures={summary.closures} timeZone={summary.timeZone} />}
      distanceM={from && distanceM(from, summary.position)}
      onPress={onPress}
    >
      {isClosed && (
        <AppText variant="caption" color={colors.closed.strong} numberOfLines={2}>
          {describeClosure(inForce[0])}
        </AppText>
      )}
      <TraitIcons feature={summary} />
      {children}
    </PlaceRow>
  );
}
