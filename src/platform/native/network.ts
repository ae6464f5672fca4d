import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../services';

// NetInfo would poll a Google address, which says nothing about whether the API is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkStatus = {
  subscribe(listener) {
    // `isConnected` is false on a working network of a type that NetInfo does not know, such as a satellite link.
    const unsubscribe = NetInfo.addEventListener(({ type }) => listener(type !== NetInfoStateType.none));
    // iOS sends no network events to an app in the background.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
