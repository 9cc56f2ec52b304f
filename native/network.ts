import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkService } from '@/services/device';

/** Android is slow to call a weak network reachable, so any network is worth a call to the feed. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

function isSame(one: NetworkState, other: NetworkState): boolean {
  return (
    one.type === other.type &&
    one.isConnected === other.isConnected &&
    one.isInternetReachable === other.isInternetReachable
  );
}

export const network: NetworkService = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),

  onChange(listener) {
    let last: NetworkState = {};
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state whenever the signal wavers, and each report retries what has failed.
      if (isSame(state, last)) return;
      last = state;
      listener(isOnline(state));
    });
    return () => subscription.remove();
  },
};
