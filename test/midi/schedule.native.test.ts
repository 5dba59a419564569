import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packPackets } from '../../src/platform/phone/midi/midi-packets';
import { LATE_LIMIT_MS, LOOK_AHEAD_MS } from '../../src/playback/output';
import { FakePacketSchedule } from '../support/fake-packet-schedule';
import { runProgram } from '../support/native-build';
import { seeded } from '../support/seeded';
import { commandLine, compileDriver, hexOf } from './drivers/native-queue';

const mostly = (usual, rare) => fc.oneof({ weight: 12, arbitrary: usual }, rare);
const list = fc.record({
  packets: fc.array(
    fc.record({
      inMs: mostly(fc.integer({ min: -60, max: 400 }), fc.double()),
      bytes: fc.uint8Array({ minLength: 1, maxLength: 5 }),
    }),
    { maxLength: 5 },
  ),
  cutBytes: mostly(fc.constant(0), fc.nat(14)),
  spoiltByte: mostly(fc.constant([-1, 0]), fc.tuple(fc.nat(30), fc.nat(255))),
});
const step = fc.record({
  name: fc.constantFrom('enqueue', 'enqueue', 'cancel', 'release', 'send', 'send', 'send'),
  afterMs: mostly(fc.nat(120), fc.nat(5000)),
  lists: fc.tuple(list, list),
});
const script = fc.tuple(
  fc.constantFrom('start', 'start-when-due'),
  fc.array(step, { maxLength: 40, size: 'max' }),
);

function commandsOf([start, steps]) {
  let hostMs = 0;
  const bytesOf = ({ packets, cutBytes, spoiltByte: [at, value] }) => {
    const packed = packPackets(packets.map(({ inMs, bytes }) => ({ atMs: hostMs + inMs, bytes })));
    packed[at] = value;
    return packed.subarray(0, Math.max(0, packed.length - cutBytes));
  };
  return [
    [start, 0],
    ...steps.map(({ name, afterMs, lists }) => [name, (hostMs += afterMs), ...lists.map(bytesOf)]),
    ['end', hostMs],
    ['send', hostMs + 20],
  ];
}

/** What the driver should print, by the stand-in that the phone's other tests rely on. */
function answersTo(commands) {
  const fake = new FakePacketSchedule(commands[0][0] === 'start-when-due', 0);
  return commands.map(([name, hostMs, ...lists]) => {
    const nowMs = fake.advance(hostMs);
    const result = Number(fake[name]?.(...lists) ?? fake.idleMs());
    const sent = name === 'send' ? fake.takeDue() : [];
    const packets = sent.map(({ atMs, bytes }) => [atMs, hexOf(bytes)]);
    return [Number.isFinite(result) ? result : null, nowMs, ...packets];
  });
}

test.each(['address', 'undefined'])(
  'random commands, damaged lists among them, go as the stand-in says under the %s sanitizer',
  (sanitizer) => {
    const scripts = fc.sample(script, seeded(1000)).map(commandsOf);
    const input = scripts.flatMap((commands) => commands.map((each) => commandLine(...each)));
    const output = runProgram(compileDriver('schedule', sanitizer), [], { input: input.join('') });
    const lines = String(output).split('\n').reverse();
    let sentCount = 0;
    for (const commands of scripts) {
      const answers = commands.map(() => JSON.parse(lines.pop()));
      expect(JSON.stringify(answers)).toBe(JSON.stringify(answersTo(commands)));

      let lastStampMs = -Infinity;
      answers.forEach(([, , ...packets], index) => {
        const hostMs = commands[index][1];
        for (const [stampMs] of packets) {
          expect(stampMs).toBeGreaterThan(Math.max(lastStampMs, hostMs - LATE_LIMIT_MS) - 1e-6);
          expect(stampMs).toBeLessThan(hostMs + LOOK_AHEAD_MS + 1e-6);
          lastStampMs = stampMs;
          sentCount++;
        }
      });
    }
    expect(sentCount).toBeGreaterThan(scripts.length);
  },
);
