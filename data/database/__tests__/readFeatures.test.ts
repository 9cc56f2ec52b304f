import { featureById, OVERLAPS_BBOX } from '@/data/database/readFeatures';
import { aFeature, aTrail } from '@/test/builders/feed';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';

it('gives a feature back as it was written', async () => {
  const trail = aTrail({ name: `Coeur d'Alene "100%" ☃`, activities: ['nordic_ski'] });
  const db = await feedDatabaseWith({ features: [trail] });

  expect(await featureById(db, trail.id)).toEqual(trail);
});

it('gives null for an id that the phone does not hold', async () => {
  const db = await feedDatabaseWith({ features: [aTrail()] });

  expect(await featureById(db, 'no-such-id')).toBeNull();
});

it('finds the features of both seasons in a box, and none outside it', async () => {
  const db = await feedDatabaseWith({
    features: [
      aTrail({ id: 'winter' }),
      aTrail({ id: 'summer', seasonLayer: 'summer' }),
      aFeature({ id: 'far', geometry: { type: 'Point', coordinates: [-120.5, 44.5] } }),
    ],
  });

  const found = await db.all(
    `SELECT id FROM features WHERE ${OVERLAPS_BBOX}`,
    [-121.6, 43.994, -121.5, 43.996],
  );

  expect(found.map(({ id }) => id).sort()).toEqual(['summer', 'winter']);
});
