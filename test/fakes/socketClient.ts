export const openSockets = new Set<FakeSocket>();
export const acknowledgerByEvent = new Map<string, (payload: unknown) => unknown>();

/** The part of socket.io-client's `Socket` that the app uses. The `receive` methods play the server's side. */
class FakeSocket {
  active = true;
  private readonly listenerByEvent = new Map<string, () => void>();
  private anyEventListener?: (name: string, payload: unknown) => void;

  connect() {
    this.active = true;
    openSockets.add(this);
    setTimeout(() => this.listenerByEvent.get('connect')?.());
    return this;
  }

  close() {
    this.active = false;
    openSockets.delete(this);
  }

  on(name: string, listener: () => void) {
    this.listenerByEvent.set(name, listener);
  }

  off() {
    this.listenerByEvent.clear();
    return this;
  }

  onAny(listener: (name: string, payload: unknown) => void) {
    this.anyEventListener = listener;
  }

  offAny() {
    this.anyEventListener = undefined;
    return this;
  }

  timeout(timeoutMs: number) {
    return {
      emitWithAck: (name: string, payload: unknown) =>
        new Promise((resolve, reject) => {
          setTimeout(() => reject(new Error('operation has timed out')), timeoutMs);
          const acknowledge = acknowledgerByEvent.get(name);
          if (acknowledge) void Promise.resolve(acknowledge(payload)).then(resolve, reject);
        }),
    };
  }

  receiveEvent(name: string, payload: unknown) {
    this.anyEventListener?.(name, payload);
  }

  receiveDisconnection() {
    this.close();
    this.listenerByEvent.get('disconnect')?.();
  }
}

export function io(): FakeSocket {
  return new FakeSocket().connect();
}
