import { eastward } from '@/test/builders/shapes';
import { readAll, sourceFolder } from '@/test/support/sourceFolder';
import { readMotorVehicleMap } from '../motorVehicleMap';

async function read(fields) {
  const folder = sourceFolder({ 'usfs-roads': [{ geometry: eastward(0, 1000), ...fields }] });
  const [road] = await readAll(readMotorVehicleMap(folder, 'usfs-roads'));
  return road;
}

it('reads the open dates as a season for wheeled vehicles', async () => {
  const { season } = await read({ PASSENGERVEHICLE_DATESOPEN: '05/01-10/31' });

  expect(season).toEqual({ dates: '05/01-10/31', datesAre: 'open', closedTo: 'wheeled_vehicles' });
});

it('gives no season to a road that is open all year', async () => {
  expect((await read({ passengervehicle_datesopen: '01/01-12/31' })).season).toBeUndefined();
});

it('does not close a road to cars because it is closed to ATVs', async () => {
  const road = await read({
    passengervehicle_datesopen: '01/01-12/31',
    atv_datesopen: '05/01-10/31',
  });

  expect(road.season).toBeUndefined();
});

it('takes the dates of other vehicles on a way that is not for cars', async () => {
  const road = await read({ seasonal: 'seasonal', fourwd_gt50_datesopen: '05/01-10/31' });

  expect(road.season.dates).toBe('05/01-10/31');
});

it('looks past a date field that says only "open"', async () => {
  const road = await read({
    passengervehicle_datesopen: 'open',
    highclearancevehicle_datesopen: '05/01-10/31',
  });

  expect(road.season.dates).toBe('05/01-10/31');
});

it('passes on a seasonal road that has no dates, so that it is reported', async () => {
  expect((await read({ seasonal: 'seasonal ' })).season).toMatchObject({ dates: null });
});

it('leaves out a decommissioned road', async () => {
  expect(await read({ routestatus: 'DE - DECOMMISSIONED' })).toBeUndefined();
});
