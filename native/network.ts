import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkService } from '@/services/device';

/** Android is slow to call a weak network reachable, so any network is worth a call to the feed. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkService = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),

  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
