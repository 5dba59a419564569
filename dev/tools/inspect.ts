import { runCommand } from '../../publish/command';
import { wordsOf } from '../../src/music/words/words';
import { asFailure } from '../../src/runtime/failure';
import { examinePath } from './examine-path';

const toMicrosecond = (timeMs: number): number => Number(timeMs.toFixed(3));

async function inspect(file: string): Promise<object> {
  try {
    const { score, title } = await examinePath(file);
    const lines = wordsOf(score).map(({ atMs, text }) => ({ atMs: toMicrosecond(atMs), text }));
    return {
      file,
      ok: true,
      title,
      format: score.format,
      noteOns: score.noteOns,
      firstNoteMs: toMicrosecond(score.firstNoteMs),
      lastNoteOnMs: toMicrosecond(score.lastNoteOnMs),
      durationMs: toMicrosecond(score.durationMs),
      lines: lines.length > 0 ? lines : undefined,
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
