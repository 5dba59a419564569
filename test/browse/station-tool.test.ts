import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { SAMPLE_RECORD } from '../support/fake-catalog-client';
import { scratch } from '../support/scratch';

function station(...words) {
  const dir = scratch({ 'catalog/index.json': JSON.stringify([SAMPLE_RECORD]) });
  const args = ['--import', 'tsx', 'dev/tools/station/main.ts', ...words, '--catalog', dir];
  return promisify(execFile)(process.execPath, args);
}

test("the tool fills the time from a composer's station, named as people type it", async () => {
  const { stdout } = await station('bach', '--minutes', '2');
  const { catalogId, title, composer } = SAMPLE_RECORD;
  expect(stdout).toBe(`${JSON.stringify({ catalogId, title, composer })}\n`.repeat(2));
});

test('the tool names the stations when it is given another name', async () => {
  await expect(station('supper')).rejects.toThrow('There is no station "supper". Try dinner,');
});
