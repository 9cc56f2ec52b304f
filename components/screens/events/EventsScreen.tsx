import type { ReactNode } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { TabScreen } from '@/components/layout/TabScreen';
import { upcomingEvents } from '@/data/database/upcomingEvents';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import { EventList } from './EventList';
import { NoEvents } from './NoEvents';

export function EventsScreen(): ReactNode {
  const query = useFeedQuery(['upcomingEvents'], upcomingEvents);
  return (
    <TabScreen title="Events">
      <Loaded query={query}>
        {(events) => (events.length > 0 ? <EventList events={events} /> : <NoEvents />)}
      </Loaded>
    </TabScreen>
  );
}
