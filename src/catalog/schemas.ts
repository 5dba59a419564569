import * as v from 'valibot';
import { MAX_FILE_BYTES } from '../music/read-score';
import { count, within } from '../storage/field-schemas';
import { pieceDetailsSchema } from '../storage/piece-details';
import { BACKEND_PATH } from './backend-path';

const MAX_PACK_BYTES = 200 * 1024 * 1024;

const sha256 = v.pipe(v.string(), v.toLowerCase(), v.regex(/^[0-9a-f]{64}$/));
/** Sizes are limited because the memory for a download is allocated before it starts. */
const sizeUpTo = (maxBytes: number) => within({ min: 1, max: maxBytes });

/** One record of the index: the piece's details, and what is needed to fetch and check its file. */
export const entrySchema = v.object({
  ...pieceDetailsSchema.entries,
  fileUrl: v.pipe(v.string(), v.maxLength(1000), v.regex(BACKEND_PATH)),
  sizeBytes: sizeUpTo(MAX_FILE_BYTES),
  version: count,
  sha256: v.optional(sha256),
});

export const soundPackListingSchema = v.object({
  version: count,
  sizeBytes: sizeUpTo(MAX_PACK_BYTES),
  decodedBytes: count,
  sha256,
});
