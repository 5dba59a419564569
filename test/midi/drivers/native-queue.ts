import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { PianoMidiModule } from '../../../modules/midi';
import { NativeLink } from '../../../src/platform/phone/midi/midi-link';
import { messageQueue } from '../../../src/platform/phone/midi/midi-packets';
import { messageOf } from '../../support/fake-rtp-peer';
import { compileC, runProgram } from '../../support/native-build';
import { systemTool } from '../../support/system-tool';

export const CORE = 'modules/midi/ios/core';
export const CORE_SOURCES = ['packet_list', 'packet_schedule', 'timed_queue'].map(
  (name) => `${CORE}/${name}.c`,
);
const UDP = 'modules/midi/ios/udp';
const LINK_MODES = ['accepting', 'refusing', 'blocking'];

type Bytes = Uint8Array | number[];

export const hexOf = (bytes: Bytes) => Buffer.from(bytes).toString('hex');

export const commandLine = (name: string, number = 0, first: Bytes = [], second: Bytes = []) =>
  `${name} ${number} ${hexOf(first) || '-'} ${hexOf(second) || '-'}\n`;

export function compileDriver(name: string, sanitizer?: string) {
  const sources = [`test/midi/drivers/${name}_driver.c`, `${UDP}/udp_pair.c`, ...CORE_SOURCES];
  return compileC({ name: `midi-${name}`, sources, includes: [CORE, UDP], sanitizer });
}

/** Named pipes, unlike a child's own, let each call wait for its answer as a module's does. */
function startDriver([program, ...args]: string[]) {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'midi-queue-'));
  const commands = path.join(folder, 'commands');
  const answers = path.join(folder, 'answers');
  const printed = path.join(folder, 'printed');
  runProgram(systemTool('mkfifo'), [commands, answers]);
  const log = fs.openSync(printed, 'w');
  // The driver holds its end from the start, so one that dies at once cannot leave us waiting.
  const [toChild, childOut] = [fs.openSync(commands, 'r+'), fs.openSync(answers, 'r+')];
  const fromChild = fs.openSync(answers, 'r');
  const stdio: StdioOptions = ['ignore', log, log, childOut];
  const exit = once(spawn(program!, [...args, commands, answers], { stdio }), 'exit');
  fs.closeSync(childOut);
  const chunk = Buffer.alloc(65_536);
  return {
    call(...command: Parameters<typeof commandLine>) {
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
export function startNativeQueue(command: string[], { sendWhenDue = false } = {}) {
  const { call, stop } = startDriver(command);
  const originMs = Number(call('open', Number(sendWhenDue)));
  const native = {
    nowMs: () => Number(call('nowMs')),
    enqueue: (packets, failsafe) => call('enqueue', 0, packets, failsafe) === '1',
    cancel: () => Number(call('cancel')),
    release: (packets) => Number(call('release', 0, packets)),
    stuckForMs: () => Number(call('stuckForMs')),
    disconnect: (): void => void call('disconnect'),
  } as PianoMidiModule;
  const link = new NativeLink(native, 1, () => undefined);
  return {
    call,
    link,
    queue: messageQueue(link),
    stuckForMs: native.stuckForMs,
    setLink: (mode: string) => call('mode', LINK_MODES.indexOf(mode)),
    /** When each message was handed over, and its timestamp, both counted from the opening. */
    sent: () =>
      [...call('log').matchAll(/(\S+),(\S+),(\S+)/g)].map(([, handedMs, stampMs, hex]) => ({
        message: messageOf(Buffer.from(hex!, 'hex')),
        handedAtMs: Number(handedMs) - originMs,
        atMs: Number(stampMs) - originMs,
      })),
    stop() {
      call('mode', 0);
      link.close();
      return stop();
    },
  };
}
