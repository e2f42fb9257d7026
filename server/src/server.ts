import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { deleteExpiredRows } from './database/retention.ts';
import type { Dependencies } from './dependencies.ts';
import { MINUTE_MS } from './time.ts';

const RETENTION_INTERVAL_MS = 10 * MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_POLL_MS = 50;

/** Longer than the 60-second idle timeout of common load balancers, so that they close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Closes a stalled connection, which would otherwise keep its backup in memory. Longer than any handler's wait. */
const SOCKET_INACTIVITY_TIMEOUT_MS = 2 * MINUTE_MS;

export type RunningServer = {
  port: number;
  /** Stops listening, waits for the requests in progress, then closes the database pool. */
  stop(): Promise<void>;
};

/** Serves `app` and runs the retention job. */
export async function startServer(
  app: RequestListener,
  { database, logger }: Dependencies,
  address: { host: string | undefined; port: number },
): Promise<RunningServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  server.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS);
  await once(server.listen(address), 'listening');

  const retentionTimer = setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => logger.error({ error }, 'Retention job failed'));
  }, RETENTION_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      clearInterval(retentionTimer);
      // `close` ends only the connections that are idle now. The others become idle when their responses finish.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
      await database.$client.end();
    },
  };
}

/** Resolves on the first SIGINT or SIGTERM. Later ones are ignored, because npm forwards a duplicate. */
export function waitForTermination(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
