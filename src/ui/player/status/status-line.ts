import type { Link, PlayerState } from '../../../application/app';

/** Gives the status in words, such as "Downloading 45%", "Playing on Piano" or what went wrong. */
export function statusLineOf(
  { phase, downloadPct }: PlayerState,
  link: Link['status'],
  outputName: string,
): string {
  if (link === 'reconnecting') return 'Reconnecting…';
  if (link === 'lost') return `${outputName} is not connected`;
  switch (phase.status) {
    case 'idle':
      return outputName;
    case 'stopped':
      return `Stopped on ${outputName}`;
    case 'paused':
      return `Paused on ${outputName}`;
    case 'failed':
      return phase.failure.message;
    case 'playing':
      return `Playing on ${outputName}`;
    case 'between-pieces':
      return 'Pausing between pieces';
    case 'starting':
      if (downloadPct !== undefined) return `Downloading ${downloadPct}%`;
      if (link === 'connecting') return `Connecting to ${outputName}…`;
      return phase.isSlow ? 'Loading…' : `Starting on ${outputName}`;
  }
}
