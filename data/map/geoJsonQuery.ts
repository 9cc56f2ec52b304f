import type { Queryable } from '@/data/database/database';
import type { SqlPart } from '@/data/database/sqlPart';

const TABLES = {
  // This keeps to the order of the rows. With an index, each page would sort them all again.
  features: 'features NOT INDEXED',
  emergencyClosures: 'closures INDEXED BY emergency_closures',
};

/** GeoJSON features that SQLite writes out itself, so that JavaScript never parses a geometry. */
export type GeoJsonQuery = {
  table: keyof typeof TABLES;
  /** An expression for each property. */
  properties: Record<string, SqlPart | string>;
  /** An expression for the geometry's JSON. */
  geometry: string;
  where: SqlPart;
  /** A last touch to the text of each page. */
  finish?(features: string): string;
};

/** A row's own position, as a geometry. Both tables have one. */
export const ANCHOR_POINT = `'{"type":"Point","coordinates":[' || lon || ',' || lat || ']}'`;

/** About 2 MB of trails, which is as much as may cross to JavaScript without a stutter. */
const ROWS_PER_PAGE = 1000;

type Page = { features: string | null; rows: number; lastRowId: number };

/** Hands over the text of one FeatureCollection, piece by piece. */
export async function readGeoJson(
  db: Queryable,
  queries: GeoJsonQuery[],
  take: (text: string) => unknown,
): Promise<void> {
  await take('{"type":"FeatureCollection","features":[');
  let separator = '';
  for (const query of queries) {
    let page: Page | undefined;
    do {
      page = await readPage(db, query, page?.lastRowId ?? 0);
      if (page.features === null) break;
      await take(separator + (query.finish?.(page.features) ?? page.features));
      separator = ',';
    } while (page.rows === ROWS_PER_PAGE);
  }
  await take(']}');
}

export async function readGeoJsonText(db: Queryable, queries: GeoJsonQuery[]): Promise<string> {
  const pieces: string[] = [];
  await readGeoJson(db, queries, (text) => pieces.push(text));
  return pieces.join('');
}

async function readPage(db: Queryable, query: GeoJsonQuery, afterRowId: number): Promise<Page> {
  const properties = jsonObject(query.properties);
  const [page] = await db.all<Page>(
    `SELECT group_concat(feature, ',') AS features, count(*) AS rows, max(row_id) AS lastRowId
     FROM (
       SELECT rowid AS row_id,
         concat('{"type":"Feature","properties":', ${properties.sql},
                ',"geometry":', ${query.geometry}, '}') AS feature
       FROM ${TABLES[query.table]}
       WHERE rowid > ? AND (${query.where.sql})
       ORDER BY rowid LIMIT ${ROWS_PER_PAGE}
     )`,
    [...properties.params, afterRowId, ...query.where.params],
  );
  return page;
}

function jsonObject(properties: GeoJsonQuery['properties']): SqlPart {
  const entries = Object.entries(properties).map(([name, value]) => {
    const { sql, params } = typeof value === 'string' ? { sql: value, params: [] } : value;
    return { sql: `'${name}', ${sql}`, params };
  });
  return {
    sql: `json_object(${entries.map((entry) => entry.sql).join(', ')})`,
    params: entries.flatMap((entry) => entry.params),
  };
}
