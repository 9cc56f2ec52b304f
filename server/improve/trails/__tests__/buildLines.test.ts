import { unpacked } from '@/server/improve/geometry/PackedLine';
import { eastward } from '@/test/builders/shapes';
import { sourceFolder } from '@/test/support/sourceFolder';
import { buildLines } from '../buildLines';

const geometry = eastward(0, 1000);
const snowTrail = { trail_type: 'SNOW', trail_no: '100', trail_name: 'FOX NORDIC', geometry };
const summerTrail = { ...snowTrail, trail_type: 'TERRA' };
const piste = { 'piste:type': 'nordic', name: 'Fox', geometry: eastward(0, 1000, 15) };

const linesOf = (sources) => buildLines(sourceFolder(sources), []);

it('reads a row that is in the files of two states once', async () => {
  const lines = await linesOf({ 'usfs-trails': [snowTrail, snowTrail] });

  expect(lines.map((line) => unpacked(line.geometry))).toEqual([geometry]);
});

it('gives the same lines when rows are renumbered and reordered', async () => {
  const rows = [
    snowTrail,
    { ...snowTrail, geometry: eastward(2000, 3000) },
    { ...snowTrail, trail_no: '200' },
  ];
  const nextMonth = rows.map((row, objectid) => ({ ...row, objectid })).reverse();

  expect(await linesOf({ 'usfs-trails': nextMonth })).toEqual(
    await linesOf({ 'usfs-trails': rows }),
  );
});

it('keeps the Forest Service line that a piste repeats, with the grooming of the piste', async () => {
  const lines = await linesOf({
    'usfs-trails': [snowTrail],
    osm: [{ ...piste, 'piste:grooming': 'classic' }],
  });

  expect(lines).toMatchObject([{ source: 'usfs-trails', groomingType: 'groomed_classic' }]);
});

it('keeps a ski piste that runs along a snowmobile trail', async () => {
  const snowmobileTrail = { ...snowTrail, trail_name: 'FOX SNOMO' };

  expect(await linesOf({ 'usfs-trails': [snowmobileTrail], osm: [piste] })).toHaveLength(2);
});

it('keeps a piste that runs along a summer trail', async () => {
  expect(await linesOf({ 'usfs-trails': [summerTrail], osm: [piste] })).toHaveLength(2);
});

it('makes one trail of the stretches of a piste', async () => {
  const nextStretch = { ...piste, geometry: eastward(1100, 2000) };

  expect(await linesOf({ osm: [piste, nextStretch] })).toHaveLength(1);
});

it('keeps apart pistes of one name at different resorts', async () => {
  const elsewhere = { ...piste, geometry: eastward(50_000, 51_000) };

  expect(await linesOf({ osm: [piste, elsewhere] })).toHaveLength(2);
});

it('keeps a short seasonal stretch of a long trail as a feature of its own', async () => {
  const lines = await linesOf({
    'usfs-trails': [summerTrail],
    'usfs-motor-trails': [
      { rte_cn: '7', atv_datesopen: '06/01-09/30', geometry: eastward(0, 300) },
    ],
  });

  const seasonal = lines.filter((line) => line.season);
  expect(seasonal.map((line) => unpacked(line.geometry))).toEqual([eastward(0, 300)]);
});

it('keeps the trail that a motor trail repeats, with the season of the motor trail', async () => {
  const lines = await linesOf({
    'usfs-trails': [summerTrail],
    'usfs-motor-trails': [{ rte_cn: '7', atv_datesopen: '06/01-09/30', geometry }],
  });

  expect(lines).toMatchObject([{ source: 'usfs-trails', season: { dates: '06/01-09/30' } }]);
});

it('does not give the season of a road to the snow trail on it', async () => {
  const lines = await linesOf({
    'usfs-trails': [snowTrail],
    'usfs-roads': [{ rte_cn: '7', passengervehicle_datesopen: '06/01-09/30', geometry }],
  });

  expect(lines.filter((line) => line.season)).toMatchObject([{ subkind: 'road' }]);
});

it('keeps snowmobiles off a road that is a non-motorized trail in winter', async () => {
  const lines = await linesOf({
    'usfs-trails': [{ ...snowTrail, snow_motorized: 'N' }],
    'usfs-roads': [{ rte_cn: '7', geometry }],
  });

  expect(lines.find((line) => line.subkind === 'road').snowmobileRule).toBe('prohibited');
});

it('counts a row with no length as dropped', async () => {
  const folder = sourceFolder({ 'usfs-roads': [{ rte_cn: '7', geometry: eastward(0, 0) }] });

  await buildLines(folder, []);

  expect(folder.tally.sources['usfs-roads'].dropped).toEqual({ 'no length': 1 });
});
