import { Command } from 'commander';
import { LIVE_SERVICES } from '@/server/pull/services';
import { showProgress } from './progress';
import { sourcesDir } from './settings';
import { applyMigrations } from './withDatabase';

async function pull(sources: string[]): Promise<void> {
  // It writes only files, so it also runs on a computer that has no database.
  if (process.env.DATABASE_URL) await applyMigrations();
  // Loaded only here, so that the other commands start without the readers of downloads.
  const { pullSources } = await import('@/server/pull/pullSources');
  await pullSources({
    sourcesDir: sourcesDir(),
    sources,
    services: LIVE_SERVICES,
    onProgress: showProgress,
  });
}

export const pullCommand = new Command('pull')
  .description('copy official sources into SOURCES_DIR')
  .argument('[sources...]', 'the sources to copy (default: all)')
  .action(pull);
