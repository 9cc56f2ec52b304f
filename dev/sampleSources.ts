import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { writeSample } from '@/dev/sample/writeSample';

/** The folder of today's sample. It is written again each day, since its dates count from today. */
export async function sampleSourcesDir(today: Date): Promise<string> {
  const allDays = path.resolve('var/sample');
  const dir = path.join(allDays, today.toISOString().slice(0, 10));
  if (!existsSync(dir)) {
    await rm(allDays, { recursive: true, force: true });
    await writeSample(`${dir}.partial`, today);
    await rename(`${dir}.partial`, dir);
  }
  return dir;
}
