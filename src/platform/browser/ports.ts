import type { Ports, RemoteCommand } from '../../application/ports';
import { httpCatalogClient } from '../../catalog/http-catalog-client';
import { browserClock } from './clock';
import { browserDocuments } from './documents';
import { browserFiles } from './files';
import { mediaSessionControls } from './media-session';
import { browserMixer } from './mixer';
import { browserStorage } from './storage';
import { browserSystem } from './system';
import { webMidi } from './web-midi';

export function browserPorts(): Ports {
  const clock = browserClock();
  const files = browserFiles();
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
    system: browserSystem(clock),
  };
}
