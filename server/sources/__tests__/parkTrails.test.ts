import { eastward } from '@/test/builders/shapes';
import { readAll, sourceFolder } from '@/test/support/sourceFolder';
import { readParkTrails } from '../parkTrails';

const read = (fields) =>
  readAll(
    readParkTrails(sourceFolder({ 'nps-trails': [{ geometry: eastward(0, 1000), ...fields }] })),
  );

it('reads a hiking trail as a summer trail that is closed to snowmobiles', async () => {
  expect(await read({ TRLUSE: 'Hike' })).toMatchObject([
    { type: 'summer_trail', snowmobileRule: 'prohibited' },
  ]);
});

it('reads a trail with winter uses as a snow trail', async () => {
  expect(await read({ TRLUSE: 'Cross-Country Ski | Snowshoe' })).toMatchObject([
    { type: 'snow_trail', activities: ['nordic_ski', 'snowshoe'] },
  ]);
});
