import { feature } from '@turf/helpers';
import type { Feature } from 'geojson';
import type { SampleArea } from './SampleArea';
import { INVENTED } from './areas';
import { SOUTH_FORK, SPOTS } from './plan';

type Spot = keyof typeof SPOTS;

const ARTICLE = '<a href="https://example.org/first-ski-day">A first day on skis</a>';

const SITES: { spot: Spot; type: string; prose: string; fees?: string }[] = [
  {
    spot: 'nordicLot',
    type: 'SNOWPARK',
    prose: `Cross-country ski loops climb gently from the lot. There is a vault toilet. ${ARTICLE}`,
    fees: 'A Sno-Park permit is required.',
  },
  {
    spot: 'snowmobileLot',
    type: 'SNOWPARK',
    prose: 'Groomed snowmobile trails start here. Overnight camping is allowed. There is a toilet.',
    fees: 'A Sno-Park permit is required.',
  },
  {
    spot: 'trailhead',
    type: 'TRAILHEAD',
    prose: 'A plowed pullout for snowshoeing and dog sledding in winter. There is a vault toilet.',
    fees: 'No pass is required.',
  },
  { spot: 'snowPlay', type: 'SNOWPLAY AREA', prose: 'An open slope for sledding and tubing.' },
  { spot: 'shelter', type: 'SNOWPARK', prose: 'A warming shelter with a wood stove.' },
  {
    spot: 'cabin',
    type: 'LOOKOUT/CABIN',
    prose: 'A rental cabin for six, reached by snowmobile in winter.',
    fees: '$60 a night.',
  },
];

export function forestSites(area: SampleArea): Feature[] {
  return SITES.map(({ spot, type, prose, fees }) =>
    feature(area.point(SPOTS[spot]), {
      site_name: area.name(spot).toUpperCase(),
      site_type: type,
      recarea_description: `${INVENTED} ${prose}`,
      fee_charged: fees?.includes('$') ? 'Y' : 'N',
      fee_description: fees,
      usda_portal_url: `https://example.org/sites/${spot}`,
    }),
  );
}

export function osmPlaces(area: SampleArea): Feature[] {
  const tagsOf = (spot: Spot): object => ({
    name: area.name(spot),
    website: `https://example.org/${spot}`,
  });
  const place = (spot: Spot, tags: object): Feature =>
    feature(area.point(SPOTS[spot]), { ...tagsOf(spot), ...tags });
  return [
    place('lodge', { tourism: 'hotel', opening_hours: '24/7' }),
    place('cafe', { amenity: 'cafe', opening_hours: 'Fr-Su 07:00-15:00' }),
    place('gearShop', { shop: 'ski', rental: 'ski', opening_hours: 'Tu-Su 08:00-18:00' }),
    place('fuel', { amenity: 'fuel' }),
    place('rink', { leisure: 'ice_rink', opening_hours: 'Sa,Su 10:00-20:00' }),
    feature(area.point(SOUTH_FORK), { amenity: 'toilets' }),
    feature(area.outline(SPOTS.skiArea, 1.6), { ...tagsOf('skiArea'), landuse: 'winter_sports' }),
  ];
}

export function stations(area: SampleArea): Feature[] {
  const fields = {
    stationId: `9900${area.index}`,
    name: area.name('station').replace(' SNOTEL', ''),
    elevation: 5200,
  };
  return [feature(area.point(SPOTS.station), fields)];
}
