import type { Database } from '@/data/database/database';
import { type InstalledRegion, markInstalled } from '@/data/database/downloadRecords';
import type { FeedCopy } from '@/data/sync/FeedCopy';
import type { Services } from '@/services/services';
import { needsPack } from '@/utils/regions/regionSizes';
import { TileStorage } from './TileStorage';
import { stopIfCancelled } from './downloadError';
import { fetchRegion, type Order } from './fetchRegion';

/** Puts regions on the phone. An install may be stopped at any point and run again. */
export class RegionInstaller {
  readonly tiles: TileStorage;

  constructor(
    private readonly services: Services,
    readonly feedCopy: FeedCopy,
    readonly db: Database,
  ) {
    this.tiles = new TileStorage(services.files, db);
  }

  async install(order: Order & { onFetched(): void }): Promise<InstalledRegion> {
    const region = await fetchRegion(this.services, this.feedCopy, order);
    order.onFetched();
    if (needsPack(region, order.installed)) await this.tiles.unzip(region, order.signal);

    stopIfCancelled(order.signal);
    const installed = { ...region, downloadedMs: this.services.clock.now().getTime() };
    await markInstalled(this.db, installed);
    return installed;
  }
}
