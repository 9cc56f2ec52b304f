import { eastward } from '@/test/builders/shapes';
import { readAll, sourceFolder } from '@/test/support/sourceFolder';
import { readForestTrails } from '../forestTrails';

async function read(fields) {
  const row = { trail_type: 'SNOW', trail_no: '100', geometry: eastward(0, 1000), ...fields };
  const forests = new Map([['0699', 'Fox National Forest']]);
  const [trail] = await readAll(readForestTrails(sourceFolder({ 'usfs-trails': [row] }), forests));
  return trail;
}

it.each([
  [{ snow_motorized: 'Y' }, 'allowed'],
  [{ snow_motorized: 'N' }, 'prohibited'],
  [{ snow_motorized: 'N/A' }, 'not_stated'],
  [{ allowed_snow_use: '321' }, 'allowed'],
  [{ allowed_snow_use: '21' }, 'prohibited'],
  [{ snowmobile_restricted: '01/01-12/31' }, 'prohibited'],
  [{ trail_type: 'TERRA', terra_motorized: 'N' }, 'prohibited'],
  [{ trail_type: 'TERRA', terra_motorized: 'Y' }, 'not_stated'],
])('reads the snowmobile rule of %j as %s', async (fields, rule) => {
  expect((await read(fields)).snowmobileRule).toBe(rule);
});

it.each([
  [{ allowed_snow_use: 21 }, ['nordic_ski', 'snowshoe']],
  [{ xcountry_ski_accpt: '12/01-03/31' }, ['nordic_ski']],
  [{ bicycle_managed: '12/01-03/31' }, ['fat_bike']],
])('reads the sports of %j as %j', async (fields, activities) => {
  expect((await read(fields)).activities).toEqual(activities);
});

it('reads a restriction for part of the year as a season closed to motors', async () => {
  const { season } = await read({ snowmobile_restricted: '03/15-06/30' });

  expect(season).toEqual({ dates: '03/15-06/30', datesAre: 'closed', closedTo: 'motorized' });
});

it('reads a restriction on every sport as a season closed to everyone', async () => {
  const dates = '03/15-06/30';
  const fields = {
    snow_motorized: 'N',
    xcountry_ski_restricted: dates,
    snowshoe_restricted: dates,
  };

  expect((await read(fields)).season).toEqual({ dates, datesAre: 'closed', closedTo: 'everyone' });
});

it('names the forest from the code of the district', async () => {
  expect((await read({ admin_org: '069902' })).manager).toBe('Fox National Forest');
});

it('gives a trail the same key in copies that hold different fields', async () => {
  const copy = await read({ security_id: '0699' });
  const live = await read({ admin_org: '069902', trail_cn: '555' });

  expect(live.key).toBe(copy.key);
});

it.each([{ trail_type: 'WATER' }, { geometry: null }])(
  'leaves out a row with %j',
  async (fields) => {
    expect(await read(fields)).toBeUndefined();
  },
);
