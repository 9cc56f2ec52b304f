import type { Services } from '@/services/services';
import { openFeed } from './openFeed';

/** The background task's work. Hand it the same services as the app. It says whether it succeeded. */
export async function syncInBackground(services: Services): Promise<boolean> {
  const { feed } = await openFeed(services);
  await feed.getState().refresh();
  return feed.getState().failure === null;
}
