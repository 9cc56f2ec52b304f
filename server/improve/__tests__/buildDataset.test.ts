import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { eastward, line, point, square } from '@/test/builders/shapes';
import { sourceFolder } from '@/test/support/sourceFolder';
import { buildDataset } from '../buildDataset';
import { networksOf } from '../junctions/networks';

function smallForest() {
  return sourceFolder({
    'census-states': [{ STUSAB: 'OR', geometry: square([-50_000, -50_000], 100_000) }],
    'usfs-sites': [{ site_name: 'FOX SNOPARK', site_type: 'SNOWPARK', geometry: point(0, 0) }],
    'usfs-trails': [
      { trail_type: 'SNOW', trail_no: '1', trail_name: 'FOX NORDIC', geometry: eastward(0, 2000) },
    ],
    'usfs-roads': [{ rte_cn: '7', geometry: line([1000, -500], [1000, 500]) }],
  });
}

function addFile(folder, file, text) {
  mkdirSync(path.dirname(path.join(folder.dir, file)), { recursive: true });
  writeFileSync(path.join(folder.dir, file), text);
}

async function build(folder) {
  const { drafts } = await buildDataset(folder, () => {});
  return {
    lot: drafts.find((draft) => draft.source === 'usfs-sites'),
    trail: drafts.find((draft) => draft.source === 'usfs-trails'),
    road: drafts.find((draft) => draft.source === 'usfs-roads'),
  };
}

it('makes an empty dataset of an empty folder', async () => {
  expect(await buildDataset(sourceFolder({}), () => {})).toMatchObject({
    drafts: [],
    coverage: null,
  });
});

it("carries a state's permit from a sno-park to its trail", async () => {
  const { trail } = await build(smallForest());

  expect(trail.passRequired).toBe('Oregon Sno-Park permit');
});

it('joins a winter trail to the summer road that crosses it', async () => {
  const { trail, road } = await build(smallForest());

  expect(networksOf([trail, road])).toHaveLength(1);
});

it('lets no lot reach a trail that the operator hid', async () => {
  const folder = smallForest();
  const { trail } = await build(folder);
  addFile(folder, 'curated/places.csv', `id,name,hidden\n${trail.id},,yes`);

  expect((await build(folder)).lot.reach).toBeUndefined();
});

it("lets the operator's correction win over what is inferred", async () => {
  const folder = smallForest();
  const { trail } = await build(folder);
  addFile(folder, 'curated/places.csv', `id,name,pass\n${trail.id},,none`);

  expect((await build(folder)).trail.passRequired).toBeNull();
});

it('gives a lot no reach in a sport that the operator left out', async () => {
  const folder = smallForest();
  const { lot } = await build(folder);
  addFile(folder, 'curated/places.csv', `id,name,activities\n${lot.id},,sledding`);

  expect((await build(folder)).lot.reach).toBeUndefined();
});

it("knows an event's id when the operator corrects it", async () => {
  const folder = smallForest();
  addFile(folder, 'curated/events.csv', 'id,name,starts,lat,lon\nrace,Race,1/16/2027,44,-121.5');
  addFile(folder, 'curated/places.csv', 'id,hidden\nevent-race,yes');

  await build(folder);

  expect(folder.tally.sources.curated.problems).toEqual([]);
});

it('credits a feature to the author whom its folder names', async () => {
  const folder = smallForest();
  addFile(folder, 'usfs-trails/credit.txt', 'Fox Valley Ski Club');

  expect((await build(folder)).trail.credit).toBe('Fox Valley Ski Club');
});
