import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { compileC, runProgram, SANITIZERS } from '../support/native-build';
import { SAMPLER_CORE, samplerSources } from '../support/sampler-core';
import { seeded } from '../support/seeded';
import { systemTool } from '../support/system-tool';

function run(name, sanitizer, args = []) {
  const sources = [...samplerSources(), `test/phone-audio/native/${name}.c`];
  const includes = [SAMPLER_CORE];
  const program = compileC({ name: `sampler-${name}`, sources, includes, sanitizer });
  const folder = mkdtempSync(path.join(tmpdir(), 'sampler-'));
  try {
    return JSON.parse(runProgram(program, [folder, ...args.map(String)]));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

describe.each(SANITIZERS)('under the %s sanitizer', (sanitizer) => {
  test('damaged packs, banks and commands leave the sound finite and limited', () => {
    const { seed, numRuns } = seeded(300);
    const { opened, refused, soundingBlocks } = run('fuzz', sanitizer, [seed, numRuns]);
    expect(Math.min(opened, refused, soundingBlocks)).toBeGreaterThan(numRuns / 20);
  });

  test('a cancel that races the audio thread tells exactly which voices are heard', () => {
    const { fed, kept, heard } = run('threads', sanitizer);
    expect(heard).toBeCloseTo(kept, 1);
    expect(kept).toBeGreaterThan(0);
    expect(kept).toBeLessThan(fed);
  });

  test('the mixer plays on at its limits', () => {
    expect(run('limits', sanitizer)).toEqual({ passed: 5 });
  });
});

test('the audio thread calls nothing that could allocate, lock or wait', () => {
  const library = compileC({
    name: 'sampler-audio-thread',
    sources: ['render', 'ring', 'voices', 'limiter', 'command'].map((part) =>
      path.join(SAMPLER_CORE, `sampler_${part}.c`),
    ),
    flags: ['-shared', '-fPIC'],
  });
  const listing = String(runProgram(systemTool('nm'), ['-u', library]));
  const called = [...listing.matchAll(/U _*(\w+)/g)].map(([, name]) => name);
  expect(called).toContain('clock_gettime');
  const harmless = /^(clock_gettime|exp|fminf?|mem(cpy|set)(_chk)?|stack_chk_\w+)$/;
  expect(called.filter((name) => !harmless.test(name))).toEqual([]);
});
