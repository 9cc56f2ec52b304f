import { feature } from '@turf/helpers';
import { bboxContains } from '@/common/bbox';
import { partsOf } from '@/common/geometry';
import { outsideEveryRegion } from '@/test/support/outsideEveryRegion';
import { readAll } from '@/test/support/sourceFolder';
import { REGIONS } from '../regions';
import { readRows, textField } from '../sources/rows';
import { readStates } from '../sources/states';
import { Tally } from '../sources/tally';

const folder = { dir: process.env.SOURCES_DIR, tally: new Tally() };

function liesInOneRegion({ geometry }) {
  const positions = partsOf(geometry).flat();
  return REGIONS.some(({ bbox }) => positions.every((position) => bboxContains(bbox, position)));
}

it("covers the states' legal outlines, waters included", async () => {
  const states = await readStates(folder);

  expect(states.map(({ outline }) => outsideEveryRegion(feature(outline)))).toEqual([
    null,
    null,
    null,
  ]);
});

it('holds every stretch of snow trail whole in some region', async () => {
  const trails = await readAll(readRows(folder, 'usfs-trails'));
  const snowTrails = trails.filter(
    (row) => row.geometry && textField(row, 'trail_type') === 'SNOW',
  );

  const cut = snowTrails.filter((row) => !liesInOneRegion(row));

  expect(snowTrails.length).toBeGreaterThan(2000);
  expect(cut.map((row) => textField(row, 'trail_name'))).toEqual([]);
});
