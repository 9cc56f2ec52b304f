import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { at } from '@/test/builders/shapes';
import { positionsOf } from '@/test/builders/tours';
import { FakePhone } from '@/test/fakes/fakePhone';
import type { Tour } from '@/utils/tours/tour';
import type { FeedContents } from './fillFeed';
import { openTab, renderApp, tap } from './renderApp';
import { temporaryFolder } from './temporaryFolder';

/** The app, open at My Tours with these tours saved. */
export async function renderTours(
  tours: Tour[],
  contents: FeedContents = {},
  phone = new FakePhone(temporaryFolder()),
) {
  const app = await renderApp(contents, {
    phone,
    prepare: (stores) => Promise.all(tours.map((tour) => stores.tours.getState().restore(tour))),
  });
  await openTab('My Tours');
  return app;
}

/** Long-presses the first offset of a path and taps the others. */
export async function draw(phone: FakePhone, path: string) {
  const [start, ...others] = positionsOf(path);
  await act(async () => phone.map.dragTo(at(0, 0), 15));
  await act(async () => phone.map.longPress(start));
  for (const position of others) await act(async () => phone.map.tap(position));
}

export async function nameTour(name: string) {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save tour' })).toBeEnabled());
  await tap('Save tour');
  fireEvent.changeText(await screen.findByLabelText('Tour name'), name);
}

/** One GPS fix at each offset of a path. */
export async function walk(phone: FakePhone, path: string) {
  await waitFor(() => expect(phone.location.watchers.size).toBe(1));
  for (const position of positionsOf(path)) await act(async () => phone.location.moveTo(position));
}
