import { aFeature, aTrail } from '@/test/builders/feed';
import { featureSchema, toGeoJson } from '../feature';

it('reads back what the feed writes', () => {
  expect(featureSchema.parse(toGeoJson(aTrail()))).toEqual(aTrail());
});

it('drops a sport it does not know and keeps the others', () => {
  const record = toGeoJson(aFeature({ activities: ['snowshoe', 'skijoring'] }));

  expect(featureSchema.parse(record).activities).toEqual(['snowshoe']);
});

it('refuses a kind it does not know', () => {
  expect(featureSchema.safeParse(toGeoJson(aFeature({ kind: 'webcam' }))).success).toBe(false);
});

it('refuses a position with latitude and longitude swapped', () => {
  const record = toGeoJson(aFeature({ geometry: { type: 'Point', coordinates: [44, -121] } }));

  expect(featureSchema.safeParse(record).success).toBe(false);
});
