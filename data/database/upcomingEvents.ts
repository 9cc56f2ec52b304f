import type { EventSummary } from '@/utils/events/eventSections';
import type { Queryable } from './database';
import { readSummaries } from './featureSummaries';

/** Events that have not ended, by their start. */
export async function upcomingEvents(db: Queryable, now: Date): Promise<EventSummary[]> {
  const rows = await db.all<{ id: string }>(
    'SELECT id FROM features WHERE event_ends_ms > ? ORDER BY event_starts_ms, name',
    [now.getTime()],
  );
  const ids = rows.map((row) => row.id);
  const summaries = await readSummaries(db, ids);
  return summaries.filter((summary): summary is EventSummary => summary.event !== undefined);
}
