import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Forwards TCP to the test database, so that a test can simulate an outage without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  /** A connection is dropped when the client sends data that matches `dropPattern`. */
  const state = { dropPattern: undefined as RegExp | undefined };

  const server = createServer((client) => {
    const upstream = connect(target);
    sockets.add(client);
    client.on('data', (data) => (state.dropPattern?.test(data.toString()) ? client.destroy() : upstream.write(data)));
    client.on('error', () => upstream.destroy()).on('close', () => upstream.destroy());
    upstream.on('error', () => client.destroy()).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  return Object.assign(state, {
    url: url.href,
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    restart: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  });
}
