import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LaunchedApp } from '@/app/LaunchedApp';
import { openFeedDatabase } from '@/data/database/feedDatabase';
import { createStores, type Stores } from '@/stores/createStores';
import { FakePhone } from '@/test/fakes/fakePhone';
import { type FeedContents, fillFeed } from './fillFeed';
import { temporaryFolder } from './temporaryFolder';

type Options = {
  phone?: FakePhone;
  /** Runs before the first render. */
  prepare?(stores: Stores): unknown;
};

const launched: Stores[] = [];

// The map writes its files in the background, and must finish before their folder is removed.
afterEach(async () => {
  for (const { mapData } of launched.splice(0)) await mapData.getState().catchUp();
});

/** The whole app, on a phone in airplane mode that once synced these contents. */
export async function renderApp(
  contents: FeedContents = {},
  { phone = new FakePhone(temporaryFolder()), prepare }: Options = {},
) {
  await fillFeed(await openFeedDatabase(phone.databases), contents);
  const stores = await createStores(phone);
  launched.push(stores);
  await prepare?.(stores);
  await renderAsync(
    <GestureHandlerRootView>
      <LaunchedApp launching={Promise.resolve({ services: phone, stores })} />
    </GestureHandlerRootView>,
  );

  /** As after a good sync, since no HTTP answer can reach these tests. */
  const goOnline = () => act(async () => stores.feed.setState({ hasNetwork: true, failure: null }));
  return { phone, stores, goOnline };
}

/** Waits for a control and taps it. Of several with one name, the last lies on top. */
export async function tap(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export function openTab(name: 'Map' | 'My Tours' | 'Saved' | 'Events' | 'Offline') {
  return tap(new RegExp(`^${name}, tab`));
}
