import { titleOf } from '../../music/names/title';
import { MAX_FILE_BYTES, readScoreInSteps } from '../../music/read-score';
import type { Score } from '../../music/score';
import { asFailure, Failure } from '../../runtime/failure';
import type { Pace } from '../../runtime/pacer';
import { atPace } from '../../runtime/steps';
import { LONGEST_TITLE } from '../names';
import { claimedType } from './file-types';
import type { IncomingFile } from './importer';

export interface ExaminedFile {
  readonly bytes: Uint8Array;
  readonly score: Score;
  readonly title: string;
}

async function contentOf(file: IncomingFile): Promise<Uint8Array> {
  try {
    return await file.read(0, file.sizeBytes);
  } catch (error) {
    throw asFailure(error, 'file-unreadable');
  }
}

/** Decides whether a file can be imported, and stores nothing. Rejects with a `Failure`. */
export async function examineFile(
  file: IncomingFile,
  pace: Pace = () => undefined,
): Promise<ExaminedFile> {
  const type = claimedType(file);
  if (type !== 'midi' && type !== 'unlabelled') throw new Failure('not-midi');
  if (file.sizeBytes > MAX_FILE_BYTES) throw new Failure('file-too-large');
  const bytes = await contentOf(file);
  const score = await atPace(readScoreInSteps(bytes), pace);
  const title = [...titleOf(score, file.name)].slice(0, LONGEST_TITLE).join('').trim();
  return { bytes, score, title };
}
