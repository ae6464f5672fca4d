import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../services';

// NetInfo would poll a Google address, which says nothing about whether the API is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkStatus = {
  subscribe(listener) {
    // An unknown state counts as online, so that requests are attempted.
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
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
