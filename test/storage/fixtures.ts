import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const FIXTURES_FOLDER = path.resolve('test/fixtures');

/** The libraries stored by released versions. They are never edited, and must always open. */
export const storedLibraries = () =>
  readdirSync(FIXTURES_FOLDER)
    .filter((name) => name.startsWith('library-'))
    .map((name) => {
      const file = (...steps) => path.join(FIXTURES_FOLDER, name, ...steps);
      return { name, file, expected: JSON.parse(readFileSync(file('expected.json'), 'utf8')) };
    });
