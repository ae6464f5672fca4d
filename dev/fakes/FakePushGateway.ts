import type { MemberNotification } from '@/api/generated';
import type { PushGateway } from '@/platform/services';

type Listener = (notification: MemberNotification) => void;

/** Records registrations and emits test notifications. With `upstream`, real ones pass through too. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  private readonly listeners = new Set<Listener>();

  constructor(private readonly upstream?: PushGateway) {}

  async register(token: string): Promise<void> {
    this.registeredTokens.push(token);
    await this.upstream?.register(token);
  }

  onReceive(listener: Listener) {
    this.listeners.add(listener);
    const unsubscribeUpstream = this.upstream?.onReceive(listener);
    return () => {
      this.listeners.delete(listener);
      unsubscribeUpstream?.();
    };
  }

  emitNotification(notification: MemberNotification): void {
    this.listeners.forEach((listener) => listener(notification));
  }
}

export function buildTestNotification(overrides: Partial<MemberNotification> = {}): MemberNotification {
  return {
    id: '00000000-0000-4000-8000-000000000000',
    kind: 'like',
    actor: null,
    place: null,
    startsAt: null,
    threadId: null,
    meetupId: null,
    eventId: null,
    eventTitle: null,
    messagePreview: null,
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
