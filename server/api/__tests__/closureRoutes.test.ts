import { aClosure } from '@/test/builders/feed';
import { feedForEachTest } from '@/test/support/feedForEachTest';

const feed = feedForEachTest();

async function publishAndGetCursor(closure) {
  await feed.publishClosures([closure]);
  const [{ publishedAt }] = await feed.getJson('/closures');
  return publishedAt;
}

const setStamps = (stamp) => feed.db.query('UPDATE closures SET published_at = $1', [stamp]);

it('sends a closure with no field that it does not use', async () => {
  await feed.publishClosures([aClosure()]);

  expect(await feed.getJson('/closures')).toEqual([aClosure({ publishedAt: expect.any(String) })]);
});

it('sends only what was published after the cursor', async () => {
  const cursor = await publishAndGetCursor(aClosure({ id: 'earlier' }));
  await feed.publishClosures([aClosure({ id: 'later' })]);

  expect(await feed.getJson(`/closures?since=${cursor}`)).toMatchObject([{ id: 'later' }]);
});

it('sends a closure again once it has changed', async () => {
  const cursor = await publishAndGetCursor(aClosure({ reason: 'Fire' }));
  await feed.publishClosures([aClosure({ reason: 'Flood' })]);

  expect(await feed.getJson(`/closures?since=${cursor}`)).toMatchObject([{ reason: 'Flood' }]);
});

it('does not send a closure that was published again unchanged', async () => {
  const cursor = await publishAndGetCursor(aClosure());
  await feed.publishClosures([aClosure()]);

  expect(await feed.getJson(`/closures?since=${cursor}`)).toEqual([]);
});

it("stamps a change after the newest cursor even when the server's clock has gone back", async () => {
  await feed.publishClosures([aClosure({ id: 'earlier' })]);
  await setStamps('2999-01-01T00:00:00Z');

  await feed.publishClosures([aClosure({ id: 'later' })]);

  expect(await feed.getJson('/closures?since=2999-01-01T00:00:00Z')).toMatchObject([
    { id: 'later' },
  ]);
});

it('reads a cursor whose offset was not escaped', async () => {
  await feed.publishClosures([aClosure()]);
  await setStamps('2027-01-05T08:30:00Z');

  expect(await feed.getJson('/closures?since=2027-01-05T09:00:00+01:00')).toHaveLength(1);
});

describe('a closure that ended long ago', () => {
  beforeEach(async () => {
    await feed.publishClosures([aClosure({ id: 'old', endsAt: '2020-02-01T08:00:00Z' })]);
    await setStamps('2020-02-01T08:00:00Z');
    await feed.publishClosures([aClosure({ id: 'new' })]);
  });

  it('is left out of the whole set', async () => {
    expect(await feed.getJson('/closures')).toMatchObject([{ id: 'new' }]);
  });

  it('still reaches a phone that last asked before it ended', async () => {
    expect(await feed.getJson('/closures?since=2020-01-01T00:00:00Z')).toHaveLength(2);
  });
});
