import { spawn } from 'node:child_process';
import { closeSync, openSync, readSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { framesOf } from '../support/measure-sound';
import { compileKotlin, runProgram } from '../support/native-build';
import { SAMPLER_CORE, samplerSources } from '../support/sampler-core';
import { systemTool } from '../support/system-tool';

const MAIN = 'modules/sampler/android/src/main';
const KOTLIN = `${MAIN}/java/app/midipianoplayer/sampler`;
const DRIVER = 'app.midipianoplayer.sampler.DriverKt';
const BUILT = 'build/native/sampler-jni';
const BLOCK_FRAMES = 441;
const ASYNC = [
  'beginDecoding',
  'decodeSample',
  'finishDecoding',
  'removeBanks',
  'loadSample',
  'stopEngine',
];
const SYNC = ['closeSound', 'nowFrame', 'leadFrames', 'cancel', 'silence'];

export const compileDriver = () =>
  compileKotlin({
    name: path.basename(BUILT),
    library: 'pianosampler',
    cSources: [...samplerSources(), `${MAIN}/cpp/sampler_jni.c`],
    includes: [SAMPLER_CORE],
    flags: ['-O3'],
    kotlinSources: [
      `${KOTLIN}/Mixer.kt`,
      `${KOTLIN}/Banks.kt`,
      `${KOTLIN}/PendingStart.kt`,
      `${KOTLIN}/Resampler.kt`,
      'test/phone-audio/native/Driver.kt',
    ],
    mainClass: DRIVER,
  });

/** Its ends block, as the module's synchronous functions must. Node's own pipes do not. */
function blockingPipe(folder) {
  const file = path.join(folder, 'pipe');
  runProgram(systemTool('mkfifo'), [file]);
  const bothEnds = openSync(file, 'r+');
  const ends = { reading: openSync(file, 'r'), writing: openSync(file, 'w') };
  closeSync(bothEnds);
  rmSync(file);
  return ends;
}

/** The module's real C, JNI glue and Kotlin, in a JVM of their own. It renders only when told to. */
export function startJvmModule(folder) {
  const java = ['-Xcheck:jni', `-Djava.library.path=${BUILT}`, '-cp', `${BUILT}/main.jar`, DRIVER];
  const [calls, answers] = [blockingPipe(folder), blockingPipe(folder)];
  spawn(systemTool('java'), [...java, systemTool('mpg123'), path.join(folder, 'banks')], {
    stdio: [calls.reading, answers.writing, 'inherit'],
  });
  [calls.reading, answers.writing].forEach((end) => closeSync(end));

  function call(...words) {
    writeFileSync(calls.writing, `${words.join('\t')}\n`);
    const chunks = [];
    const buffer = Buffer.alloc(65_536);
    while (!chunks.at(-1)?.endsWith('\n')) {
      chunks.push(buffer.toString('latin1', 0, readSync(answers.reading, buffer)));
      if (/^$|^WARNING /.test(chunks.at(-1))) throw new Error(`${words[0]} failed: ${chunks}`);
    }
    return chunks.join('');
  }

  const rendered = [];
  let renderedBlocks = 0;
  return {
    ...Object.fromEntries([
      ...SYNC.map((name) => [name, (...words) => Number(call(name, ...words))]),
      ...ASYNC.map((name) => [name, async (...words) => Number(call(name, ...words))]),
    ]),
    startEngine: async () => undefined,
    openSound: async (bank) => Buffer.from(call('openSound', bank), 'base64'),
    enqueue: (rows) => call('enqueue', Buffer.from(rows).toString('base64')),

    lastMp3: () => Buffer.from(call('lastMp3'), 'base64'),
    stopDecodingHalfWay: () => call('stopDecodingHalfWay'),
    startService: (steps) => call('startService', ...steps.split(' ')).trim(),
    renderUntil(ms) {
      const blocks = Math.round(framesOf(ms) / BLOCK_FRAMES) - renderedBlocks;
      rendered.push(Buffer.from(call('render', blocks, BLOCK_FRAMES), 'base64'));
      renderedBlocks += blocks;
    },
    sound() {
      const both = new Float32Array(new Uint8Array(Buffer.concat(rendered)).buffer);
      const channel = (side) => both.filter((_, at) => at % 2 === side);
      return { left: channel(0), right: channel(1) };
    },
    resample(sound) {
      const answer = call('resample', Buffer.from(sound.buffer).toString('base64'));
      return new Float32Array(new Uint8Array(Buffer.from(answer, 'base64')).buffer);
    },
    close: () => [calls.writing, answers.reading].forEach((end) => closeSync(end)),
  };
}
