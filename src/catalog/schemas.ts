import * as z from 'zod/mini';
import { MAX_FILE_BYTES } from '../music/read-score';
import { BACKEND_PATH } from './backend-path';

const MAX_PACK_BYTES = 200 * 1024 * 1024;

const text = z.string().check(z.trim(), z.minLength(1), z.maxLength(1000));
const count = z.int().check(z.nonnegative());
const sha256 = z.string().check(z.toLowerCase(), z.regex(/^[0-9a-f]{64}$/));
/** The room for a download is set aside before it starts. */
const sizeUpTo = (maxBytes: number) => z.int().check(z.positive(), z.lte(maxBytes));
/** A piece plays without it, so a bad value costs only the value. */
const extra = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z.catch(z.optional(schema), undefined);

export const entrySchema = z.object({
  // It becomes the name of a file.
  catalogId: z.string().check(z.regex(/^[a-z0-9][\w.-]{0,119}$/i)),
  title: text,
  composer: text,
  genre: text,
  durationMs: count,
  fileUrl: z.string().check(z.maxLength(1000), z.regex(BACKEND_PATH)),
  sizeBytes: sizeUpTo(MAX_FILE_BYTES),
  license: text,
  version: count,
  sha256: z.optional(sha256),
  attribution: extra(text),
  // The Licenses screen opens it.
  sourceUrl: extra(text.check(z.regex(/^https?:\/\/\S+$/))),
  artwork: extra(z.string().check(z.maxLength(1000))),
  workId: extra(text),
  movement: extra(z.int().check(z.positive())),
});

export const soundPackListingSchema = z.object({
  version: count,
  sizeBytes: sizeUpTo(MAX_PACK_BYTES),
  decodedBytes: count,
  sha256,
});
