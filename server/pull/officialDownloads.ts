import { rm } from 'node:fs/promises';
import path from 'node:path';
import { STATES } from '@/common/vocabulary';
import { ORDER_SOURCES } from '@/server/closures/order';
import { writeRows } from '@/server/sources/writeRows';
import { type Download, atLeastOne } from './download';
import { OFFICIAL_SOURCES } from './officialSources';

export function officialDownloads(): Download[] {
  return [...OFFICIAL_SOURCES].map(([source, fetchRows]) => ({
    source,
    async save(dir, pull) {
      const mayBeEmpty = ORDER_SOURCES.includes(source);
      const rows = mayBeEmpty ? fetchRows(pull) : atLeastOne(fetchRows(pull));
      const count = await writeRows(path.join(dir, 'all.geojsonl.gz'), rows);
      await removeCopiesByState(dir);
      return `saved ${count} rows`;
    },
  }));
}

/** An older copy in a file for each state would be read as well, and bring back what has gone. */
async function removeCopiesByState(dir: string): Promise<void> {
  for (const state of STATES) {
    await rm(path.join(dir, `${state.toLowerCase()}.geojsonl.gz`), { force: true });
  }
}
