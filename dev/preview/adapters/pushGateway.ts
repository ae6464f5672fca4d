import { socketPushGateway } from '@/platform/socketPushGateway';
import { FakePushGateway } from '../../fakes/FakePushGateway';

export const pushGateway = new FakePushGateway(socketPushGateway);
