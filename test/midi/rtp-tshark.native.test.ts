import { mkdirSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { controlChange, noteOff, noteOn } from '../../src/music/message';
import { commandOf, messagesIn, simplestPeer } from '../support/fake-rtp-peer';
import { runProgram } from '../support/native-build';
import { systemTool } from '../support/system-tool';
import { busyMusic, phoneWith } from './phone';

const FOLDER = 'build/native/midi-rtp';
beforeAll(() => void mkdirSync(FOLDER, { recursive: true }));

async function capturing() {
  const datagrams = [];
  const phone = await phoneWith('android', 'network', {
    peer(bytes, ports) {
      datagrams.push(bytes);
      simplestPeer(bytes, ports);
    },
  });
  return Object.assign(phone, { datagrams });
}

/** One row of `fields` for each datagram. It reads a file, so no socket is opened. */
function decode(datagrams, ...fields) {
  const capture = `${FOLDER}/session.pcap`;
  const dumpOf = (bytes) => `000000${Buffer.from(bytes).toString('hex').replace(/../g, ' $&')}\n`;
  const input = datagrams.map(dumpOf).join('');
  runProgram(systemTool('text2pcap'), ['-u', '5007,5005', '-', capture], { input });
  const columns = ['_ws.malformed', '_ws.expert', ...fields].flatMap((field) => ['-e', field]);
  const table = runProgram(systemTool('tshark'), ['-nr', capture, '-T', 'fields', ...columns]);
  const rows = String(table)
    .split('\n')
    .slice(0, -1)
    .map((line) => line.split('\t'));
  expect(rows.filter(([malformed, complaint]) => malformed || complaint)).toEqual([]);
  return rows.map((row) => row.slice(2));
}

test('tshark reads a whole session cleanly, and finds in it the notes that were sent', async () => {
  const phone = await capturing();
  phone.choose(phone.destination);
  await phone.wait(500);
  phone.play(busyMusic(20));
  await phone.wait(8000);
  phone.session.seek(1000);
  await phone.wait(3000);
  phone.native.disconnect();

  const keysIn = (packet) =>
    messagesIn(packet)
      .filter((message) => message < 0xa00000)
      .map((message) => (message >> 8) & 0x7f);
  expect(phone.piano.struck().length).toBeGreaterThan(100);
  expect(decode(phone.datagrams, '_ws.col.Protocol', 'rtpmidi.note')).toEqual(
    phone.datagrams.map((bytes) =>
      commandOf(bytes) ? ['AppleMIDI', ''] : ['RTP-MIDI', keysIn(bytes).join()],
    ),
  );
});

test("tshark finds a band's state in every chapter of the journal", async () => {
  const phone = await capturing();
  const connection = await phone.connect(phone.destination);
  const [program, wheel] = [0xc22800, 0xe21122];
  const messages = [
    noteOn(0, 60, 80),
    noteOn(0, 64, 70),
    noteOff(0, 60),
    controlChange(0, 64, 127),
  ];
  for (const message of [...messages, program, controlChange(2, 7, 99), wheel, noteOn(9, 36, 1)]) {
    connection.queue.release([message]);
  }
  const last = phone.datagrams.length - 1;
  connection.close();
  const state = {
    chanjour_channel: '0x000000,0x000002',
    cj_chapter_n_log_note: '64',
    cj_chapter_n_log_velocity: '70',
    cj_chapter_n_low: '7',
    cj_chapter_n_log_octet: '0x08',
    cj_chapter_c_number: '64,7',
    cj_chapter_c_value: '0x7f,0x63',
    cj_chapter_p_program: '40',
    cj_chapter_w_first: '0x11',
    cj_chapter_w_second: '0x22',
  };
  const rows = decode(phone.datagrams, ...Object.keys(state).map((field) => `rtpmidi.${field}`));
  expect(rows[last]).toEqual(Object.values(state));
});
