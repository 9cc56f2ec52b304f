import path from 'node:path';
import { Command, Option } from 'commander';
import { CLOSED_TO, type ClosedTo, CLOSURE_TYPES, type ClosureType } from '@/common/closure';
import { isArea } from '@/common/geometry';
import { addClosure, type ClosureRequest } from '@/server/closures/operatorClosures';
import type { Database } from '@/server/db/database';
import { webUrl } from '@/server/improve/text/links';
import { InputError } from '@/server/inputError';
import { timeZoneAt } from '@/server/timeZoneAt';
import { readAreaFile } from './areaFile';
import { closureDates } from './closureDates';
import { describeDates } from './describeDates';
import { typedFeature } from './typedFeature';
import { withDatabase } from './withDatabase';

/** Every feature inside a closed area carries its own copy of the text to every phone. */
const MAX_TEXT_LENGTH = 2_000;

type AddOptions = {
  feature?: string;
  area?: string;
  name: string;
  reason: string;
  starts?: string;
  ends?: string;
  type: ClosureType;
  closedTo: ClosedTo;
  url?: string;
};

type Place = Pick<ClosureRequest, 'featureId' | 'name' | 'geometry'>;

function parseText(typed: string): string {
  const text = typed.trim();
  if (text.length > 0 && text.length <= MAX_TEXT_LENGTH) return text;
  throw new InputError(`--reason, --name and --url take from 1 to ${MAX_TEXT_LENGTH} characters.`);
}

function parseUrl(typed: string): string {
  const url = webUrl(parseText(typed));
  if (url) return url;
  throw new InputError('--url takes an address that starts with http:// or https://.');
}

async function findPlace(db: Database, { feature: id, area, name }: AddOptions): Promise<Place> {
  if (area !== undefined) {
    // npm runs scripts from the package's folder, and says here where the operator typed the command.
    const file = path.resolve(process.env.INIT_CWD ?? '', area);
    return { featureId: null, name, geometry: readAreaFile(file, console.log) };
  }
  if (id === undefined) throw new InputError('Say what is closed, with --feature or --area.');

  const feature = await typedFeature(db, id);
  return { featureId: feature.id, name: feature.name, geometry: feature.geometry };
}

async function add(db: Database, options: AddOptions): Promise<void> {
  const now = new Date();
  const { reason, type, closedTo, url = null } = options;
  const place = await findPlace(db, options);
  const timeZone = timeZoneAt(place.geometry);
  const dates = closureDates(options, timeZone, now);

  const request = { ...place, ...dates, reason, type, closedTo, url };
  const { id, caught } = await addClosure(db, request, now);
  console.log(`Published: ${place.name}, ${describeDates(dates, timeZone)}.`);
  if (isArea(place.geometry)) console.log(`Trails, roads and places closed with it: ${caught}.`);
  if (dates.endsAt && dates.endsAt <= now) console.log('It is already over, so it shows as open.');
  console.log(id);
}

export const closureAddCommand = new Command('add')
  .description('publish a closure at once, and print its id last')
  .addOption(new Option('--feature <id>', 'the feature to close').conflicts('area'))
  .option('--area <file>', 'a GeoJSON file with the area to close')
  .option('--name <text>', 'what the map calls the area', parseText, 'Closed area')
  .requiredOption('--reason <text>', 'why it is closed', parseText)
  .option('--starts <time>', 'the first day, or a day and time, where the place is (default: now)')
  .option('--ends <time>', 'the last day, or a day and time (default: until further notice)')
  .addOption(new Option('--type <type>').choices(CLOSURE_TYPES).default('emergency'))
  .addOption(new Option('--closed-to <whom>').choices(CLOSED_TO).default('everyone'))
  .option('--url <address>', 'the page of the order', parseUrl)
  .action((options: AddOptions) => withDatabase((db) => add(db, options)));
