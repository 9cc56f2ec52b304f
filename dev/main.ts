import { once } from 'node:events';
import { createServer } from 'node:http';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { concurrently } from 'concurrently';
import getPort, { portNumbers } from 'get-port';
import pRetry from 'p-retry';
import { pino } from 'pino';
import { withFaultSwitch } from '@/dev/feed/faultSwitch';
import { fillPublicFolder } from '@/dev/preview/publicFolder';
import { createFeedApp } from '@/server/api/createFeedApp';
import { port } from '@/server/cli/settings';
import { openDatabase } from '@/server/db/database';
import { InputError } from '@/server/inputError';
import { devDatabaseUrl } from './database';
import { EXPO_ENV } from './expoEnv';
import { type DataLocation, loadData } from './loadData';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function freePortFrom(wanted: number): Promise<number> {
  return getPort({ port: portNumbers(wanted, wanted + 20) });
}

/** Where a phone on the same network finds this computer. */
function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

async function startFeed({ databaseUrl, packsDir }: DataLocation): Promise<number> {
  const feedPort = await freePortFrom(port());
  const feed = createFeedApp({ db: openDatabase(databaseUrl), packsDir, logger: pino() });
  await once(createServer(withFaultSwitch(feed)).listen(feedPort), 'listening');
  return feedPort;
}

async function untilBundlerAnswers(bundlerPort: number): Promise<void> {
  const askStatus = (): Promise<Response> => fetch(`http://localhost:${bundlerPort}/status`);
  await pRetry(askStatus, { retries: Infinity, minTimeout: 250, factor: 1 });
}

/** Ends when either bundler does, as both do on Ctrl-C. */
async function runBundlers(feedPort: number): Promise<void> {
  const lan = lanAddress();
  const metroPort = await freePortFrom(METRO_PORT);
  const previewPort = await freePortFrom(PREVIEW_PORT);
  const phone = {
    name: 'phone',
    command: `expo start --dev-client --port ${metroPort}`,
    env: {
      ...EXPO_ENV,
      EXPO_PUBLIC_FEED_URL: `http://${lan}:${feedPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: lan,
    },
  };
  const preview = {
    name: 'preview',
    command: `expo start dev/preview --localhost --port ${previewPort}`,
    env: { ...EXPO_ENV, EXPO_PUBLIC_FEED_URL: `http://localhost:${feedPort}` },
  };
  const ending = concurrently([phone, preview], { killOthersOn: ['success', 'failure'] }).result;
  await Promise.race([untilBundlerAnswers(previewPort), ending]);
  console.log(`
  Browser preview   http://localhost:${previewPort}
  Feed              http://localhost:${feedPort}
  Phone             open http://${lan}:${metroPort} in a development build
`);
  await ending;
}

async function dev(): Promise<void> {
  const data = {
    databaseUrl: devDatabaseUrl(),
    packsDir: path.resolve(process.env.PACKS_DIR || 'var/dev-packs'),
  };
  await loadData(process.env.SOURCES_DIR ? 'real' : 'sample', data);
  await fillPublicFolder();
  await runBundlers(await startFeed(data));
}

dev().then(
  () => process.exit(),
  (error) => {
    // A bundler that fails has already said why, and rejects with a list of exit codes.
    if (error instanceof Error) console.error(error instanceof InputError ? error.message : error);
    process.exit(1);
  },
);
