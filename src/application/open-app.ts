import { openCatalog } from '../catalog/open-catalog';
import { InstrumentLink } from '../instruments/instrument-link';
import { openLibrary } from '../library/open-library';
import { readScoreInSteps } from '../music/read-score';
import { Queue } from '../playback/queue';
import { follow } from '../runtime/state';
import { openDeviceSound } from '../sampler/open-device-sound';
import { openDatabase } from '../storage/open-database';
import { createAnalytics } from './analytics';
import type { App } from './app';
import { createBulkActions } from './bulk-actions';
import { createFileControls } from './file-controls';
import { followLifecycle } from './lifecycle';
import { createNotices } from './notices';
import { createOutputControls } from './output-controls';
import { createPlayerControls } from './player-controls';
import type { Ports } from './ports';
import { createQueueControls } from './queue-controls';
import { connectRemoteControl } from './remote-control';
import { openRemembered } from './saved-instruments';
import { keepQueueSaved, readLastRun } from './saved-queue';
import { PlaybackSession } from './session/playback-session';
import { openSettings } from './settings';
import { createSleepTimer } from './sleep-timer';
import { createStations } from './stations';
import { stayAwakeWhileBusy } from './stay-awake';

type Closer = () => unknown;
type Areas = Awaited<ReturnType<typeof openAreas>>;

/** Opens what is stored and wires the areas together. If that fails, it leaves nothing open. */
export async function openApp(ports: Ports): Promise<App> {
  const closers: Closer[] = [];
  const close = async (): Promise<void> => {
    for (const closeOne of closers.splice(0).reverse()) await closeOne();
  };
  try {
    const areas = await openAreas(ports, closers);
    const { library, catalog, settings, notices } = areas;
    const controls = openPlayback(ports, areas, closers);
    const files = createFileControls({ ...ports, ...areas });
    closers.push(ports.documents.onIncoming(files.receive));
    const shown = { ...controls, grand: areas.deviceSound.grand, files, library };
    const stayAwakeWhilePlaying = stayAwakeWhileBusy(ports.system, shown);
    return {
      ...shown,
      screen: { stayAwakeWhilePlaying, enterFullScreen: ports.system.enterFullScreen },
      bulk: createBulkActions({ ...ports, ...areas, removeFromQueue: controls.queue.removeSongs }),
      catalog,
      settings,
      analyticsId: ports.analyticsUrl ? settings.installId : undefined,
      notices,
      storageRisk: ports.system.storageRisk,
      openSystemSettings: ports.system.openSettings,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

async function openAreas(ports: Ports, closers: Closer[]) {
  const notices = createNotices();
  const database = await openDatabase(ports);
  closers.push(() => database.close());
  const [settings, deviceSound, lastRun] = await Promise.all([
    openSettings(database, notices),
    openDeviceSound(ports),
    // This is read before the library opens, as its check of its files keeps a browser's database
    // busy.
    readLastRun(database),
  ]);
  const { remembered, instruments } = await openRemembered(database, settings.state, notices);
  const catalog = await openCatalog(ports);
  closers.push(() => catalog.close());
  const { close, ...songs } = await openLibrary({ ...ports, database, catalog, instruments });
  closers.push(close);
  const track = createAnalytics(ports.analyticsUrl, settings.installId, settings.state);
  return {
    ...songs,
    notices,
    database,
    settings,
    deviceSound,
    remembered,
    catalog,
    track,
    lastRun,
  };
}

/** The player, its queue and its outputs, as the last run left them. */
function openPlayback(ports: Ports, areas: Areas, closers: Closer[]) {
  const { clock, midi } = ports;
  const { library, catalog, database, remembered, settings, notices } = areas;
  const queue = new Queue((songId) => library.song(songId)?.workId, library.isReachable);
  const autoReconnect = (): boolean => settings.state.getState().autoReconnect;
  const link = new InstrumentLink({ midi, clock, remembered, autoReconnect });
  const session = new PlaybackSession({
    ...areas,
    clock,
    queue,
    link,
    openScore: (songId, transfer) => library.fetch(songId, transfer).then(readScoreInSteps),
    onStart: recordPlay,
  });
  const outputs = createOutputControls({ ...ports, ...areas, session, link });
  const { playList, ...queueControls } = createQueueControls(queue, session, library, notices);
  const player = createPlayerControls(session, library, playList);
  const sleepTimer = createSleepTimer(session, clock);

  function recordPlay(songId: string): void {
    const { link, deviceSound } = session.router.route;
    const outputKind = link.status === 'none' ? deviceSound : link.instrument.transport;
    notices.report(library.history.record(songId, outputKind));
    areas.track('play_started');
  }

  keepQueueSaved(queue, session, areas.lastRun, database, clock, notices);
  // A delete that was cut off may have left its song in the saved queue.
  follow(library.changes, 'loaded', (loaded) => {
    const songIds = queue.state.getState().entries.map(({ songId }) => songId);
    if (loaded) queueControls.removeSongs(songIds.filter(library.isGone));
  });
  const controls = { ...queueControls, ...player };
  const stations = createStations({ ...areas, clock, queue, controls });
  closers.push(
    stations.close,
    connectRemoteControl(ports.mediaControls, player, library),
    followLifecycle(ports.system, player, catalog),
    () => sleepTimer.set(undefined),
    () => session.close(),
  );
  session.router.tryLastInstrument();
  return { player, queue: queueControls, stations, outputs, sleepTimer };
}
