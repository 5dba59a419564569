import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from '../publish/command';
import { examineFile } from '../src/library/examine-file';
import { asFailure } from '../src/runtime/failure';

const toMicrosecond = (timeMs: number): number => Number(timeMs.toFixed(3));

/** What import makes of a file. */
async function inspect(file: string): Promise<object> {
  const location = path.resolve(process.env.INIT_CWD ?? '.', file);
  try {
    const { score, title } = await examineFile({
      name: path.basename(location),
      sizeBytes: (await stat(location)).size,
      read: async (start, end) => (await readFile(location)).subarray(start, end),
    });
    return {
      file,
      ok: true,
      title,
      format: score.format,
      noteOns: score.noteOns,
      firstNoteMs: toMicrosecond(score.firstNoteMs),
      lastNoteOnMs: toMicrosecond(score.lastNoteOnMs),
      durationMs: toMicrosecond(score.durationMs),
    };
  } catch (error) {
    return { file, ok: false, reason: asFailure(error, 'file-unreadable').message };
  }
}

runCommand(async () => {
  const files = process.argv.slice(2);
  if (files.length === 0) throw new Error('Usage: npm run -s inspect -- FILE…');
  for (const file of files) console.log(JSON.stringify(await inspect(file)));
});
