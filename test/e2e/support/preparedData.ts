import path from 'node:path';
import { devDatabaseUrl, withNameSuffix } from '@/dev/database';
import type { DataName } from '@/dev/loadData';

export const PREVIEW_DIR = path.resolve('dev/preview/dist');

/** Where the set-up leaves imported data. Each check works on a copy of the database. */
export function preparedData(name: DataName) {
  return {
    databaseUrl: withNameSuffix(devDatabaseUrl(), `e2e_${name}`),
    packsDir: path.resolve(`var/e2e/${name}-packs`),
  };
}
