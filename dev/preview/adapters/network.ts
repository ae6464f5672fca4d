import { AxiosError } from 'axios';
import { client } from '@/api/generated/client.gen';
import type { NetworkStatus } from '@/platform/services';
import { useDeviceStore } from '../deviceStore';

// The simulated offline state leaves the browser connected, so requests have to fail here.
client.instance.interceptors.request.use((config) => {
  if (useDeviceStore.getState().isOffline) throw new AxiosError('device is offline', AxiosError.ERR_NETWORK, config);
  return config;
});

export const network: NetworkStatus = {
  subscribe(listener) {
    const reportStatus = () => listener(navigator.onLine && !useDeviceStore.getState().isOffline);
    const unsubscribe = useDeviceStore.subscribe(reportStatus);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
    return () => {
      unsubscribe();
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};
