import express, { type RequestHandler } from 'express';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { FEATURES, NORTH, NORTH_TILES, SOUTH, SOUTH_TILES } from './world';

type Interference = { route: string; handler: RequestHandler; after: number };

/** What lies between the phone and the feed. It notes each request, and can be made to misbehave. */
export class Wire {
  requests: { url: string; range?: string }[] = [];
  private interferences: Interference[] = [];

  /** Hands requests whose address holds `route` to `handler`, but for the first `after` of them. */
  interfere(route: string, handler: RequestHandler, { after = 0 } = {}) {
    this.interferences.push({ route, handler, after });
  }

  /** Leaves such requests unanswered, and resolves when the first one comes. */
  hang(route: string, options?: { after: number }) {
    return new Promise<void>((resolve) => this.interfere(route, () => resolve(), options));
  }

  /** Stops misbehaving, and forgets the requests so far. */
  mend() {
    this.interferences = [];
    this.requests = [];
  }

  urls = (route = '') => this.requests.map(({ url }) => url).filter((url) => url.includes(route));

  /** The byte at which each request for a pack asked to start. */
  rangeStarts = () =>
    this.requests.flatMap(({ range }) => (range ? parseInt(range.replace('bytes=', '')) : []));

  middleware: RequestHandler = (request, response, next) => {
    this.requests.push({ url: request.url, range: request.headers.range });
    const interference = this.interferences.find(({ route }) => request.url.includes(route));
    if (!interference || interference.after-- > 0) return next();
    return interference.handler(request, response, next);
  };
}

export const dropConnection: RequestHandler = (request) => request.socket.destroy();

export const refuse: RequestHandler = (_request, response) => response.sendStatus(503);

export const showLoginPage: RequestHandler = (_request, response) =>
  response.send('<html>\n<h1>Welcome to the lodge Wi-Fi</h1>\n</html>');

/** The real feed behind a `Wire`. Each test starts with both regions and their packs published. */
export function unreliableFeedForEachTest() {
  const wire = new Wire();
  const feed = feedForEachTest({
    regions: [SOUTH, NORTH],
    wrap: (app) => express().use(wire.middleware, app),
  });

  async function publishWorld() {
    wire.mend();
    await feed.publishPacks({ [SOUTH.id]: SOUTH_TILES, [NORTH.id]: NORTH_TILES });
    await feed.publishFeatures(FEATURES);
  }

  beforeEach(publishWorld);
  return { feed, wire, publishWorld };
}
