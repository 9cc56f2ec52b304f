import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { layOutMapAssets } from '@/plugins/mapAssets';

const PUBLIC_DIR = path.join(__dirname, 'public');

/** Lays out what the preview loads by address: SQLite, which Metro cannot bundle, and map assets. */
export async function fillPublicFolder(): Promise<void> {
  await rm(PUBLIC_DIR, { recursive: true, force: true });
  await build({
    entryPoints: [path.join(__dirname, 'standIns/sqliteWorker.ts')],
    outdir: PUBLIC_DIR,
    bundle: true,
    format: 'esm',
  });
  await cp(
    require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
    path.join(PUBLIC_DIR, 'sqlite3.wasm'),
  );
  await layOutMapAssets(path.join(PUBLIC_DIR, 'map'));
}
