import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { writeCatalog } from '../publish/catalog/write-catalog';
import { runCommand } from '../publish/command';
import { spawnExpo } from '../publish/expo';
import { ensureBuiltinPack } from '../publish/sounds/packs';
import { startBackend } from './backend';
import { starterPieces } from './starter/starter-pieces';

const APP_PORT = 8081;
const BACKEND_PORT = 8090;
const BACKEND_DIR = path.join(__dirname, '../build/backend');
const STARTER_DIR = path.join(__dirname, '../build/starter');

runCommand(async () => {
  const { values } = parseArgs({ options: { 'backend-only': { type: 'boolean' } } });
  const hasCatalog = existsSync(path.join(BACKEND_DIR, 'catalog/index.json'));
  if (!hasCatalog) await writeCatalog(STARTER_DIR, starterPieces());
  await ensureBuiltinPack();
  const { url } = await startBackend({ dirs: [BACKEND_DIR, STARTER_DIR], port: BACKEND_PORT });
  console.error(
    `The backend has ${hasCatalog ? 'the built catalog' : 'the starter pieces'} on port ${BACKEND_PORT}.`,
  );

  // In a process of its own, so that the backend answers while the Concert Grand is being built.
  const soundJob = path.join(__dirname, '../publish/sounds/main.ts');
  const children: ChildProcess[] = [
    spawn(process.execPath, [...process.execArgv, soundJob, 'grand'], {
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  ];
  process.on('exit', () => children.forEach((child) => child.kill()));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
  if (values['backend-only']) return;

  const expo = spawnExpo(__dirname, ['start', '--web', '--localhost', '--port', `${APP_PORT}`], {
    EXPO_PUBLIC_BACKEND_URL: url,
    EXPO_PUBLIC_ANALYTICS_URL: `${url}/analytics`,
  });
  children.push(expo.on('exit', (exitCode) => process.exit(exitCode)));
  console.error(`Open http://localhost:${APP_PORT}`);
});
