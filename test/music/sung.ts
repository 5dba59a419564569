import { event } from '../support/midi-file';

/** A meta event with text, which is written as UTF-8, or with the bytes of another encoding. */
export function said(type, text, atMs = 0) {
  const bytes = typeof text === 'string' ? new TextEncoder().encode(text) : text;
  return event({ type, text: String.fromCharCode(...bytes) }, { atMs });
}

/** One event for each part of `texts` between bars, half a second apart. */
export const sung = (texts, { type = 'lyrics', atMs = 0, everyMs = 500 } = {}) =>
  texts.split('|').map((text, index) => said(type, text, atMs + index * everyMs));
