import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from '../network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it('tries a network that the system has not yet found reachable', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await network.isOnline()).toBe(true);
});

it('reports the loss of the network', () => {
  const listener = jest.fn();
  network.onChange(listener);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

it('says nothing when the system repeats itself', () => {
  const listener = jest.fn();
  network.onChange(listener);
  const [report] = addNetworkStateListener.mock.lastCall;

  report({ isConnected: true });
  report({ isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports that a network has become reachable, as after a Wi-Fi login', () => {
  const listener = jest.fn();
  network.onChange(listener);
  const [report] = addNetworkStateListener.mock.lastCall;

  report({ isConnected: true, isInternetReachable: false });
  report({ isConnected: true, isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[true], [true]]);
});
