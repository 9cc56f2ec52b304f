import { EventEmitter, once } from 'node:events';
import { SECOND_MS } from '@/common/time';
import { requestFeed } from '@/data/feed/feedRequest';
import { FakeClock } from '@/test/fakes/fakeClock';
import { listen, type Listening } from '@/test/support/listen';

const events = new EventEmitter();
let server: Listening;

beforeAll(async () => {
  server = await listen((_request, response) => events.emit('request', response));
});
afterAll(() => server.close());

/** Starts a request, and hands the test the server's end of it. */
async function startRequest() {
  const clock = new FakeClock();
  const { after } = clock;
  clock.after = (...timer) => {
    events.emit('timer set');
    return after(...timer);
  };
  const answer = requestFeed({ feedUrl: server.url, clock }, '/closures');
  const [response] = await once(events, 'request');
  return { clock, answer, response };
}

function sendAndWaitUntilHeard(response, text) {
  response.write(text);
  return once(events, 'timer set');
}

it('never gives up on an answer that keeps moving', async () => {
  const { clock, answer, response } = await startRequest();

  for (const word of ['slow ', 'but ', 'sure']) {
    clock.advance(14 * SECOND_MS);
    await sendAndWaitUntilHeard(response, word);
  }
  response.end();

  expect((await answer).data).toBe('slow but sure');
});

it('calls an answer slow that stops for 15 seconds', async () => {
  const { clock, answer, response } = await startRequest();
  await sendAndWaitUntilHeard(response, 'the start');

  clock.advance(15 * SECOND_MS);

  await expect(answer).rejects.toMatchObject({ failure: 'slow' });
});

it('calls the feed unreachable when the connection drops in mid-answer', async () => {
  const { answer, response } = await startRequest();
  await sendAndWaitUntilHeard(response, 'the start');

  response.destroy();

  await expect(answer).rejects.toMatchObject({ failure: 'unreachable' });
});

it.each([404, 500])('calls a %i refused', async (status) => {
  const { answer, response } = await startRequest();

  response.writeHead(status).end();

  await expect(answer).rejects.toMatchObject({ failure: 'refused' });
});
