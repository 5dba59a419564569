import { once } from 'node:events';
import { createServer } from 'node:net';

const HIGHEST_PORT = 65_535;

/** A browser may take `localhost` for either address, and Expo also wants the port free on all. */
async function isFree(port: number): Promise<boolean> {
  for (const host of ['127.0.0.1', '::1', undefined]) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
      await once(server.close(), 'close');
    } catch (error) {
      // Any other error means that the computer lacks this address.
      const { code } = error as NodeJS.ErrnoException;
      if (code === 'EADDRINUSE' || code === 'EACCES') return false;
    }
  }
  return true;
}

/**
 * The port that the user gave, which must be free. If they gave none, it is the first free one from
 * `usual` up. `reserved` is kept for another server of ours.
 */
export async function choosePort(
  given: string | undefined,
  usual: number,
  reserved?: number,
): Promise<number> {
  if (!given) {
    let port = usual;
    while (port === reserved || !(await isFree(port))) port++;
    return port;
  }
  const port = Number(given);
  if (!Number.isInteger(port) || port < 1 || port > HIGHEST_PORT) {
    throw new Error(`A port is a number from 1 to ${HIGHEST_PORT}, which "${given}" is not.`);
  }
  if (port === reserved || !(await isFree(port))) {
    throw new Error(`Port ${port} is not free. Give another, or give none to take a free one.`);
  }
  return port;
}
