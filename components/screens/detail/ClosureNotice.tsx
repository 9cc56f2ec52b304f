import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Closure, isInForce } from '@/common/closure';
import { ClosureBadge } from '@/components/badges/ClosureBadge';
import { HatchStrip } from '@/components/badges/HatchStrip';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/layout/Notice';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useNow } from '@/hooks/app/useNow';
import { useOpenLink } from '@/hooks/app/useOpenLink';
import {
  CLOSED_LABELS,
  CLOSED_TO_LABELS,
  closesLabel,
  closurePeriod,
  reasonUnderName,
} from '@/utils/closures/closureWording';

/** As on the map, a seasonal closure has the thinner hatch. */
const HATCH_HEIGHTS = { emergency: 6, seasonal: 3 };

type ClosureNoticeProps = {
  closure: Closure;
  /** The feature's. Without it, the closure's own is used. */
  timeZone?: string;
  children?: ReactNode;
};

/** One closure, in force or coming: why, for whom, from when to when, and its order. */
export function ClosureNotice({
  closure,
  timeZone = closure.timeZone,
  children,
}: ClosureNoticeProps): ReactNode {
  const now = useNow();
  const openLink = useOpenLink();
  const { url } = closure;
  const terms = (
    <>
      <AppText>{reasonUnderName(closure)}</AppText>
      <AppText variant="captionStrong">{CLOSED_TO_LABELS[closure.closedTo]}</AppText>
      <AppText variant="caption" muted>
        {closurePeriod(closure, now, timeZone)}
      </AppText>
      {children}
      {url !== undefined && (
        <Button
          label="Read the order"
          icon="open-in-new"
          emphasis="plain"
          onPress={() => openLink(url)}
          style={styles.link}
        />
      )}
    </>
  );

  if (!isInForce(closure, now)) {
    return (
      <Notice tone="caution" icon="clock-alert-outline" title={closesLabel(closure, now, timeZone)}>
        {terms}
      </Notice>
    );
  }
  return (
    <View style={styles.hatched}>
      <Notice tone="closed" icon={<ClosureBadge size={22} />} title={CLOSED_LABELS[closure.type]}>
        {terms}
      </Notice>
      <View style={styles.hatch}>
        <HatchStrip height={HATCH_HEIGHTS[closure.type]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hatched: { borderRadius: RADIUS.button, overflow: 'hidden' },
  hatch: { position: 'absolute', top: 0, left: 0, right: 0 },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -SPACE.sm },
});
