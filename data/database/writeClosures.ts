import type { Closure } from '@/common/closure';
import type { Database } from './database';
import { saveFeedFact } from './feedFacts';
import { insertIncomingSql, type Slices, writeWhenWhole } from './incoming';
import { PLACE_COLUMNS, placeColumnsOf } from './placeColumns';

const ANSWER = 'closures';

const SAVE_INCOMING = insertIncomingSql('closures', [
  'id',
  'feature_id',
  'type',
  'closed_to',
  'starts_ms',
  'ends_ms',
  'published_ms',
  ...PLACE_COLUMNS,
  'properties',
  'geometry',
]);

function toRow({ geometry, ...properties }: Closure): object {
  return {
    id: properties.id,
    feature_id: properties.featureId,
    type: properties.type,
    closed_to: properties.closedTo,
    starts_ms: Date.parse(properties.startsAt),
    ends_ms: properties.endsAt && Date.parse(properties.endsAt),
    published_ms: Date.parse(properties.publishedAt),
    ...(geometry && placeColumnsOf(geometry)),
    properties,
    geometry,
  };
}

/** Adds closures, or changes them by id. */
export function mergeClosures(db: Database, slices: Slices<Closure>): Promise<void> {
  return writeWhenWhole(db, { answer: ANSWER, slices, toRow }, async (tx) => {
    await tx.run(SAVE_INCOMING, [ANSWER]);
    // The phone no longer holds the set that this ETag named, though a restored server might.
    await saveFeedFact(tx, 'closuresEtag', null);
  });
}

/** Makes the phone's closures the same as the feed's whole set. */
export function replaceClosures(
  db: Database,
  slices: Slices<Closure>,
  etag: string | null,
): Promise<void> {
  return writeWhenWhole(db, { answer: ANSWER, slices, toRow }, async (tx) => {
    await tx.run(
      'DELETE FROM closures WHERE id NOT IN (SELECT id FROM incoming WHERE answer = ?)',
      [ANSWER],
    );
    await tx.run(SAVE_INCOMING, [ANSWER]);
    await saveFeedFact(tx, 'closuresEtag', etag);
  });
}
