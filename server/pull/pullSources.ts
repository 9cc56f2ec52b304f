import path from 'node:path';
import pLimit from 'p-limit';
import type { Bbox } from '@/common/geometry';
import { InputError } from '@/server/inputError';
import { COVERED_BBOX } from '@/server/regions';
import { baseMapDownloads } from './baseMapDownloads';
import type { Download, Pull } from './download';
import { officialDownloads } from './officialDownloads';
import type { Services } from './services';
import { TERRAIN_DOWNLOAD } from './terrainDownload';

/** These are public services, and some turn away a client that hurries. */
const DOWNLOADS_AT_ONCE = 3;
const FIRST_RETRY_MS = 2000;

type PullOptions = {
  sourcesDir: string;
  /** With none, every source that can be pulled. */
  sources: string[];
  services: Services;
  onProgress: (line: string) => void;
  bbox?: Bbox;
  firstRetryMs?: number;
};

/** Copies official sources into files. A file that fails stays as it was, and the rest go on. */
export async function pullSources(options: PullOptions): Promise<void> {
  const { sourcesDir, services, bbox = COVERED_BBOX, firstRetryMs = FIRST_RETRY_MS } = options;
  const failures: string[] = [];

  async function run({ source, part, save }: Download): Promise<void> {
    const label = part ? `${source} (${part})` : source;
    const onProgress = (line: string): void => options.onProgress(`${label}: ${line}`);
    const pull: Pull = { services, bbox, firstRetryMs, onProgress };
    try {
      onProgress(await save(path.join(sourcesDir, source), pull));
    } catch (error) {
      failures.push(`${label}: ${(error as Error).message}`);
    }
  }

  await pLimit(DOWNLOADS_AT_ONCE).map(downloadsOf(options.sources), run);
  if (failures.length > 0) {
    throw new InputError(['These were not pulled, and stay as they were:', ...failures].join('\n'));
  }
}

function downloadsOf(sources: string[]): Download[] {
  const all = [...officialDownloads(), ...baseMapDownloads(), TERRAIN_DOWNLOAD];
  if (sources.length === 0) return all;

  const known: string[] = [...new Set(all.map((download) => download.source))];
  const unknown = sources.find((source) => !known.includes(source));
  if (unknown !== undefined) {
    throw new InputError(`"${unknown}" cannot be pulled. Choose from: ${known.join(', ')}.`);
  }
  return all.filter((download) => sources.includes(download.source));
}
