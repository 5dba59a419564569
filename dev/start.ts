import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { buildCatalog } from '../publish/catalog/build-catalog';
import { runCommand } from '../publish/command';
import { spawnExpo } from '../publish/expo';
import { ensureBuiltinPack } from '../publish/sounds/packs';
import { startBackend } from './backend';
import { choosePort } from './choose-port';

const APP_PORT = 8081;
const BACKEND_PORT = 8090;
const BACKEND_DIR = path.join(__dirname, '../build/backend');
const STARTER_DIR = path.join(__dirname, '../build/starter');

/** With no location named, the job reads only our own arrangements and needs no network. */
async function publishStarterPieces(): Promise<void> {
  const { notRead } = await buildCatalog({
    locations: {},
    out: STARTER_DIR,
    cacheDir: STARTER_DIR,
  });
  for (const { failure } of notRead) if (failure) throw new Error(failure);
}

/** Metro bundles the app when it is first asked for it. Asking now spares a wait at a blank page. */
async function untilBundled(appUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(appUrl).catch(() => undefined))) await delay(250);
  const [, script] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  await (await fetch(new URL(script!, appUrl))).arrayBuffer();
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: process.env.PORT },
      'backend-port': { type: 'string' },
      'backend-only': { type: 'boolean' },
    },
  });
  const givenBackendPort = values['backend-port'];
  const appPort = values['backend-only']
    ? undefined
    : await choosePort(values.port, APP_PORT, Number(givenBackendPort));
  const backendPort = await choosePort(givenBackendPort, BACKEND_PORT, appPort);
  const { url } = await startBackend({ dirs: [BACKEND_DIR, STARTER_DIR], port: backendPort });

  const hasCatalog = existsSync(path.join(BACKEND_DIR, 'catalog/index.json'));
  if (!hasCatalog) await publishStarterPieces();
  await ensureBuiltinPack();
  console.error(
    `The backend has ${hasCatalog ? 'the built catalog' : 'the starter pieces'} at ${url}`,
  );

  // The Concert Grand is built in a process of its own, so that the backend answers meanwhile.
  const soundJob = path.join(__dirname, '../publish/sounds/main.ts');
  const children: ChildProcess[] = [
    spawn(process.execPath, [...process.execArgv, soundJob, 'grand'], {
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  ];
  process.on('exit', () => children.forEach((child) => child.kill()));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
  if (!appPort) return;

  const expo = spawnExpo(__dirname, ['start', '--web', '--localhost', '--port', `${appPort}`], {
    EXPO_PUBLIC_BACKEND_URL: url,
  });
  children.push(expo.on('exit', (exitCode) => process.exit(exitCode)));
  const appUrl = `http://localhost:${appPort}`;
  if (!values.port && appPort !== APP_PORT) console.error(`Port ${APP_PORT} is busy.`);
  console.error(`Bundling the app for ${appUrl}, which takes longer the first time…`);
  // Metro reports its own errors, and bundles again when the browser asks.
  await Promise.allSettled([untilBundled(appUrl)]);
  console.error(`\nOpen ${appUrl}\n`);
});
