import type { BusinessService, SeasonLayer, State } from '@/common/vocabulary';
import { newDraft } from '@/server/improve/draft';
import { articleLinksIn } from '@/server/improve/prose/articleLinks';
import { mentionsMotors } from '@/server/improve/prose/bans';
import { affirms } from '@/server/improve/prose/clauses';
import { groomingIn } from '@/server/improve/prose/grooming';
import { outOfUseNotice } from '@/server/improve/prose/outOfUse';
import { passStatementsIn } from '@/server/improve/prose/passStatements';
import { speaksOfSnowmobileTrails, sportsIn } from '@/server/improve/prose/sports';
import { summaryOf } from '@/server/improve/prose/summary';
import { webPageLinks } from '@/server/improve/text/links';
import { signName } from '@/server/improve/text/signName';
import type { RecreationRecord } from '@/server/sources/recreationRecord';
import { type Dossier, dossierOf, firstGiven } from './dossier';
import { type Listing, ownListings } from './listings';
import { ownFacilities } from './ownFacilities';
import { ownPass } from './ownPass';
import { type OwnSports, ownSports } from './ownSports';
import type { LotFacts, PlaceDraft } from './placeDraft';
import type { LocatedPlace } from './placeIds';
import { isLodging, KINDS } from './placeRole';

const FOR_WINTER_USE = /\bfor winter use\b/i;

/** One feature from all that the Forest Service's lists say of a place. */
export function describePlace(
  id: string,
  { listings, position }: LocatedPlace,
  state: State | null,
): PlaceDraft {
  const records = listings.map(({ record }) => record);
  const dossier = dossierOf(listings);
  const { name, role } = dossier;
  const sports = ownSports(dossier);
  const seasonLayer = seasonOf(dossier, sports);
  const place: PlaceDraft = newDraft({
    id,
    kind: KINDS[role],
    name,
    geometry: { type: 'Point', coordinates: position },
    source: records[0].source,
    seasonLayer,
    activities: sports.activities,
    facilities: ownFacilities(dossier, seasonLayer),
    businessServices: servicesOf(dossier),
    ...ownPass(dossier, seasonLayer, state),
    ...publishedFacts(records),
    closedReason: closedReasonOf(listings),
  });
  if (role === 'ski_area') return { ...place, subkind: 'ski_area', daysOpen: [] };
  if (role === 'resort') return { ...place, owner: '', manager: '', daysOpen: [] };
  return { ...place, lot: lotFacts(dossier, sports) };
}

/** A trailhead is winter access only if its own record says so. */
function seasonOf(
  { role, name, description, fees }: Dossier,
  { activities }: OwnSports,
): SeasonLayer {
  if (role !== 'trailhead' || activities.length > 0) return 'winter';
  const { needsSnoParkPermit, needsOwnWinterPass } = passStatementsIn(fees);
  const saysWinter =
    /winter sports/i.test(name) || description.some((text) => affirms(text, FOR_WINTER_USE));
  return saysWinter || needsSnoParkPermit || needsOwnWinterPass ? 'winter' : 'summer';
}

function servicesOf({ role, description }: Dossier): BusinessService[] {
  if (!isLodging(role)) return [];
  const servesFood = role === 'resort' && /restaurant|\bcaf[eé]/i.test(description.join(' '));
  return servesFood ? ['lodging', 'dining'] : ['lodging'];
}

function publishedFacts(records: RecreationRecord[]): Partial<PlaceDraft> {
  const summaries = records.map((record) => summaryOf(record.descriptionHtml));
  return {
    description: summaries.find((summary) => summary !== undefined),
    owner: 'US Forest Service',
    manager: signName(firstGiven(records, 'forestName') ?? ''),
    links: [
      ...webPageLinks(firstGiven(records, 'webPage') ?? ''),
      ...articleLinksIn(records.map((record) => record.descriptionHtml).join('\n')),
    ],
    statusNote: firstGiven(records, 'statusNote'),
  };
}

/** Where the site list has the sno-park itself, a closed summer trailhead there does not close it. */
function closedReasonOf(listings: Listing[]): string | undefined {
  const own = ownListings(listings);
  const site = [...own, ...listings].find(({ record }) => record.source === 'usfs-sites');
  const notice = outOfUseNotice(dossierOf(own).description);
  return site?.record.closedReason ?? (notice && `The Forest Service says: ${notice}`);
}

function lotFacts({ names, description }: Dossier, { activities, ruledOut }: OwnSports): LotFacts {
  const hasSnowmobiling = activities.includes('snowmobile');
  const prose = [...names, ...description];
  return {
    speaksOfSnowmobileTrails: hasSnowmobiling && speaksOfSnowmobileTrails(description),
    hasDoubtfulSnowmobiling:
      hasSnowmobiling && sportsIn(prose).length > 0 && !mentionsMotors(prose),
    ruledOut,
    grooming: groomingIn(description),
  };
}
