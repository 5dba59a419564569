import { afterAll, expect, test } from 'vitest';
import { startBackend } from '../../dev/backend';
import { ask, BACKEND_FILES, backendContract } from '../contracts/backend';
import { scratch, writeFiles } from '../support/scratch';

const events = [];
const second = scratch({ 'catalog/index.json': '["hidden by the first folder"]' });
const backend = await startBackend({
  dirs: [scratch(BACKEND_FILES), second],
  onAnalytics: (event) => events.push(event),
});
afterAll(() => backend.close());

for (const { name, run } of backendContract) {
  test(`the stand-in ${name}`, () => run({ url: backend.url, events: () => events }));
}

test('the stand-in serves a file that appears later in any of its folders', async () => {
  writeFiles(second, { 'sounds/grand-v3.json': '{}' });
  expect(String((await ask(`${backend.url}/sounds/grand-v3.json`)).body)).toBe('{}');
});
