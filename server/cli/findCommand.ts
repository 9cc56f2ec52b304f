import { Command } from 'commander';
import type { Feature } from '@/common/feature';
import type { Database } from '@/server/db/database';
import { featuresNamed, fullNameOf } from '@/server/db/features';
import { InputError } from '@/server/inputError';
import { inColumns } from './columns';
import { withDatabase } from './withDatabase';

/** About a screenful. */
const MAX_RESULTS = 40;

function toRow(feature: Feature): string[] {
  const { id, kind, subkind, seasonLayer, near, regionId } = feature;
  const where = near ? `near ${near}` : regionId;
  return [id, fullNameOf(feature), `${seasonLayer} ${subkind ?? kind}`, where];
}

async function find(db: Database, name: string): Promise<void> {
  // Split at punctuation too, so that "sno park" and "Mt. Hood" find "Sno-Park" and "Mt Hood".
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [name];
  const features = await featuresNamed(db, words, MAX_RESULTS + 1);
  if (features.length === 0) throw new InputError(`No feature's name holds "${name}".`);

  console.log(inColumns(features.slice(0, MAX_RESULTS).map(toRow)));
  if (features.length > MAX_RESULTS) console.log('There are more. Add a word to narrow them.');
}

export const findCommand = new Command('find')
  .description("look up features' ids by name")
  .argument('<name...>', 'words of the name, in any order')
  .action((words: string[]) => withDatabase((db) => find(db, words.join(' '))));
