import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and resolves once every request in flight has its response. */
export async function drainServer(server: FastifyInstance): Promise<void> {
  // `close` ends only the connections that are idle now. The others would stay open for the
  // whole keep-alive timeout after their response.
  const timer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await server.close();
  clearInterval(timer);
}
