import type { Bbox } from '@/common/geometry';
import type { Region } from '@/common/region';

export type RegionDefinition = Pick<Region, 'id' | 'name' | 'state' | 'bbox' | 'knownPlaces'>;

/** The three states, with a few kilometres to spare. */
export const COVERED_BBOX: Bbox = [-125, 41.9, -110.9, 49.1];

/**
 * Rectangles that cover the three states. Edges follow the gaps between trail systems, and two
 * regions overlap where there is no gap. Phones name their downloads by `id`, so an id never changes.
 */
export const REGIONS: RegionDefinition[] = [
  {
    id: 'mt-baker-methow',
    name: 'Mt Baker & Methow',
    state: 'WA',
    bbox: [-122.5, 48.1, -119.5, 49.01],
    knownPlaces: ['Mt Baker', 'Methow Valley', 'Winthrop', 'Loup Loup'],
  },
  {
    id: 'snoqualmie-stevens',
    name: 'Snoqualmie & Stevens',
    state: 'WA',
    bbox: [-122.5, 46.8, -119.5, 48.2],
    knownPlaces: ['Snoqualmie Pass', 'Stevens Pass', 'Cle Elum', 'Leavenworth', 'Lake Chelan'],
  },
  {
    id: 'rainier-adams',
    name: 'Rainier & Adams',
    state: 'WA',
    bbox: [-122.5, 45.72, -119.5, 47],
    knownPlaces: ['Paradise', 'Crystal Mountain', 'White Pass', 'Mt Adams', 'Mt St Helens'],
  },
  {
    id: 'northeast-washington',
    name: 'Northeast Washington',
    state: 'WA',
    bbox: [-119.5, 46.5, -117.03, 49.01],
    knownPlaces: ['Mt Spokane', '49 Degrees North', 'Sherman Pass', 'Republic'],
  },
  {
    id: 'olympic-peninsula',
    name: 'Olympic Peninsula',
    state: 'WA',
    bbox: [-124.9, 46.3, -122.5, 49.01],
    knownPlaces: ['Hurricane Ridge', 'Port Angeles', 'Olympia'],
  },
  {
    id: 'mt-hood',
    name: 'Mt Hood',
    state: 'OR',
    bbox: [-122.5, 44.87, -119.5, 45.72],
    knownPlaces: ['Government Camp', 'Trillium Lake', 'Timberline', 'Hood River'],
  },
  {
    id: 'central-oregon',
    name: 'Central Oregon',
    state: 'OR',
    bbox: [-122.5, 43.35, -119.8, 44.87],
    knownPlaces: ['Bend', 'Mt Bachelor', 'Santiam Pass', 'Willamette Pass', 'Newberry'],
  },
  {
    id: 'southern-oregon',
    name: 'Crater Lake & Southern Oregon',
    state: 'OR',
    bbox: [-124.8, 41.98, -121.3, 43.46],
    knownPlaces: ['Crater Lake', 'Diamond Lake', 'Lake of the Woods', 'Mt Ashland'],
  },
  {
    id: 'blues-wallowas',
    name: 'Blues & Wallowas',
    state: 'OR',
    bbox: [-119.5, 44.87, -116.45, 46.5],
    knownPlaces: ['Anthony Lakes', 'Tollgate', 'Joseph', 'Bluewood'],
  },
  {
    id: 'john-day-country',
    name: 'John Day Country',
    state: 'OR',
    bbox: [-119.8, 43.4, -117.03, 44.87],
    knownPlaces: ['John Day', 'Strawberry Mountains', 'Sumpter', 'Burns'],
  },
  {
    id: 'oregon-outback',
    name: 'Oregon Outback',
    state: 'OR',
    bbox: [-121.3, 41.98, -117.03, 43.4],
    knownPlaces: ['Lakeview', 'Warner Canyon', 'Steens Mountain'],
  },
  {
    id: 'willamette-valley-coast',
    name: 'Willamette Valley & Coast',
    state: 'OR',
    bbox: [-124.5, 43.4, -122.5, 46.3],
    knownPlaces: ['Marys Peak', 'Portland', 'Eugene'],
  },
  {
    id: 'idaho-panhandle',
    name: 'Idaho Panhandle',
    state: 'ID',
    bbox: [-117.03, 46.9, -114.9, 49.01],
    knownPlaces: ['Priest Lake', 'Schweitzer', 'Silver Valley', 'Lookout Pass'],
  },
  {
    id: 'clearwater',
    name: 'Clearwater & Lolo Pass',
    state: 'ID',
    bbox: [-117.03, 45.35, -114.3, 46.9],
    knownPlaces: ['Lolo Pass', 'Pierce', 'Elk City', 'Grangeville'],
  },
  {
    id: 'mccall-boise',
    name: 'McCall & Boise',
    state: 'ID',
    bbox: [-117.03, 43.2, -115.2, 45.35],
    knownPlaces: ['McCall', 'Brundage', 'Cascade', 'Idaho City', 'Bogus Basin'],
  },
  {
    id: 'sawtooths-sun-valley',
    name: 'Sawtooths & Sun Valley',
    state: 'ID',
    bbox: [-115.25, 43.2, -112.8, 45.72],
    knownPlaces: ['Sun Valley', 'Galena', 'Stanley', 'Salmon'],
  },
  {
    id: 'eastern-idaho',
    name: 'Eastern Idaho',
    state: 'ID',
    bbox: [-112.8, 41.95, -111.03, 44.8],
    knownPlaces: ['Island Park', 'Teton Valley', 'Pocatello', 'Bear Lake'],
  },
  {
    id: 'southern-idaho',
    name: 'Southern Idaho',
    state: 'ID',
    bbox: [-117.03, 41.98, -112.8, 43.2],
    knownPlaces: ['South Hills', 'Pomerelle', 'Twin Falls', 'Silver City'],
  },
];
