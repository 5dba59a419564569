import type { Cancel } from '../../runtime/clock';

/** A browser drops a wake lock whenever the tab is hidden, so it is taken again on each return. */
export function stayAwake(): Cancel {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  const release = (): void => void lock?.then((held) => held?.release());
  function take(): void {
    release();
    // A browser may refuse, as it does on a low battery. The screen then dims as usual.
    if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(() => undefined);
  }
  document.addEventListener('visibilitychange', take);
  take();
  return () => {
    document.removeEventListener('visibilitychange', take);
    release();
  };
}

export function enterFullScreen(onLeft: () => void): Cancel {
  function onChange(): void {
    // Some phones also leave the full screen when they are locked.
    if (!document.fullscreenElement && !document.hidden) onLeft();
  }
  // A browser refuses unless the listener has just tapped, and an iPhone's has no full screen.
  const entering = document.documentElement.requestFullscreen?.().catch(() => undefined);
  document.addEventListener('fullscreenchange', onChange);
  return () => {
    document.removeEventListener('fullscreenchange', onChange);
    void entering?.then(() => document.fullscreenElement && document.exitFullscreen());
  };
}
