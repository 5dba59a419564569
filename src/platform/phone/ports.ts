import type { Ports } from '../../application/ports';
import type { CatalogClient } from '../../catalog/catalog-client';
import { httpCatalogClient } from '../../catalog/http-catalog-client';
import { Failure } from '../../runtime/failure';
import { phoneClock } from './time/clock';
import { phoneDocuments } from './files/documents';
import { phoneFiles } from './files/files';
import { phoneMediaControls } from './sound/media-controls';
import { phoneMidi } from './midi/midi';
import { phoneMixer } from './sound/mixer';
import { phoneEngine } from './sound/mixer-engine';
import { phonePacks } from './sound/mixer-packs';
import { clearScratch } from './files/scratch';
import { phoneStorage } from './files/storage';
import { phoneSystem } from './system';

const offline = (): Promise<never> => Promise.reject(new Failure('offline'));

/** A build with no backend is a player of imported files. */
const NO_BACKEND: CatalogClient = {
  getIndex: offline,
  getPiece: offline,
  getSoundPackListing: offline,
  getSoundPack: offline,
};

/** Expo's `fetch` ignores its `cache` option, and goes through the system's HTTP cache. */
const UNCACHED = { 'Cache-Control': 'no-store' };

export function phonePorts(): Ports {
  clearScratch();
  const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;
  const clock = phoneClock();
  const engine = phoneEngine(clock);
  const files = phoneFiles();
  return {
    ...phoneStorage(),
    clock,
    files,
    catalogClient: backendUrl ? httpCatalogClient(backendUrl, clock, UNCACHED) : NO_BACKEND,
    analyticsUrl: process.env.EXPO_PUBLIC_ANALYTICS_URL,
    midi: phoneMidi(clock),
    mixer: phoneMixer(engine, files, phonePacks()),
    mediaControls: phoneMediaControls(engine),
    documents: phoneDocuments(),
    system: phoneSystem(),
  };
}
