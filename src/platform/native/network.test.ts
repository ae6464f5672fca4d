import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { setAppState } from '@test/appState';
import { network } from './network';

it.each([
  { isConnected: true, expected: true },
  { isConnected: null, expected: true },
  { isConnected: false, expected: false },
])('reports $expected when isConnected is $isConnected', ({ isConnected, expected }) => {
  const listener = jest.fn();
  network.subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('refreshes the state when the app returns to the foreground', async () => {
  network.subscribe(jest.fn());
  await setAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
