import { socketPushGateway } from '@/platform/socketPushGateway';
import { buildTestNotification, FakePushGateway } from '../../fakes/FakePushGateway';
import { useDeviceStore } from '../deviceStore';

export const pushGateway = new FakePushGateway(socketPushGateway);

useDeviceStore.subscribe(({ testNotificationCount }, previous) => {
  if (testNotificationCount > previous.testNotificationCount) pushGateway.emitNotification(buildTestNotification());
});
