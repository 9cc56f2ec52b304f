import { Command } from 'commander';
import { closuresNotEnded, type ListedClosure } from '@/server/db/closureListing';
import type { Database } from '@/server/db/database';
import { inColumns } from './columns';
import { describeDates } from './describeDates';
import { withDatabase } from './withDatabase';

type ListOptions = { all?: true; feature?: string };

function isAskedFor(closure: ListedClosure, { all, feature }: ListOptions): boolean {
  if (feature !== undefined) return closure.featureId === feature.trim();
  return all ?? closure.isOrder;
}

function toRow(closure: ListedClosure): string[] {
  const { id, type, closedTo, name, reason, timeZone } = closure;
  return [id, type, closedTo, describeDates(closure, timeZone), name, reason.replace(/\s+/g, ' ')];
}

async function list(db: Database, options: ListOptions): Promise<void> {
  const closures = await closuresNotEnded(db, new Date());
  const shown = closures.filter((closure) => isAskedFor(closure, options));
  console.log(shown.length > 0 ? inColumns(shown.map(toRow)) : 'None.');

  const others = closures.length - shown.length;
  if (others > 0 && options.feature === undefined) {
    console.log(
      `--all adds seasons, closed sites and what lies inside the orders: ${others} more.`,
    );
  }
}

export const closureListCommand = new Command('list')
  .description("list the orders and the operator's closures that have not ended")
  .option('--all', 'also seasons, closed sites and each feature inside an order')
  .option('--feature <id>', 'every closure of one feature')
  .action((options: ListOptions) => withDatabase((db) => list(db, options)));
