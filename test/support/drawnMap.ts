import { openFeedDatabase } from '@/data/database/feedDatabase';
import { createStores } from '@/stores/createStores';
import { featuresIn } from '@/test/fakes/fakeMap';
import { FakePhone } from '@/test/fakes/fakePhone';
import { type FeedContents, fillFeed } from './fillFeed';
import { temporaryFolder } from './temporaryFolder';

/** The app's stores on a phone that once synced these contents, with the map over Swampy Lakes. */
export async function drawnMap(contents: FeedContents) {
  const phone = new FakePhone(temporaryFolder());
  await fillFeed(await openFeedDatabase(phone.databases), contents);
  return launchOn(phone);
}

async function launchOn(phone: FakePhone) {
  const stores = await createStores(phone);
  phone.map.view = stores.camera.getState();
  phone.map.dragTo([-121.57, 43.99], 12);

  /** What a source is given once the map's data has caught up. */
  async function dataOf(sourceId: string) {
    await stores.mapData.getState().catchUp();
    return stores.mapData.getState().data[sourceId];
  }
  const featuresOf = async (sourceId: string) => featuresIn(await dataOf(sourceId));
  const propertiesOf = async (sourceId: string) =>
    (await featuresOf(sourceId)).map((feature) => feature.properties);

  function relaunchOn(instant: string) {
    phone.clock.set(instant);
    return launchOn(phone.relaunched());
  }

  return { phone, stores, dataOf, featuresOf, propertiesOf, relaunchOn };
}
