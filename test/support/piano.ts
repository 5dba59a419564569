import { keyName } from '../../src/music/names/key-names';

const PEDAL_NAMES = { 64: 'sustain', 66: 'sostenuto', 67: 'soft' };

const decode = ({ atMs, message }) => ({
  atMs,
  kind: (message >> 16) & 0xf0,
  channel: ((message >> 16) & 0x0f) + 1,
  key: (message >> 8) & 0xff,
  value: message & 0xff,
});

/**
 * The strictest piano: it obeys notes and pedals, and ignores All Notes Off. It reads `log`, a list
 * of `{ atMs, message }`, as far as the time on `clock`.
 */
export function pianoOf(log, clock = { nowMs: () => Infinity }) {
  const heard = () => log.filter(({ atMs }) => atMs <= clock.nowMs()).map(decode);
  const strikes = () =>
    heard()
      .filter(({ kind, value }) => kind === 0x90 && value > 0)
      .map(({ atMs, channel, key, value }) => ({
        atMs,
        channel,
        key: keyName(key),
        velocity: value,
      }));
  return {
    heard,
    strikes,
    struck: () => strikes().map(({ key }) => key),
    /** The keys and then the pedals that are down, with the channel where it is not 1. */
    held() {
      const [keys, pedals] = [new Set(), new Set()];
      for (const { kind, channel, key, value } of heard()) {
        const isNote = kind === 0x80 || kind === 0x90;
        if (!isNote && !(kind === 0xb0 && PEDAL_NAMES[key])) continue;
        const name = `${isNote ? keyName(key) : PEDAL_NAMES[key]}${channel > 1 ? `@${channel}` : ''}`;
        (isNote ? keys : pedals)[kind !== 0x80 && value > 0 ? 'add' : 'delete'](name);
      }
      return [...keys, ...pedals];
    },
  };
}
