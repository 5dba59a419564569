import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Makes the folder that holds every scratch folder of a run, and removes it when the run ends. */
export default function setup(project) {
  const root = mkdtempSync(path.join(tmpdir(), 'scratch-'));
  project.provide('scratchRoot', root);
  return () => rmSync(root, { recursive: true });
}
