import { createHash } from 'node:crypto';
import type { Feature } from '@/common/feature';
import { aFeature, aRegion, aTrail } from '@/test/builders/feed';

/** Two neighbours, which meet at 44.9° north. */
export const SOUTH = aRegion({ id: 'central-oregon', name: 'Central Oregon' });
export const NORTH = aRegion({ id: 'mt-hood', name: 'Mt Hood', bbox: [-122.5, 44.9, -120, 45.7] });

function aRoad(id: string, southLat: number, northLat: number): Feature {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [-121.6, southLat],
      [-121.6, northLat],
    ],
  };
  return aTrail({ id, subkind: 'road', seasonLayer: 'summer', geometry });
}

export const FEATURES = [
  aFeature({ id: 'south-snopark' }),
  aRoad('south-road', 44, 44.1),
  aRoad('shared-road', 44.8, 45),
  aRoad('north-road', 45.2, 45.3),
  aFeature({
    id: 'north-snopark',
    regionId: NORTH.id,
    geometry: { type: 'Point', coordinates: [-121.7, 45.3] },
  }),
];

/** `FEATURES`, with one of them changed. */
export const featuresWith = (id: string, change: Partial<Feature>) =>
  FEATURES.map((feature) => (feature.id === id ? { ...feature, ...change } : feature));

export const featuresWithout = (id: string) => FEATURES.filter((feature) => feature.id !== id);

export const SOUTH_TILES = {
  'map/5/5/11.pbf': 'shared',
  'map/11/332/744.pbf': 'south map',
  'terrain/10/166/372.png': 'south terrain',
};
export const NORTH_TILES = { 'map/5/5/11.pbf': 'shared', 'map/11/331/734.pbf': 'north map' };

/** A later cut of the south: one tile is the same, one changed, one gone and one new. */
export const NEW_SOUTH_TILES = {
  'map/5/5/11.pbf': 'shared',
  'map/11/332/744.pbf': 'new south map',
  'terrain/10/166/373.png': 'new south terrain',
};

/** Tiles whose pack takes three ranges to fetch. */
export function largeTiles(seed: string) {
  const text = createHash('shake256', { outputLength: 600_000 }).update(seed).digest('hex');
  return { ...SOUTH_TILES, 'terrain/10/166/372.png': text };
}
