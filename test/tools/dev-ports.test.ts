import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { choosePort } from '../../dev/choose-port';

async function listen(port = 0) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

test('a busy usual port gives way to a later one, which can be listened on', async () => {
  const busy = await listen();
  expect(await listen(await choosePort(undefined, busy))).toBeGreaterThan(busy);
});

test('the two servers never get the same port', async () => {
  const first = await choosePort(undefined, await listen());
  expect(await choosePort(undefined, first, first)).toBeGreaterThan(first);
  await expect(choosePort(`${first}`, 8090, first)).rejects.toThrow('is not free');
});

test('a port that is given is used or refused, and never replaced', async () => {
  const busy = await listen();
  const free = await choosePort(undefined, busy);
  expect(await choosePort(`${free}`, 8081)).toBe(free);
  await expect(choosePort(`${busy}`, 8081)).rejects.toThrow(`Port ${busy} is not free`);
});

test.each(['abc', '0', '70000', '80.5'])('"%s" is refused as a port', (given) =>
  expect(choosePort(given, 8081)).rejects.toThrow('A port is a number'),
);
