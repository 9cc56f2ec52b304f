import { type Switches, switches } from './switches';

/** The browser checks serve an export of the preview and the feed from one address. */
const feedOrigin = __DEV__ ? process.env.EXPO_PUBLIC_FEED_URL : location.origin;

/** This page's own way into the dev feed, with a fault switch that no other page shares. */
export const feedUrl = `${feedOrigin}/phones/${crypto.randomUUID()}`;

/** Tells the feed first, so that it already behaves as set when the app hears of the change. */
export async function flipSwitches(changes: Partial<Switches>): Promise<void> {
  const { airplaneMode, feedFault } = { ...switches.getState(), ...changes };
  try {
    await fetch(`${feedUrl}/fault/${airplaneMode ? 'unreachable' : feedFault}`, { method: 'PUT' });
  } catch (error) {
    console.warn('The dev feed is not running.', error);
  }
  switches.setState(changes);
}
