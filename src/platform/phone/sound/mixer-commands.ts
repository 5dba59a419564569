import type { VoiceCommand } from '../../../sampler/mixer';

export const ROW_NUMBERS = 6;
export const ROW_KINDS = { start: 0, damp: 1, failsafe: 2 } as const;

/**
 * Packs a batch for the C mixer, as rows of six doubles. The failsafe's row comes last.
 *
 *   start      0   atFrame   voice   sample        rate       gain
 *   damp       1   atFrame   voice   dampingPerS   endFrame
 *   failsafe   2   atFrame
 */
export function packCommands(commands: readonly VoiceCommand[], failsafeFrame: number): Uint8Array {
  const rows = new Float64Array((commands.length + 1) * ROW_NUMBERS);
  let at = 0;
  for (const command of commands) {
    rows[at] = ROW_KINDS[command.kind];
    rows[at + 1] = command.atFrame;
    rows[at + 2] = command.voice;
    if (command.kind === 'start') {
      rows[at + 3] = command.sample;
      rows[at + 4] = command.rate;
      rows[at + 5] = command.gain;
    } else {
      rows[at + 3] = command.dampingPerS;
      rows[at + 4] = command.endFrame;
    }
    at += ROW_NUMBERS;
  }
  rows[at] = ROW_KINDS.failsafe;
  rows[at + 1] = failsafeFrame;
  return new Uint8Array(rows.buffer);
}
