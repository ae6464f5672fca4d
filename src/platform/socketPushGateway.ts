import { registerPushToken } from '@/api/generated';
import { subscribeToSocketEvent } from '@/api/socket';
import type { PushGateway } from './services';

/** Push over the app's own server and socket. With no vendor, a closed app receives nothing. */
export const socketPushGateway: PushGateway = {
  async register(token) {
    await registerPushToken({ body: { token } });
  },
  onReceive: (listener) => subscribeToSocketEvent('notification:new', listener),
};
