import { browserClock } from '../../src/platform/browser/clock';
import { browserFiles } from '../../src/platform/browser/files/files';
import { browserPersistence } from '../../src/platform/browser/files/persistence';
import { browserStorage } from '../../src/platform/browser/files/storage';

export { browserDocuments } from '../../src/platform/browser/files/documents';
export { browserSystem } from '../../src/platform/browser/system';
export { fileStoreContract } from '../contracts/file-store';
export { describeLibrary, fillLibrary } from '../storage/stored-library';
export { launchLibrary } from '../support/launch-library';

export const ports = {
  ...browserStorage(),
  files: browserFiles(browserPersistence().askToPersist),
  clock: browserClock(),
};
