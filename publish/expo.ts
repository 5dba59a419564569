import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** With these settings, Expo's tools call no server and announce nothing on the network. */
const QUIET = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/**
 * Babel's syntax trees do not fit in Node's default young generation, so the garbage collector
 * would copy them over and over.
 */
const ROOMY_HEAP = '--max-semi-space-size=64';

type Environment = Record<string, string>;

export function spawnExpo(projectDir: string, args: string[], env: Environment = {}): ChildProcess {
  return spawn(process.execPath, [ROOMY_HEAP, require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDir,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, ...QUIET, ...env },
  });
}

export async function runExpo(
  projectDir: string,
  args: string[],
  env?: Environment,
): Promise<void> {
  const [exitCode] = await once(spawnExpo(projectDir, args, env), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
