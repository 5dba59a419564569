/**
 * What each channel of a General MIDI instrument remembers after these messages: `program`, `bend`,
 * each controller by its number, and each parameter by a name such as `rpn 0 0`, the bend range.
 */
export function channelStates(messages) {
  const states = Array.from({ length: 16 }, () => ({}));
  const choices = states.map(() => ({ kind: 'rpn', 101: 127, 100: 127 }));
  for (const message of messages) {
    const [kind, channel] = [message >> 20, (message >> 16) & 0x0f];
    const [number, value] = [(message >> 8) & 0x7f, message & 0x7f];
    const [state, choice] = [states[channel], choices[channel]];
    if (kind === 0xc) state.program = number;
    if (kind === 0xe) state.bend = value * 128 + number;
    if (kind !== 0xb) continue;
    if (number >= 98 && number <= 101) {
      Object.assign(choice, { kind: number < 100 ? 'nrpn' : 'rpn', [number]: value });
    } else if (number === 6) {
      const coarse = choice.kind === 'rpn' ? 101 : 99;
      state[`${choice.kind} ${choice[coarse]} ${choice[coarse - 1]}`] = value;
    } else {
      state[number] = value;
    }
  }
  return states;
}
