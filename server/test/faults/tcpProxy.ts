import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** A loopback proxy in front of the service at `targetUrl`, which itself is never disturbed. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: 'forwarding' | 'cut' | 'stalled' = 'forwarding';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source.setNoDelay());
    source.on('data', (chunk) => state === 'forwarding' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  function resetConnections(nextState: typeof state) {
    state = nextState;
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer((client) => {
    if (state === 'cut') {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    /** Ends every connection and refuses new ones. */
    cutConnections: () => resetConnections('cut'),
    /** Keeps connections open and discards their data. */
    stallConnections() {
      state = 'stalled';
    },
    restoreConnections() {
      if (state !== 'forwarding') resetConnections('forwarding');
    },
    async close() {
      resetConnections('cut');
      await once(server.close(), 'close');
    },
  };
}
