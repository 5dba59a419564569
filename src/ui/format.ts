import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import relativeTime from 'dayjs/plugin/relativeTime';
import updateLocale from 'dayjs/plugin/updateLocale';

dayjs.extend(duration);
dayjs.extend(relativeTime);
dayjs.extend(updateLocale);
dayjs.updateLocale('en', {
  relativeTime: {
    s: 'a moment',
    m: '1 min',
    mm: '%d min',
    h: '1 h',
    hh: '%d h',
    d: '1 day',
    dd: '%d days',
    M: '1 month',
    MM: '%d months',
    y: '1 year',
    yy: '%d years',
  },
});

const numbers = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** "10,000" */
export function formatNumber(value: number): string {
  return numbers.format(value);
}

/** "1 piece", "1,024 pieces" */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "1:26", "1:02:03" */
export function formatDuration(durationMs: number): string {
  const time = dayjs.duration(Math.max(0, durationMs));
  const hours = Math.floor(time.asHours());
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('m:ss');
}

/** "1 minute 26 seconds", since a screen reader takes "1:26" for a time of day. */
export function spokenDuration(durationMs: number): string {
  const time = dayjs.duration(Math.max(0, durationMs));
  const minutes = Math.floor(time.asMinutes());
  const seconds = formatCount(time.seconds(), 'second');
  return minutes > 0 ? `${formatCount(minutes, 'minute')} ${seconds}` : seconds;
}

/** "played 2 h ago" */
export function formatPlayedAt(playedAt: string, nowMs: number): string {
  return `played ${dayjs(playedAt).from(nowMs, true)} ago`;
}

/** "4 KB", "38.2 MB", in the decimal units that phones use for their own storage. */
export function formatSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1e3);
  if (kilobytes < 1e3) return `${kilobytes} KB`;
  if (kilobytes < 1e6) return `${formatNumber(kilobytes / 1e3)} MB`;
  return `${formatNumber(kilobytes / 1e6)} GB`;
}

/** Keeps "Op. 27" and "BWV 772" from breaking across lines. */
export function formatTitle(title: string): string {
  return title.replace(/\b(Op\.|No\.|Hob\.|Anh\.|[A-Z]\.|BWV|HWV|KV|WoO) (?=\d)/g, '$1\u00A0');
}

const LONG_TITLE_LETTERS = 44;

/** As a heading it would take over two lines of a phone, so it is set in a smaller face. */
export function isLongTitle(title: string): boolean {
  return title.length > LONG_TITLE_LETTERS;
}
