import type { Ports, RemoteCommand } from '../../application/ports';
import { httpCatalogClient } from '../../catalog/http-catalog-client';
import { browserClock } from './clock';
import { browserDocuments } from './files/documents';
import { browserFiles } from './files/files';
import { browserPersistence } from './files/persistence';
import { browserStorage } from './files/storage';
import { webMidi } from './midi/web-midi';
import { mediaSessionControls } from './sound/media-session';
import { browserMixer } from './sound/mixer';
import { browserSystem } from './system';

export function browserPorts(): Ports {
  const clock = browserClock();
  const persistence = browserPersistence();
  // Firefox puts the question to the listener, so it waits until they have music to lose.
  const files = browserFiles(persistence.askToPersist);
  const mediaSession = mediaSessionControls(navigator.mediaSession);
  let obey: ((command: RemoteCommand) => void) | undefined;
  return {
    ...browserStorage(),
    clock,
    files,
    catalogClient: httpCatalogClient(process.env.EXPO_PUBLIC_BACKEND_URL || location.origin, clock),
    analyticsUrl: process.env.EXPO_PUBLIC_ANALYTICS_URL,
    midi: webMidi(clock, navigator),
    mixer: browserMixer(files, () => obey?.({ kind: 'pause' })),
    mediaControls: {
      ...mediaSession,
      onCommand: (listener) => mediaSession.onCommand((obey = listener)),
    },
    documents: browserDocuments(),
    system: { ...browserSystem(clock), storageRisk: persistence.risk },
  };
}
