import { Command } from 'commander';
import type { Database } from '@/server/db/database';
import { lastImport } from '@/server/db/imports';
import { publishedSources } from '@/server/db/sources';
import { reportText } from './reportText';
import { withDatabase } from './withDatabase';

async function report(db: Database): Promise<void> {
  const summary = await lastImport(db);
  if (summary) console.log(reportText(summary, await publishedSources(db)));
  else console.log('Nothing has been imported yet.');
}

export const reportCommand = new Command('report')
  .description('show what the last import read, dropped, inferred and changed')
  .action(() => withDatabase(report));
