import { Command } from 'commander';
import { liftClosure } from '@/server/closures/operatorClosures';
import type { Database } from '@/server/db/database';
import { withDatabase } from './withDatabase';

async function end(db: Database, id: string): Promise<void> {
  const ended = await liftClosure(db, id, new Date());
  console.log(ended === 0 ? `${id} had already ended.` : `Lifted ${id}. Closures ended: ${ended}.`);
}

export const closureEndCommand = new Command('end')
  .description('lift a closure now, or a whole order')
  .argument('<id>', 'as "closure add" or "closure list" printed it')
  .action((id: string) => withDatabase((db) => end(db, id.trim())));
