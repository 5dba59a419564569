import { once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import fc from 'fast-check';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { isStrike, noteOff, noteOn } from '../../src/music/message';
import { LATE_LIMIT_MS } from '../../src/playback/output';
import { timedQueueContract } from '../contracts/timed-queue';
import { compileKotlin, SANITIZERS } from '../support/native-build';
import { seeded } from '../support/seeded';
import { compileDriver, CORE, CORE_SOURCES, startNativeQueue } from './drivers/native-queue';
import { loopbackPair } from './loopback';

const ANDROID = 'modules/midi/android/src/main';
const [C_ON, C_OFF, E_ON] = [noteOn(0, 60, 80), noteOff(0, 60), noteOn(0, 64, 80)];
const eventually = (read) => expect.poll(read, { timeout: 20_000, interval: 10 });

function compileJvmDriver() {
  const kotlin = ['CrashWatch', 'MidiConnection', 'TimedQueue', 'UdpPair', 'WaitAtMost'];
  const [java, ...args] = compileKotlin({
    name: 'midi-jni',
    library: 'pianomidi',
    cSources: [`${ANDROID}/cpp/timed_queue_jni.c`, ...CORE_SOURCES],
    includes: [CORE],
    kotlinSources: [
      ...kotlin.map((name) => `${ANDROID}/java/app/midipianoplayer/midi/${name}.kt`),
      'test/midi/drivers/QueueDriver.kt',
    ],
    mainClass: 'QueueDriverKt',
  }).command;
  // Java's older sockets hold their lock while they wait to receive, as Android's do.
  return [java, '-Djdk.net.usePlainDatagramSocketImpl=true', ...args];
}

describe.each([...SANITIZERS, 'JNI'])('the C queue on its own thread, checked for %s', (check) => {
  let command;
  beforeAll(() => {
    command = check === 'JNI' ? compileJvmDriver() : [compileDriver('queue', check)];
  });

  function start(options = {}) {
    const driver = startNativeQueue(command, options);
    onTestFinished(driver.stop);
    function feed(...timed) {
      const nowMs = driver.queue.nowMs();
      const events = timed.map(([inMs, message]) => ({ atMs: nowMs + inMs, message }));
      driver.queue.enqueue({ events, fedUntilMs: nowMs + 600_000, failsafe: [C_OFF] });
      return nowMs;
    }
    return { ...driver, wait, feed, messages: () => driver.sent().map(({ message }) => message) };
  }

  test.each(timedQueueContract)('$name', ({ run }) => run(start()));

  test('holds a packet for UDP until it is due, though it can no longer be cancelled', async () => {
    const { queue, feed, messages, sent } = start({ sendWhenDue: true });
    feed([95, C_ON]);
    expect(queue.cancel()).toBe(1);
    await eventually(messages).toEqual([C_ON]);
    expect(sent()[0].handedAtMs).toBeGreaterThanOrEqual(sent()[0].atMs);
  });

  describe.each(['refusing', 'blocking'])('while the link is %s', (mode) => {
    test('every call returns, and a release waits its turn', async () => {
      const { queue, feed, messages, setLink, stuckForMs } = start();
      setLink(mode);
      feed([0, C_ON], [300, E_ON]);
      await eventually(stuckForMs).toBeGreaterThan(400);
      expect(queue.cancel()).toBe(1);
      queue.release([C_OFF]);
      queue.cancel();
      setLink('accepting');
      await eventually(messages).toEqual([C_ON, C_OFF]);
      await eventually(stuckForMs).toBe(0);
    });

    test('the clock waits, and the music then goes on in time and not in a burst', async () => {
      const { queue, feed, sent, setLink } = start();
      setLink(mode);
      const startMs = feed([0, C_ON], [200, E_ON], [400, C_OFF]);
      await wait(600);
      expect(queue.nowMs()).toBeLessThanOrEqual(startMs + LATE_LIMIT_MS);
      setLink('accepting');
      await eventually(sent).toHaveLength(3);
      const [first, second, third] = sent();
      expect(second.atMs).toBeGreaterThan(first.handedAtMs - LATE_LIMIT_MS);
      expect(third.atMs - second.atMs).toBeGreaterThan(199.9);
    });
  });

  test('closing drops what is far and sends the failsafe, as when the app is ended', async () => {
    const { link, feed, messages } = start();
    feed([50, C_ON], [60_000, E_ON]);
    link.close();
    await eventually(messages).toEqual([C_ON, C_OFF]);
  });

  test('closing gives up on a link that refuses everything', () => {
    const { link, feed, messages, setLink } = start();
    setLink('refusing');
    feed([0, C_ON]);
    link.close();
    expect(messages()).toEqual([]);
  });

  test('under random commands, exactly the strikes counted and every release are sent', async () => {
    const { queue, feed, messages, sent, setLink } = start();
    const steps = fc.constantFrom('feed', 'feed', 'pause', 'refusing', 'blocking', 'accepting');
    const expected = [];
    let fed = [];
    for (const [index, step] of [...fc.sample(steps, seeded(3000)), 'pause'].entries()) {
      const [near, far] = [1, 2].map((velocity) => noteOn(0, index % 128, velocity));
      if (step === 'feed') {
        feed([index % 7, near], [98 + (index % 5), far]);
        fed.push(near, far);
      } else if (step === 'pause') {
        expected.push(...fed.slice(0, queue.cancel()), C_OFF);
        queue.release([C_OFF]);
        fed = [];
      } else setLink(step);
    }
    setLink('accepting');
    expect(expected.some(isStrike)).toBe(true);
    await eventually(() => messages().length).toBe(expected.length);
    expect(messages()).toEqual(expected);
    expect(sent().filter(({ atMs }, index, all) => atMs <= all[index - 1]?.atMs)).toEqual([]);
  });

  test('UDP goes out from an even port and its neighbour, and answers become events', async () => {
    const { call, feed } = start();
    const peer = await loopbackPair();
    const fromPorts = [];
    peer.forEach((socket, index) =>
      socket.on('message', (bytes, { port, address }) => {
        fromPorts[index] = port;
        socket.send(bytes, port, address);
      }),
    );
    call('openUdp', peer[0].address().port);
    call('sendDatagram', 0, [0xff, 1]);
    feed([0, C_ON]);
    const events = () => call('events');
    await eventually(events).toContain('midiDatagram{link=2, socket=0, bytes=[255, 1]}');
    await eventually(events).toContain('midiDatagram{link=2, socket=1, bytes=[144, 60, 80]}');
    expect([fromPorts[0] % 2, fromPorts[1] - fromPorts[0]]).toEqual([0, 1]);
  });

  test('a long datagram is cut short, and an empty one does not end the listening', async () => {
    const { call } = start();
    const [control] = await loopbackPair();
    control.on('message', (_, { port, address }) => {
      for (const length of [0, 1400]) control.send(Buffer.alloc(length, 7), port, address);
    });
    call('openUdp', control.address().port);
    call('sendDatagram', 0, [0xff]);
    await eventually(() => call('events')).toContain(`bytes=[${Array(64).fill(7).join(', ')}]`);
  });

  if (check !== 'JNI') {
    return test('UDP is not opened to what is no IP address, or only the start of one', () => {
      const { call } = start();
      // Linux has the family in the first byte, and Apple's systems in the second.
      const addresses = [[2], [2, 0, 19, 140], [16, 2, 19, 140], Array(200).fill(0xee)];
      expect(addresses.filter((bytes) => call('isRefusedAddress', 0, bytes) !== '1')).toEqual([]);
    });
  }
  test('an uncaught exception sends the failsafe before the process ends', () => {
    const { call, feed } = start();
    feed([0, C_ON], [60_000, E_ON]);
    expect(call('crash').match(/\w+(?= |$)/g)).toEqual([C_ON, C_OFF].map((m) => m.toString(16)));
  });

  test('closing UDP sends the failsafe and the farewell', async () => {
    const { call, feed } = start();
    const [control, data] = await loopbackPair();
    const heard = Promise.all([once(data, 'message'), once(control, 'message')]);
    call('openUdp', control.address().port);
    call('setFarewell', 0, [0xff, 2]);
    feed([60_000, E_ON]);
    call('disconnect');
    expect((await heard).map(([bytes]) => bytes.toString('hex'))).toEqual([
      C_OFF.toString(16),
      'ff02',
    ]);
  });
});
