import { Command } from 'commander';
import { closuresNotEnded, type ListedClosure } from '@/server/db/closureListing';
import type { Database } from '@/server/db/database';
import { inColumns } from './columns';
import { describeDates } from './describeDates';
import { typedFeature } from './typedFeature';
import { withDatabase } from './withDatabase';

type ListOptions = { all?: true; feature?: string };

function toRow(closure: ListedClosure): string[] {
  const { id, type, closedTo, name, reason, timeZone } = closure;
  return [id, type, closedTo, describeDates(closure, timeZone), name, reason.replace(/\s+/g, ' ')];
}

function show(closures: ListedClosure[]): void {
  console.log(closures.length > 0 ? inColumns(closures.map(toRow)) : 'None.');
}

async function list(db: Database, { all, feature }: ListOptions): Promise<void> {
  const closures = await closuresNotEnded(db, new Date());
  if (feature !== undefined) {
    const { id } = await typedFeature(db, feature);
    return show(closures.filter((closure) => closure.featureId === id));
  }
  if (all) return show(closures);

  const orders = closures.filter((closure) => closure.isOrder);
  const others = closures.length - orders.length;
  show(orders);
  if (others > 0) {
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
