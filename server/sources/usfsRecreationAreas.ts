import { readNamedPoints } from './namedPoints';
import type { ListedAs, RecreationRecord } from './recreationRecord';
import type { SourceFolder } from './rows';
import { readRecreationSports } from './usfsRecreationActivities';

/** The map markers that can be believed. Sno-parks carry anything, "Beachcombing" included. */
const LISTED_AS = new Map<string, ListedAs>([
  ['trailhead', 'trailhead'],
  ['skiing/snowboarding', 'ski_area'],
  ['cabin rentals', 'rental_cabin'],
  ['campground camping', 'campground'],
  ['intermediate parent group', 'overview'],
  ['forest service shield', 'overview'],
]);

const NOTABLE_STATUSES = ['closed', 'temporarily closed', 'unreachable'];

export async function readRecreationAreas(folder: SourceFolder): Promise<RecreationRecord[]> {
  const sportsByArea = await readRecreationSports(folder);
  const areas = await readNamedPoints(folder, 'usfs-recreation-areas', 'recareaname');
  return areas.map(({ name, position, text }) => ({
    source: 'usfs-recreation-areas',
    name,
    position,
    listedAs: LISTED_AS.get(text('markeractivity').toLowerCase()) ?? 'other',
    listedSports: sportsByArea.get(text('recareaid')) ?? [],
    descriptionHtml: text('recareadescription'),
    feesHtml: text('feedescription'),
    rulesHtml: text('restrictions', 'operational_hours'),
    amenities: '',
    openSeason: text('open_season_start', 'open_season_end').replace('\n', ' to '),
    chargesFee: false,
    forestName: text('forestname'),
    webPage: text('recareaurl'),
    statusNote: statusNote(text('openstatus').toLowerCase()),
  }));
}

function statusNote(status: string): string | undefined {
  if (!NOTABLE_STATUSES.includes(status)) return undefined;
  return `An undated Forest Service page says “${status}”, which may be out of date.`;
}
