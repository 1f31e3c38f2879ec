import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a web export on a free loopback port. */
export async function serve(folder: string): Promise<{ url: string; close(): void }> {
  const server = createServer(sirv(folder, { single: true, dotfiles: true, maxAge: 3600 })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}
