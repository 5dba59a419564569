import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import relativeTime from 'dayjs/plugin/relativeTime';
import updateLocale from 'dayjs/plugin/updateLocale';
import { formatCount, formatNumber } from '../runtime/counting';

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

/** For example, "1:26" or "1:02:03". */
export function formatDuration(durationMs: number): string {
  const time = dayjs.duration(Math.max(0, durationMs));
  const hours = Math.floor(time.asHours());
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('m:ss');
}

/** For example, "45 min", "3 h" or "3 h 20 min". It never reads as zero. */
export function formatMinutes(wholeMinutes: number): string {
  const total = Math.max(1, wholeMinutes);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const parts = [hours && `${formatNumber(hours)} h`, minutes && `${minutes} min`];
  return parts.filter(Boolean).join(' ');
}

/** The time is rounded to the nearest minute, and never breaks across lines. */
export function formatTotalTime(totalMs: number): string {
  return formatMinutes(Math.round(totalMs / 60_000)).replaceAll(' ', '\u00A0');
}

/** Gives "1 minute 26 seconds", since a screen reader takes "1:26" for a time of day. */
export function spokenDuration(durationMs: number): string {
  const time = dayjs.duration(Math.max(0, durationMs));
  const minutes = Math.floor(time.asMinutes());
  const seconds = formatCount(time.seconds(), 'second');
  return minutes > 0 ? `${formatCount(minutes, 'minute')} ${seconds}` : seconds;
}

/** For example, "played 2 h ago". */
export function formatPlayedAt(playedAt: string, nowMs: number): string {
  return `played ${dayjs(playedAt).from(nowMs, true)} ago`;
}

/** For example, "January 8, 2027". */
export function formatDate(date: string): string {
  return dayjs(date).format('MMMM D, YYYY');
}

/** For example, "4 KB" or "38.2 MB". The units are decimal, as phones use for their own storage. */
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

/** A long title would take over two lines of a phone as a heading, so it is set smaller. */
export function isLongTitle(title: string): boolean {
  return title.length > LONG_TITLE_LETTERS;
}

/** A title of up to this many letters fits on one line of the mini-player. */
const SHORT_TITLE_LETTERS = 22;

/**
 * Divides a long title at its colon or dash, for places where it would be cut short. The `name` is
 * then that of the movement, which is what tells it from its neighbours.
 */
export function splitTitle(title: string): { work?: string; name: string } {
  const formatted = formatTitle(title);
  const parts = /^(.+?): (.+)$/.exec(formatted) ?? /^(.+) [-–—] (.+)$/.exec(formatted);
  if (!parts || title.length <= SHORT_TITLE_LETTERS) return { name: formatted };
  return { work: parts[1], name: parts[2]! };
}
