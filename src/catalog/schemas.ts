import * as v from 'valibot';
import { ADJUSTMENT_LIMITS } from '../music/arrangement';
import type { Limits } from '../music/profile';
import { MAX_FILE_BYTES } from '../music/read-score';
import { BACKEND_PATH } from './backend-path';

const MAX_PACK_BYTES = 200 * 1024 * 1024;

const text = v.pipe(v.string(), v.trim(), v.minLength(1), v.maxLength(1000));
export const whole = v.pipe(v.number(), v.safeInteger());
const count = v.pipe(whole, v.minValue(0));
const sha256 = v.pipe(v.string(), v.toLowerCase(), v.regex(/^[0-9a-f]{64}$/));
export const within = ({ min, max }: Omit<Limits, 'step'>) =>
  v.pipe(whole, v.minValue(min), v.maxValue(max));
/** The room for a download is set aside before it starts. */
const sizeUpTo = (maxBytes: number) => within({ min: 1, max: maxBytes });
/** A piece plays without it, so a bad value costs only the value. */
const extra = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.fallback(v.optional(schema), undefined);

export const entrySchema = v.object({
  // It becomes the name of a file.
  catalogId: v.pipe(v.string(), v.regex(/^[a-z0-9][\w.-]{0,119}$/i)),
  title: text,
  composer: text,
  genre: text,
  durationMs: count,
  fileUrl: v.pipe(v.string(), v.maxLength(1000), v.regex(BACKEND_PATH)),
  sizeBytes: sizeUpTo(MAX_FILE_BYTES),
  license: text,
  version: count,
  sha256: v.optional(sha256),
  attribution: extra(text),
  // The Licenses screen opens it.
  sourceUrl: extra(v.pipe(text, v.regex(/^https?:\/\/\S+$/))),
  artwork: extra(v.pipe(v.string(), v.maxLength(1000))),
  workId: extra(text),
  movement: extra(v.pipe(whole, v.minValue(1))),
  suggestedTempoPct: extra(within(ADJUSTMENT_LIMITS.tempoPct)),
});

export const soundPackListingSchema = v.object({
  version: count,
  sizeBytes: sizeUpTo(MAX_PACK_BYTES),
  decodedBytes: count,
  sha256,
});
