import type { Region } from '@/common/region';
import { SEASON_LAYERS } from '@/common/vocabulary';
import { markInstalled } from '@/data/database/downloadRecords';
import { replaceFeatureSet } from '@/data/database/featureSets';
import { openFeedDatabase } from '@/data/database/feedDatabase';
import { saveManifest } from '@/data/database/packTiles';
import { openUserDatabase } from '@/data/database/userDatabase';
import { TILE_FOLDER } from '@/data/downloads/paths';
import { FakePhone } from '@/test/fakes/fakePhone';
import { temporaryFolder } from './temporaryFolder';

/** A phone in airplane mode that downloaded these regions today. Each has one empty tile. */
export async function phoneWithRegions(...regions: Region[]) {
  const phone = new FakePhone(temporaryFolder());
  const userDatabase = await openUserDatabase(phone.databases);
  const feedDatabase = await openFeedDatabase(phone.databases);

  for (const [index, region] of regions.entries()) {
    const tile = { path: `map/11/${index}/0.pbf`, bytes: region.tileUnpackedBytes };
    await phone.files.write(`${TILE_FOLDER}/${tile.path}`, '');
    await saveManifest(userDatabase, region, { regionId: region.id, tiles: [tile] });
    await markInstalled(userDatabase, { ...region, downloadedMs: phone.clock.now().getTime() });
    for (const season of SEASON_LAYERS) {
      await replaceFeatureSet(feedDatabase, { ...region, regionId: region.id, season }, []);
    }
  }
  return phone;
}
