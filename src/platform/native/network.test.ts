import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { setAppState } from '@test/appState';
import { network } from './network';

it.each([
  { type: 'wifi', isConnected: true, expected: true },
  { type: 'unknown', isConnected: false, expected: true },
  { type: 'none', isConnected: false, expected: false },
])('reports $expected for the connection type $type', ({ expected, ...state }) => {
  const listener = jest.fn();
  network.subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('refreshes the state when the app returns to the foreground', async () => {
  network.subscribe(jest.fn());
  await setAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
