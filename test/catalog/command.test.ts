import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { expect, test } from 'vitest';
import { scratch } from '../support/scratch';
import { archiveFiles } from './archive';

test('the command adds our own arrangements, and fails if a named source cannot be read', () => {
  const [from, out] = [scratch(archiveFiles([{}, { for: 'Tuba' }])), scratch()];
  function run() {
    const command = ['run', '-s', 'catalog', '--', '--from', from, '--out', out];
    const { status, stdout, stderr } = spawnSync('npm', command, { encoding: 'utf8' });
    return {
      status,
      stderr,
      lines: stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
    };
  }
  const first = run();
  expect(first.status).toBe(0);
  expect(first.lines[0]).toEqual({
    leftOut: 'Early/piece2',
    reason: 'not-for-piano',
    detail: 'Tuba',
  });
  expect(first.lines.at(-1).entries).toBeGreaterThan(30);
  expect(first.stderr).toContain('The Classical Piano MIDI Page was not named.');

  rmSync(`${from}/datafiles`, { recursive: true });
  const second = run();
  expect(second.status).toBe(1);
  expect(second.lines.at(-1)).toMatchObject({ entries: first.lines.at(-1).entries, removed: 0 });
  expect(second.stderr).toMatch(/The Mutopia Project could not be read\. It has no datafiles/);
});
