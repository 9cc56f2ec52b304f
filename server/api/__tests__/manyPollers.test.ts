import { addClosure, liftClosure } from '@/server/closures/operatorClosures';
import { openDatabase } from '@/server/db/database';
import { aClosureRequest } from '@/test/builders/orders';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { listen } from '@/test/support/listen';
import { quietFeedApp } from '@/test/support/testFeed';

const PHONES = 20;
const OPERATORS = 4;
const CLOSURES_EACH = 4;

const feed = feedForEachTest();
let secondDb, secondServer;

beforeAll(async () => {
  secondDb = openDatabase(feed.databaseUrl);
  secondServer = await listen(quietFeedApp(secondDb, feed.packsDir));
});

afterAll(async () => {
  await secondServer.close();
  await secondDb.end();
});

/** Polls without a pause, each time on the other server, and keeps a cursor as the app does. */
function startPhone() {
  const closures = new Map();
  let cursor = '2000-01-01T00:00:00.000Z';
  let waiting = [];
  let isOn = true;

  async function poll(server) {
    const response = await fetch(`${server.url}/closures?since=${cursor}`);
    for (const closure of await response.json()) {
      closures.set(closure.id, closure);
      if (closure.publishedAt > cursor) cursor = closure.publishedAt;
    }
  }

  async function keepPolling() {
    for (let turn = 0; isOn; turn++) {
      const askedBeforeThisPoll = waiting;
      waiting = [];
      await poll(turn % 2 === 0 ? feed : secondServer);
      for (const resolve of askedBeforeThisPoll) resolve(new Map(closures));
    }
  }

  const polling = keepPolling();
  return {
    closuresAfterNextPoll: () => new Promise((resolve) => waiting.push(resolve)),
    stop() {
      isOn = false;
      return polling;
    },
  };
}

it('gets each closure and its lifting to every phone on its next poll, among other writers', async () => {
  const phones = Array.from({ length: PHONES }, startPhone);

  async function expectOnEveryPhone(id, expected) {
    const sets = await Promise.all(phones.map((phone) => phone.closuresAfterNextPoll()));
    for (const closures of sets) expect(closures.get(id)).toMatchObject(expected);
  }

  async function closeAndLift(_, operator) {
    for (let count = 0; count < CLOSURES_EACH; count++) {
      const request = aClosureRequest({ reason: `Slide ${operator}.${count}` });
      const { id } = await addClosure(feed.db, request, new Date());
      await expectOnEveryPhone(id, { endsAt: null });
      await liftClosure(secondDb, id, new Date());
      await expectOnEveryPhone(id, { endsAt: expect.any(String) });
    }
  }

  try {
    await Promise.all(Array.from({ length: OPERATORS }, closeAndLift));
  } finally {
    await Promise.all(phones.map((phone) => phone.stop()));
  }
});
