import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { StatusBadge } from '@/components/badges/StatusBadge';
import { PlaceRow } from '@/components/features/PlaceRow';
import { TraitIcons } from '@/components/features/TraitIcons';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { useNow } from '@/hooks/app/useNow';
import { useShowFeature } from '@/hooks/finder/useShowFeature';
import { useUnits } from '@/hooks/settings/useUnits';
import type { EventSummary } from '@/utils/events/eventSections';
import { formatEventTime } from '@/utils/events/eventWording';
import { formatInstant } from '@/utils/format/dates';
import { joinFacts } from '@/utils/format/phrases';
import { formatDistance } from '@/utils/format/units';

export function EventCard({ summary, from }: { summary: EventSummary; from: Position }): ReactNode {
  const now = useNow();
  const units = useUnits();
  const showFeature = useShowFeature();
  const { id, name, event, closures, position, timeZone } = summary;
  return (
    <Card style={styles.card}>
      <PlaceRow
        marker={<CalendarLeaf instant={event.startsAt} timeZone={timeZone} />}
        name={name}
        caption={formatEventTime(event, now, timeZone)}
        badge={closures.length > 0 && <StatusBadge closures={closures} timeZone={timeZone} />}
        onPress={() => showFeature(id)}
      >
        <AppText variant="caption" muted>
          {joinFacts([event.organizer, formatDistance(distanceM(from, position), units)])}
        </AppText>
        <TraitIcons feature={summary} />
      </PlaceRow>
    </Card>
  );
}

/** The date again, at a glance. It neither grows with the text size nor is read out. */
function CalendarLeaf({ instant, timeZone }: { instant: string; timeZone: string }): ReactNode {
  const { strong, soft } = useColors().primary;
  return (
    <View aria-hidden style={[styles.leaf, { backgroundColor: soft }]}>
      <AppText variant="sectionTitle" color={strong} allowFontScaling={false}>
        {formatInstant(instant, { month: 'short', timeZone })}
      </AppText>
      <AppText variant="sheetTitle" color={strong} allowFontScaling={false}>
        {formatInstant(instant, { day: 'numeric', timeZone })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm, paddingVertical: 0 },
  leaf: {
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.button,
  },
});
