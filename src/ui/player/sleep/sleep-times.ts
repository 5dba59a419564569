import { formatMinutes } from '../../format';

const MINUTE_MS = 60_000;
/** Every time zone is a whole number of quarter hours from UTC. */
export const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const QUARTERS_IN_A_DAY = 96;

/**
 * The times of day on offer, as quarter hours since 1970. They are moments and not readings of a
 * clock, so midnight and a daylight-saving change need no care. The first one that is suggested is
 * the next full hour that is at least half an hour away.
 */
export function comingQuarterHours(nowMs: number) {
  const min = Math.floor(nowMs / QUARTER_HOUR_MS) + 1;
  let suggested = min + 2;
  while (new Date(suggested * QUARTER_HOUR_MS).getMinutes() !== 0) suggested++;
  return { min, max: min + QUARTERS_IN_A_DAY - 1, suggested };
}

/** Gives "10:30 PM" or "22:30", as the device's region writes it. */
export function formatTimeOfDay(atMs: number): string {
  return new Date(atMs).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export const formatTimeLeft = (leftMs: number): string =>
  formatMinutes(Math.ceil(leftMs / MINUTE_MS));
