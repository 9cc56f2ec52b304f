import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { Region } from '@/common/region';
import { MINUTE_MS } from '@/common/time';
import { featureById } from '@/data/database/readFeatures';
import { PACKS_FOLDER, TILE_FOLDER } from '@/data/downloads/paths';
import { createStores, type Stores } from '@/stores/createStores';
import { feedStatusOf } from '@/stores/feedStore';
import { regionStatusOf } from '@/stores/regionStatus';
import { FakePhone } from '@/test/fakes/fakePhone';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { findById } from '@/utils/byId';
import { Lifeline } from './lifeline';

// Some tests launch the app a hundred times, to kill it at every write.
jest.setTimeout(5 * MINUTE_MS);

const running: RunningApp[] = [];

afterEach(() => Promise.all(running.splice(0).map((app) => app.kill())));

export const aNewPhone = (feed: { url: string }) => new FakePhone(temporaryFolder(), feed.url);

/** Opens the app, without waiting for its sync. */
export async function launch(phone: FakePhone) {
  const lifeline = new Lifeline(phone);
  const app = new RunningApp(phone, await createStores(phone), lifeline);
  running.push(app);
  return app;
}

/** A new install that has synced, and has downloaded the regions given. */
export async function syncedApp(feed: { url: string }, ...downloaded: Region[]) {
  const app = await launch(aNewPhone(feed));
  await app.settle();
  for (const region of downloaded) await app.download(region);
  return app;
}

/** All of the app but its screens, on real files and SQLite. */
export class RunningApp {
  private isKilled = false;

  constructor(
    readonly phone: FakePhone,
    readonly stores: Stores,
    private readonly lifeline: Lifeline,
  ) {}

  /** Waits until no sync or download is under way. */
  async settle() {
    do await setTimeout(1);
    while (this.isBusy() && !this.isKilled);
  }

  async kill() {
    await this.lifeline.cut();
    this.isKilled = true;
  }

  /** Does something and is killed after a number of writes. False if it was done before that. */
  async killDuring(deed: () => Promise<void>, writes: number) {
    const killed = this.lifeline.cutAfter(writes).then(() => (this.isKilled = true));
    await Promise.race([killed, deed()]);
    return this.isKilled;
  }

  async relaunch({ airplaneMode = false } = {}) {
    await this.kill();
    const phone = this.phone.relaunched();
    phone.network.setOnline(!airplaneMode);
    const app = await launch(phone);
    await app.settle();
    return app;
  }

  async setOnline(isOnline: boolean) {
    this.phone.network.setOnline(isOnline);
    await this.settle();
  }

  async leaveAndReturn() {
    this.phone.appState.leave();
    this.phone.appState.comeBack();
    await this.settle();
  }

  async wait(durationMs: number) {
    this.phone.clock.advance(durationMs);
    await this.settle();
  }

  async download(region: Region) {
    await this.startDownload(region);
    await this.settle();
  }

  async cancel(region: Region) {
    await this.downloads.cancel(region.id);
    await this.settle();
  }

  startDownload = (region: Region) => this.downloads.download(this.newest(region));
  remove = (region: Region) => this.downloads.remove(region.id);
  refresh = () => this.feed.refresh();

  get feed() {
    return this.stores.feed.getState();
  }

  get downloads() {
    return this.stores.downloads.getState();
  }

  feedStatus = () => feedStatusOf(this.feed);
  status = (region: Region) => regionStatusOf(this.newest(region), this.downloads, this.feed);
  failure = (region: Region) => this.downloads.failures[region.id];
  feature = (id: string) => featureById(this.stores.feedDatabase, id);
  featureIds = () => this.idsIn('features');
  closureIds = () => this.idsIn('closures');

  /** The contents of the tile folder, by path. */
  tiles = () => this.filesIn(TILE_FOLDER);
  packFiles = () => Object.keys(this.filesIn(PACKS_FOLDER));

  private isBusy = () =>
    this.feed.isSyncing || this.downloads.isChecking || this.downloads.active !== null;

  private newest = (region: Region) => findById(this.feed.regions, region.id) ?? region;

  private async idsIn(table: string) {
    const rows = await this.stores.feedDatabase.all<{ id: string }>(
      `SELECT id FROM ${table} ORDER BY id`,
    );
    return rows.map(({ id }) => id);
  }

  private filesIn(folder: string): Record<string, string> {
    const root = join(this.phone.files.folder, folder);
    const paths = existsSync(root) ? readdirSync(root, { recursive: true, encoding: 'utf8' }) : [];
    const files = paths.filter((path) => statSync(join(root, path)).isFile());
    return Object.fromEntries(
      files.map((path) => [path, readFileSync(join(root, path), 'latin1')]),
    );
  }
}
