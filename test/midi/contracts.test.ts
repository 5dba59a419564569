import { describe, test } from 'vitest';
import { midiPortContract } from '../contracts/midi-port';
import { timedQueueContract } from '../contracts/timed-queue';
import { EVERY_WAY, phoneWith, SYSTEMS } from './phone';

describe.each(SYSTEMS)("the phone's MIDI port on %s", (os) => {
  test.each(midiPortContract)('$name', async ({ run }) => {
    const { midi, native, instrument, wait } = await phoneWith(os, 'usb');
    const [plug, unplug] = [true, false].map((isOn) => () => native.setPower(instrument, isOn));
    await run({ midi, plug, unplug, wait, sent: () => native.sent });
  });
});

describe.each(EVERY_WAY)('the timed queue on %s over %s', (os, transport) => {
  const isFirst = ({ message }, index, all) =>
    all.findIndex((e) => e.message === message) === index;

  test.each(timedQueueContract)('$name', async ({ run }) => {
    const phone = await phoneWith(os, transport);
    const { queue } = await phone.connect(phone.destination);
    // RTP-MIDI says each note-off several times.
    const sent = () => phone.native.sent.filter(transport === 'network' ? isFirst : Boolean);
    await run({ queue, wait: phone.wait, sent });
  });
});
