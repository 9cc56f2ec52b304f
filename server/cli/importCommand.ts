import { Command } from 'commander';
import { ORDER_SOURCES } from '@/server/closures/order';
import type { Database } from '@/server/db/database';
import { publishedSources } from '@/server/db/sources';
import { refreshClosures } from '@/server/publish/refreshClosures';
import { SOURCE_IDS } from '@/server/sources/catalog';
import { showProgress } from './progress';
import { describeChanges, describeClosureChanges } from './reportText';
import { filledSourcesDir } from './settings';
import { withDatabase } from './withDatabase';

type ImportFlags = { closuresOnly?: true; confirm?: true };

async function importClosures(db: Database, { confirm }: ImportFlags): Promise<void> {
  const options = { now: new Date(), isLossConfirmed: confirm };
  showProgress(describeClosureChanges(await refreshClosures(db, filledSourcesDir(), options)));

  // Nobody reads a report every hour, and each of these may be a closure that no phone shows.
  const copies = (await publishedSources(db)).filter(({ id }) => ORDER_SOURCES.includes(id));
  for (const problem of copies.flatMap((copy) => copy.problems)) showProgress(problem);
}

async function importEverything(db: Database, { confirm }: ImportFlags): Promise<void> {
  // Loaded only here, so that `closure add` does not wait for the whole pipeline to load.
  const { importSources } = await import('@/server/publish/importSources');
  const summary = await importSources(db, {
    sourcesDir: filledSourcesDir(),
    onProgress: showProgress,
    isLossConfirmed: confirm,
  });
  for (const line of describeChanges(summary)) showProgress(line);

  const copies = await publishedSources(db);
  const absent = SOURCE_IDS.filter((id) => !copies.some((copy) => copy.id === id));
  const problems = copies.flatMap((copy) => copy.problems);
  if (absent.length > 0) showProgress(`Absent sources: ${absent.join(', ')}`);
  if (problems.length > 0) showProgress(`Problems that "report" lists: ${problems.length}`);
}

export const importCommand = new Command('import')
  .description('read SOURCES_DIR, improve it, and publish features and closures')
  .option('--closures-only', 'read only the orders, and leave the features as they are')
  .option('--confirm', 'go on although a source has gone or lost much of its rows')
  .action((flags: ImportFlags) => {
    const run = flags.closuresOnly ? importClosures : importEverything;
    return withDatabase((db) => run(db, flags));
  });
