import { unpacked } from '@/server/improve/geometry/PackedLine';
import { aWayRow } from '@/test/builders/drafts';
import { eastward, line } from '@/test/builders/shapes';
import { mergeRows } from '../mergeRows';

const summerOnly = { dates: '05/01-10/31', datesAre: 'open', closedTo: 'wheeled_vehicles' };
const shapeOf = (way) => unpacked(way.geometry);
const idOf = (values) => mergeRows([aWayRow(values)])[0].id;

it('makes one line of the stretches of a trail', () => {
  const rows = [aWayRow({ geometry: eastward(0, 500) }), aWayRow({ geometry: eastward(500, 900) })];

  expect(mergeRows(rows).map(shapeOf)).toEqual([line([0, 0], [500, 0], [900, 0])]);
});

it('keeps apart two trails that share a number', () => {
  expect(mergeRows([aWayRow({ name: 'FOX' }), aWayRow({ name: 'OWL' })])).toHaveLength(2);
});

it('gives a season only to the stretch that has it', () => {
  const ways = mergeRows([
    aWayRow({ geometry: eastward(0, 500) }),
    aWayRow({ geometry: eastward(500, 900), season: summerOnly }),
  ]);

  expect(ways.filter((way) => way.season).map(shapeOf)).toEqual([eastward(500, 900)]);
});

it('keeps apart stretches that close on the same dates to different users', () => {
  const rows = ['motorized', 'everyone'].map((closedTo) =>
    aWayRow({ season: { ...summerOnly, closedTo } }),
  );

  expect(mergeRows(rows)).toHaveLength(2);
});

it('does not open a non-motorized stretch to snowmobiles', () => {
  const rows = [aWayRow({ snowmobileRule: 'allowed' }), aWayRow({ snowmobileRule: 'prohibited' })];

  expect(mergeRows(rows).map((way) => way.snowmobileRule)).toEqual(['allowed', 'prohibited']);
});

it('takes the grooming of the longest stretch', () => {
  const [way] = mergeRows([
    aWayRow({ geometry: eastward(0, 100), groomingType: 'ungroomed' }),
    aWayRow({ geometry: eastward(100, 900), groomingType: 'multi' }),
  ]);

  expect(way.groomingType).toBe('multi');
});

it.each([
  ['is redrawn', { geometry: eastward(40, 1300) }],
  ['is renamed', { name: 'FOXES HOLLOW' }],
  ['gains a season', { season: summerOnly }],
])('keeps the id of a way that %s', (_, change) => {
  expect(idOf(change)).toBe(idOf({}));
});

it('keeps the id of a road that gains a seasonal stretch', () => {
  const [allYear] = mergeRows([aWayRow(), aWayRow({ season: summerOnly })]);

  expect(allYear.id).toBe(idOf({}));
});
