import type { Database, Queryable } from './database';

/** As much of a long answer as can be read without holding up the screen. */
export type Slice<Item> = {
  items: Item[];
  /** The records that the feed lists but this app cannot read. Older copies of them are kept. */
  unreadableIds: string[];
};

export type Slices<Item> = Iterable<Slice<Item>> | AsyncIterable<Slice<Item>>;

type Incoming<Item> = {
  /** Names the answer in the `incoming` table. Only one of a name may be on its way at a time. */
  answer: string;
  slices: Slices<Item>;
  /** An item's values by column name. */
  toRow(item: Item): object;
};

/**
 * Gathers an answer in the `incoming` table, one call a slice, while screens go on reading the old
 * data. Once it is whole, `putInPlace` moves it to its own tables in a single transaction.
 */
export async function writeWhenWhole<Item>(
  db: Database,
  { answer, slices, toRow }: Incoming<Item>,
  putInPlace: (tx: Queryable) => Promise<void>,
): Promise<void> {
  await forgetIncoming(db, answer);
  let written = 0;
  for await (const { items, unreadableIds } of slices) {
    written += items.length + unreadableIds.length;
    await db.run(
      `INSERT INTO incoming (answer, id, row)
       SELECT ?, value ->> 'id', jsonb(value) FROM json_each(?)
       UNION ALL
       SELECT ?, value, NULL FROM json_each(?)`,
      [answer, JSON.stringify(items.map(toRow)), answer, JSON.stringify(unreadableIds)],
    );
  }
  await db.transaction(async (tx) => {
    if ((await countIncoming(tx, answer)) !== written) {
      throw new Error('The database was replaced while an answer was being gathered.');
    }
    await putInPlace(tx);
    await forgetIncoming(tx, answer);
  });
}

async function countIncoming(db: Queryable, answer: string): Promise<number> {
  const [{ count }] = await db.all<{ count: number }>(
    'SELECT count(*) AS count FROM incoming WHERE answer = ?',
    [answer],
  );
  return count;
}

function forgetIncoming(db: Queryable, answer: string): Promise<void> {
  return db.run('DELETE FROM incoming WHERE answer = ?', [answer]);
}

/** Frees what a kill left half gathered. With nothing there, the WHERE saves SQLite a write. */
export function forgetAllIncoming(db: Queryable): Promise<void> {
  return db.run('DELETE FROM incoming WHERE true');
}

/** SQL that copies an answer's readable rows into a table. Its one parameter is the answer. */
export function insertIncomingSql(table: string, columns: readonly string[]): string {
  const values = columns.map((column) => `row ->> '${column}'`);
  const newValues = columns.map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO ${table} (${columns.join(', ')})
          SELECT ${values.join(', ')} FROM incoming WHERE answer = ? AND row IS NOT NULL
          ON CONFLICT DO UPDATE SET ${newValues.join(', ')}`;
}
