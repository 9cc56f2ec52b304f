import { type NamedPoint, readNamedPoints } from './namedPoints';
import type { ListedAs, RecreationRecord } from './recreationRecord';
import type { SourceFolder } from './rows';
import { sportsOfActivity } from './usfsRecreationActivities';

const LISTED_AS = new Map<string, ListedAs>([
  ['SNOWPARK', 'snopark'],
  ['SNOWPLAY AREA', 'snow_play'],
  ['TRAILHEAD', 'trailhead'],
  ['OHV STAGING AREA', 'trailhead'],
  ['SKI AREA NORDIC', 'trailhead'],
  ['SKI AREA ALPINE', 'ski_area'],
  ['HOTEL, LODGE, RESORT', 'resort'],
  ['CAMPGROUND', 'campground'],
]);

export async function readSites(folder: SourceFolder): Promise<RecreationRecord[]> {
  const sites = await readNamedPoints(folder, 'usfs-sites', 'site_name');
  return sites.map(toRecord);
}

function toRecord(site: NamedPoint): RecreationRecord {
  const { name, position, text } = site;
  return {
    source: 'usfs-sites',
    name,
    position,
    listedAs: listedAs(site),
    listedSports: text('activity_type_list').split('|').flatMap(sportsOfActivity),
    descriptionHtml: withoutStraySemicolons(text('recarea_description')),
    feesHtml: text('fee_description', 'passes', 'permit_information'),
    rulesHtml: withoutStraySemicolons(text('restrictions', 'operational_hours')),
    amenities: text('restroom_availability', 'service_type_list'),
    openSeason: text('open_season'),
    chargesFee: text('fee_charged') === 'Y',
    forestName: '',
    webPage: text('usda_portal_url') || text('rec1stop_url'),
    ...statusOf(site),
  };
}

function listedAs({ text }: NamedPoint): ListedAs {
  const type = text('site_type').toUpperCase();
  // This type also holds working fire lookouts. Only the ones for rent charge a fee.
  if (type === 'LOOKOUT/CABIN' && text('fee_charged') === 'Y') return 'rental_cabin';
  return LISTED_AS.get(type) ?? 'other';
}

function statusOf({ text }: NamedPoint): Pick<RecreationRecord, 'closedReason' | 'statusNote'> {
  const status = text('seasonal_operational_status').toLowerCase();
  if (status === '' || status === 'open') return {};
  const listing = `The Forest Service lists this site as ${status}`;
  if (status !== 'closed') return { statusNote: `${listing}, with no date.` };
  const reason = text('op_status_reason').toLowerCase();
  return { closedReason: reason ? `${listing}: ${reason}` : listing };
}

/** This list's prose was stripped of its HTML, which left a semicolon for each `&nbsp;`. */
function withoutStraySemicolons(prose: string): string {
  return prose.replace(/(?<!&#?\w+);/g, '');
}
