import { type ReactNode, useState } from 'react';
import { ScrollView, SectionList, StyleSheet } from 'react-native';
import { ACTIVITY_LABELS } from '@/common/labels';
import { ACTIVITIES, type Activity } from '@/common/vocabulary';
import { OriginNote } from '@/components/features/OriginNote';
import { Chip } from '@/components/filters/Chip';
import { EmptyState } from '@/components/layout/EmptyState';
import { listStyles } from '@/components/layout/listStyles';
import { SectionTitle } from '@/components/text/SectionTitle';
import { ACTIVITY_ICONS } from '@/constants/icons';
import { SPACE } from '@/constants/spacing';
import { useNow } from '@/hooks/app/useNow';
import { usePullToRefresh } from '@/hooks/feed/usePullToRefresh';
import { useListOrigin } from '@/hooks/screens/useListOrigin';
import { eventSections, type EventSummary } from '@/utils/events/eventSections';
import { toggled } from '@/utils/toggled';
import { EventCard } from './EventCard';

export function EventList({ events }: { events: EventSummary[] }): ReactNode {
  const origin = useListOrigin();
  const pullToRefresh = usePullToRefresh();
  const [chosen, setChosen] = useState<Activity[]>([]);
  const sections = eventSections(events, chosen, useNow());

  const noMatches = (
    <EmptyState
      icon="calendar-search"
      title="No events match"
      message="None is listed for the activities you chose."
      action={{ label: 'Show all events', onPress: () => setChosen([]) }}
    />
  );
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipStrip}
        contentContainerStyle={styles.chips}
      >
        {ACTIVITIES.map((activity) => (
          <Chip
            key={activity}
            label={ACTIVITY_LABELS[activity]}
            icon={ACTIVITY_ICONS[activity]}
            isSelected={chosen.includes(activity)}
            onToggle={() => setChosen(toggled(chosen, activity))}
          />
        ))}
      </ScrollView>
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) => <SectionTitle>{section.title}</SectionTitle>}
        renderItem={({ item }) => <EventCard summary={item} from={origin.position} />}
        stickySectionHeadersEnabled={false}
        {...pullToRefresh}
        ListEmptyComponent={noMatches}
        ListFooterComponent={sections.length > 0 ? <OriginNote origin={origin} /> : null}
        contentContainerStyle={[listStyles.cards, styles.sections]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chipStrip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  // Headings and cards bring their own margins.
  sections: { gap: 0 },
});
