import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { launch } from 'puppeteer-core';
import { systemTool } from './system-tool';

/** Puppeteer's own preferences turn off updates, telemetry and Safe Browsing. These do the rest. */
const NO_BACKGROUND_NETWORKING = {
  'app.normandy.enabled': false,
  'browser.region.network.url': '',
  'browser.region.update.enabled': false,
  'browser.topsites.contile.enabled': false,
  'dom.push.connection.enabled': false,
  'extensions.blocklist.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'network.captive-portal-service.enabled': false,
  // The tests' sites have numeric addresses, so no name needs looking up.
  'network.dns.disabled': true,
  'network.proxy.type': 0,
  'network.trr.mode': 5,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
};

export const firefoxPath = () => process.env.FIREFOX_PATH ?? systemTool('firefox-esr', 'firefox');

/** Starts a PulseAudio server whose one output keeps time and discards the sound. */
async function startNullSink(dir: string, socket: string) {
  const modules = ['null-sink', `native-protocol-unix auth-anonymous=1 socket=${socket}`];
  const server = spawn(
    systemTool('pulseaudio'),
    ['-n', '--exit-idle-time=120', ...modules.map((module) => `--load=module-${module}`)],
    { env: { HOME: dir, XDG_RUNTIME_DIR: dir }, stdio: 'ignore' },
  );
  while (!existsSync(socket)) {
    if (server.exitCode !== null) throw new Error('PulseAudio did not start.');
    await delay(20);
  }
  return async () => void (server.kill() && (await once(server, 'exit')));
}

/**
 * Launches the system's Firefox on a fresh profile. Puppeteer drives it over WebDriver BiDi, since
 * Playwright opens each page with a command that Firefox ESR does not know.
 */
export async function launchFirefox({ hasAudioDevice = true, preferences = {} } = {}) {
  const executablePath = firefoxPath();
  const dir = await mkdtemp(path.join(tmpdir(), 'audio-'));
  const socket = path.join(dir, 'socket');
  const stopSink = hasAudioDevice ? await startNullSink(dir, socket) : undefined;
  const browser = await launch({
    browser: 'firefox',
    executablePath,
    defaultViewport: { width: 1366, height: 1024 },
    // A frozen tab answers nothing, and so fails its test after this long.
    protocolTimeout: 60_000,
    extraPrefsFirefox: { ...NO_BACKGROUND_NETWORKING, ...preferences },
    // Without the first of these, a released Firefox ignores `services.settings.server`.
    env: { ...process.env, MOZ_REMOTE_SETTINGS_DEVTOOLS: '1', PULSE_SERVER: `unix:${socket}` },
  });
  return {
    browser,
    async close() {
      await browser.close();
      await stopSink?.();
      await rm(dir, { recursive: true, force: true });
    },
  };
}
