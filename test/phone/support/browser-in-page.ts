import { describeLibrary, fillLibrary, ports } from '../../browser/storage-in-page';
import { bytesOf, incoming } from '../../support/launch-library';

/** Restores a backup into a browser that has a library of its own, and backs up the two together. */
export async function restoreAndBackUp(backup) {
  const launched = await fillLibrary(ports);
  await launched.importer.importFiles([incoming('Backup.zip', Uint8Array.from(backup))]);
  const { portable } = await describeLibrary(launched);
  return { ...portable, backup: [...(await bytesOf(launched.exports.backup()))] };
}
