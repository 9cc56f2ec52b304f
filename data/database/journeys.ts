import { Course } from '@/utils/navigation/Course';
import { type Journey, NOT_STARTED, type Progress } from '@/utils/navigation/progress';
import type { Database, Queryable } from './database';

type JourneyRow = Pick<Progress, 'stage' | 'alongM' | 'furthestM'> & {
  isHeadingBack: number;
  trip: string;
};

/** The journey that was being followed, and then any tour that was broken off for it. */
export async function journeysUnderWay(db: Queryable): Promise<Journey[]> {
  const rows = await db.all<JourneyRow>(
    `SELECT is_heading_back AS isHeadingBack, trip, stage, along_m AS alongM, furthest_m AS furthestM
     FROM journeys ORDER BY is_heading_back DESC`,
  );
  return rows.map(({ isHeadingBack, trip, ...place }) => ({
    course: new Course(JSON.parse(trip)),
    progress: { ...NOT_STARTED, ...place },
    isHeadingBack: isHeadingBack === 1,
  }));
}

export function replaceJourneys(db: Database, journeys: Journey[], now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.run('DELETE FROM journeys');
    for (const { course, progress, isHeadingBack } of journeys) {
      const { name, sport, waypoints, legs, heightsM } = course.trip;
      await tx.run(
        `INSERT INTO journeys (is_heading_back, stage, along_m, furthest_m, followed_ms, trip)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [
          Number(isHeadingBack),
          progress.stage,
          progress.alongM,
          progress.furthestM,
          now.getTime(),
          JSON.stringify({ name, sport, waypoints, legs, heightsM }),
        ],
      );
    }
  });
}

export function writeProgress(
  db: Queryable,
  { progress, isHeadingBack }: Journey,
  now: Date,
): Promise<void> {
  return db.run(
    `UPDATE journeys SET stage = ?, along_m = ?, furthest_m = ?, followed_ms = ?
     WHERE is_heading_back = ?`,
    [progress.stage, progress.alongM, progress.furthestM, now.getTime(), Number(isHeadingBack)],
  );
}

/** A tour that was broken off lasts for as long as the way back does. */
export function deleteJourneysIdleSince(db: Queryable, sinceMs: number): Promise<void> {
  return db.run('DELETE FROM journeys WHERE (SELECT max(followed_ms) FROM journeys) < ?', [
    sinceMs,
  ]);
}
