import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { NativeLink } from '../../../src/platform/phone/midi-link';
import { messageQueue } from '../../../src/platform/phone/midi-packets';
import { messageOf } from '../../support/fake-rtp-peer';
import { compileC, runProgram } from '../../support/native-build';
import { systemTool } from '../../support/system-tool';

export const CORE = 'modules/midi/ios/core';
export const CORE_SOURCES = ['packet_list', 'packet_schedule', 'timed_queue'].map(
  (name) => `${CORE}/${name}.c`,
);
const LINK_MODES = ['accepting', 'refusing', 'blocking'];

export const hexOf = (bytes) => Buffer.from(bytes).toString('hex');

export const commandLine = (name, number = 0, first = [], second = []) =>
  `${name} ${number} ${hexOf(first) || '-'} ${hexOf(second) || '-'}\n`;

export function compileDriver(name, sanitizer = undefined) {
  const sources = [`test/midi/drivers/${name}_driver.c`, ...CORE_SOURCES];
  return compileC({ name: `midi-${name}`, sources, includes: [CORE], sanitizer });
}

/** Named pipes, unlike a child's own, let each call wait for its answer as a module's does. */
function startDriver([program, ...args]) {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'midi-queue-'));
  const [commands, answers, printed] = ['in', 'out', 'log'].map((name) => path.join(folder, name));
  runProgram(systemTool('mkfifo'), [commands, answers]);
  const log = fs.openSync(printed, 'w');
  const child = spawn(program, [...args, commands, answers], { stdio: ['ignore', log, log] });
  const exit = once(child, 'exit');
  const [toChild, fromChild] = [fs.openSync(commands, 'w'), fs.openSync(answers, 'r')];
  const chunk = Buffer.alloc(65_536);
  return {
    call(...command) {
      fs.writeFileSync(toChild, commandLine(...command));
      let answer = '';
      while (!answer.endsWith('\n')) {
        const length = fs.readSync(fromChild, chunk);
        if (length === 0) throw new Error(`The driver died\n${fs.readFileSync(printed)}`);
        answer += chunk.toString('utf8', 0, length);
      }
      return answer.trim();
    },
    /** Rejects on a finding of a sanitizer, or of the JVM's check of JNI calls. */
    async stop() {
      for (const file of [toChild, fromChild, log]) fs.closeSync(file);
      const [status] = await exit;
      const findings = fs.readFileSync(printed, 'utf8');
      fs.rmSync(folder, { recursive: true });
      if (status !== 0 || /WARNING in native method|WARNING: JNI/.test(findings)) {
        throw new Error(`The driver ended with ${status}\n${findings}`);
      }
    },
  };
}

/** The real C queue behind the phone's real TypeScript, which packs every byte that it is given. */
export function startNativeQueue(command, { sendWhenDue = false } = {}) {
  const { call, stop } = startDriver(command);
  const originMs = Number(call('open', Number(sendWhenDue)));
  const native = Object.fromEntries(
    ['nowMs', 'enqueue', 'cancel', 'release', 'stuckForMs', 'disconnect'].map((name) => [
      name,
      (...lists) => Number(call(name, 0, ...lists)),
    ]),
  );
  const link = new NativeLink(native, 1, () => undefined);
  return {
    call,
    link,
    queue: messageQueue(link),
    stuckForMs: native.stuckForMs,
    setLink: (mode) => call('mode', LINK_MODES.indexOf(mode)),
    /** When each message was handed over, and its timestamp, both counted from the opening. */
    sent: () =>
      [...call('log').matchAll(/(\S+),(\S+),(\S+)/g)].map(([, handedMs, stampMs, hex]) => ({
        message: messageOf(Buffer.from(hex, 'hex')),
        handedAtMs: handedMs - originMs,
        atMs: stampMs - originMs,
      })),
    stop() {
      call('mode', 0);
      link.close();
      return stop();
    },
  };
}
