import { execFile } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../../publish/expo';
import { ensureBuiltinPack } from '../../publish/sounds/packs';
import { scratch } from '../support/scratch';
import { filesIn, ROOT } from './project';

const HERMES_MAGIC = 'c61fbc03c103191f';
const { devDependencies } = JSON.parse(readFileSync(path.join(ROOT, 'package.json')));

describe.each([
  { platform: 'ios', project: '.', own: /^(index\.ts|modules\/|src\/(?!platform\/browser))/ },
  { platform: 'android', project: '.', own: /^(index\.ts|modules\/|src\/(?!platform\/browser))/ },
  { platform: 'web', project: 'web', own: /^(web\/index\.tsx|src\/(?!platform\/phone))/ },
])('the production bundle for $platform', ({ platform, project, own }) => {
  const outDir = scratch();
  let pack, bundles, sources;

  beforeAll(async () => {
    pack = await ensureBuiltinPack();
    const args = ['export', '-p', platform, '--source-maps', '--output-dir', outDir];
    await runExpo(path.join(ROOT, project), args, { NODE_ENV: 'production' });
    bundles = filesIn(path.join(outDir, '_expo'), /\.(hbc|js)$/);
    sources = bundles
      .flatMap((bundle) => JSON.parse(readFileSync(`${bundle}.map`)).sources)
      // The others are Metro's own, and name no file.
      .filter((source) => source.startsWith('/'))
      .map((source) => path.join(project, source));
  });

  test('holds the app and its libraries, and no tooling, stand-in or other platform', () => {
    expect(sources).toContain('src/application/create-app.ts');
    const ours = sources.filter((source) => !/^(node_modules|assets|build\/sounds)\//.test(source));
    expect(ours.filter((source) => !own.test(source))).toEqual([]);
    const isBundled = (name) =>
      sources.some((source) => source.startsWith(`node_modules/${name}/`));
    expect(Object.keys(devDependencies).filter(isBundled)).toEqual([]);
    for (const bundle of bundles)
      expect(readFileSync(bundle).includes('127.0.0.1:8090')).toBe(false);
  });

  test('comes with the built-in sound', () => {
    const sizes = filesIn(path.join(outDir, 'assets'), /./).map((file) => statSync(file).size);
    expect(sizes).toContain(statSync(pack).size);
  });

  if (platform === 'web') return;
  test('is Hermes bytecode', async ({ annotate }) => {
    const bytecode = readFileSync(bundles[0]);
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    await annotate(`${bytecode.length} bytes`);
  });
});

test.each(['EXPO_PUBLIC_BACKEND_URL', 'EXPO_PUBLIC_ANALYTICS_URL'])(
  'a release build for phones takes %s only with HTTPS',
  async (name) => {
    const configure = (url) =>
      promisify(execFile)(process.execPath, [path.join(ROOT, 'metro.config.js')], {
        env: { ...process.env, NODE_ENV: 'production', [name]: url },
      });
    await configure('https://backend.test');
    await expect(configure('http://backend.test')).rejects.toThrow(
      `${name} must begin with https://`,
    );
  },
);
