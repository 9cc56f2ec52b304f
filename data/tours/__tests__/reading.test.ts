import { bboxAround } from '@/common/bbox';
import { trailSource } from '@/data/tours/trailSource';
import { at } from '@/test/builders/shapes';
import { aRoad, positionsOf } from '@/test/builders/tours';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';
import { namesAlong } from '@/test/support/routerOver';
import { TrailNetwork } from '@/utils/routing/TrailNetwork';
import { routeLeg } from '@/utils/routing/routeLeg';

const HERE = aRoad('Here', '0,0 500,300 1000,0');
const FAR_OFF = aRoad('Far off', '22000,0 23000,0');

async function networkOver(features, mostEdges) {
  const source = trailSource(await feedDatabaseWith({ features }));
  const read = jest.spyOn(source, 'read');
  const network = new TrailNetwork(source, 'nordic_ski', mostEdges);

  async function namesRouted(path) {
    const [from, to] = positionsOf(path);
    return namesAlong(await routeLeg(network, { from, to, closedIds: new Set(), reachM: 300 }));
  }
  return { network, read, namesRouted, idsRead: () => read.mock.calls.flat(2) };
}

it('reads the trails around a leg once, and no others', async () => {
  const { namesRouted, idsRead } = await networkOver([HERE, FAR_OFF]);

  await namesRouted('0,0 1000,0');
  await namesRouted('1000,0 500,300');

  expect(idsRead()).toEqual(['Here']);
});

it.each(['0,0 0,2000', '0,2000 0,0'])(
  'looks no further when an end of %s is on an island',
  async (path) => {
    const highway = aRoad('Highway', '0,2000 0,40000');
    const { namesRouted, idsRead } = await networkOver([HERE, highway, FAR_OFF]);

    await namesRouted(path);

    expect(idsRead()).not.toContain('Far off');
  },
);

it('lets its trails go once it has grown too big, and reads those that it needs again', async () => {
  const { network, namesRouted, idsRead } = await networkOver([HERE, FAR_OFF], 1);
  await network.load(bboxAround(at(0, 0), 100));
  await network.load(bboxAround(at(22000, 0), 100));

  expect(await namesRouted('0,0 1000,0')).toEqual(['Here']);
  expect(idsRead()).toEqual(['Here', 'Far off', 'Here']);
});

it('reads a trail of thousands of vertices, and the ones after it', async () => {
  const zigzag = Array.from({ length: 2001 }, (_, step) => `${-4 * step},${4 * (step % 2)}`);
  const { namesRouted } = await networkOver([aRoad('A zigzag', zigzag.join(' ')), HERE]);

  expect(await namesRouted('-8000,0 1000,0')).toEqual(['A zigzag', 'Here']);
});

it('routes two legs that are asked for at once', async () => {
  const { namesRouted } = await networkOver([HERE, aRoad('On', '1000,0 2000,0')]);

  expect(await Promise.all([namesRouted('0,0 2000,0'), namesRouted('2000,0 0,0')])).toEqual([
    ['Here', 'On'],
    ['On', 'Here'],
  ]);
});

it('routes again after a read has failed', async () => {
  const { read, namesRouted } = await networkOver([HERE]);
  read.mockRejectedValueOnce(new Error('database is locked'));
  await expect(namesRouted('0,0 1000,0')).rejects.toThrow('locked');

  expect(await namesRouted('0,0 1000,0')).toEqual(['Here']);
});
