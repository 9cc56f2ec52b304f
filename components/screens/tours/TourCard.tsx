import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ACTIVITY_LABELS } from '@/common/labels';
import { Badge } from '@/components/badges/Badge';
import { IconButton } from '@/components/buttons/IconButton';
import { Tappable } from '@/components/buttons/Tappable';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { ACTIVITY_ICONS } from '@/constants/icons';
import { SPACE } from '@/constants/spacing';
import { useNow } from '@/hooks/app/useNow';
import { useUnits } from '@/hooks/settings/useUnits';
import { useRouteWarnings } from '@/hooks/tours/useRouteWarnings';
import { useSavedTourActions } from '@/hooks/tours/useSavedTourActions';
import { joinFacts } from '@/utils/format/phrases';
import { formatDistance } from '@/utils/format/units';
import type { Tour } from '@/utils/tours/tour';
import { formatClimb } from '@/utils/tours/tourWording';
import { closureBadge } from '@/utils/tours/warningWording';
import { RouteShape } from './RouteShape';

/** With less room than this for text of normal size, the words move under the thumbnail. */
const LEAST_NAME_WIDTH = 130;

export function TourCard({ tour, onOpenMenu }: { tour: Tour; onOpenMenu(): void }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const units = useUnits();
  const { follow } = useSavedTourActions();
  const closure = closureBadge(useRouteWarnings(tour), tour.updatedAt, useNow());

  return (
    <Card style={styles.card}>
      <Tappable
        accessibilityHint="Follows the tour on the map"
        onPress={() => follow(tour)}
        style={styles.tour}
      >
        <RouteShape route={tour.geometry} sport={tour.sport} />
        <View style={[styles.words, { flexBasis: LEAST_NAME_WIDTH * fontScale }]}>
          <AppText variant="rowTitle">{tour.name}</AppText>
          <AppText muted>
            {joinFacts([
              formatDistance(tour.distanceM, units),
              `Climb ${formatClimb(tour.climbM, units)}`,
            ])}
          </AppText>
          <View style={styles.badges}>
            <Badge
              tone="neutral"
              icon={ACTIVITY_ICONS[tour.sport]}
              label={ACTIVITY_LABELS[tour.sport]}
            />
            {closure && <Badge {...closure} />}
          </View>
        </View>
      </Tappable>
      <IconButton icon="dots-vertical" label={`Options for ${tour.name}`} onPress={onOpenMenu} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: 0 },
  tour: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: 0,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs / 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.xs },
});
