/** Music and imports start only after one of these. */
const SIGNS_OF_USE = ['pointerdown', 'click', 'keydown', 'wheel', 'dragover', 'drop'];

/**
 * Lets the app open with no network, and takes up a new version at launch. The browser fetches one
 * in the background. If it arrives before the listener has touched the page, the page loads again.
 * Otherwise the page runs on, and the next launch is the new version.
 */
export function registerServiceWorker(): void {
  const { serviceWorker } = navigator;
  // A private window may have no service worker, and then needs the network.
  serviceWorker?.register('/sw.js').catch(() => undefined);
  if (!serviceWorker?.controller) return;

  const untouched = new AbortController();
  const { signal } = untouched;
  for (const name of SIGNS_OF_USE) {
    addEventListener(name, () => untouched.abort(), { capture: true, passive: true, signal });
  }
  serviceWorker.addEventListener('controllerchange', () => location.reload(), { signal });
  // Left to itself, the browser would look only some seconds later. This fails when offline.
  serviceWorker.ready.then((registration) => registration.update()).catch(() => undefined);
}
