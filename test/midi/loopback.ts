import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

export const LOOPBACK = '127.0.0.1';

async function bound(port) {
  const socket = createSocket('udp4').bind(port, LOOPBACK);
  onTestFinished(() => void socket.close());
  await once(socket, 'listening');
  return socket;
}

/** A control socket on a free even port and a data socket on the next, for the length of a test. */
export async function loopbackPair() {
  const first = await bound(0);
  const { port } = first.address();
  const second = await bound(port ^ 1).catch(() => undefined);
  if (!second) return loopbackPair();
  return port % 2 === 0 ? [first, second] : [second, first];
}
