import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Starts `server` on a free loopback port, and gives that port. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}
