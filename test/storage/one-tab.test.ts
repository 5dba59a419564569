import { afterEach, expect, test, vi } from 'vitest';
import { browserFiles } from '../../src/platform/browser/files/files';
import { runAlone } from '../../src/platform/browser/one-tab';

afterEach(() => vi.unstubAllGlobals());

test('a tab whose lock was taken reloads, and can no longer reach the stored files', async () => {
  let loseLock;
  const lost = new Promise((_, reject) => (loseLock = reject));
  const reload = vi.fn();
  const locks = { request: (_, __, hold) => Promise.race([hold({}), lost]) };
  vi.stubGlobal('isSecureContext', true);
  vi.stubGlobal('BroadcastChannel', Object);
  vi.stubGlobal('addEventListener', vi.fn());
  vi.stubGlobal('location', { reload });
  vi.stubGlobal('navigator', { locks });
  const files = browserFiles();
  await runAlone(vi.fn());

  loseLock(new DOMException('The lock was stolen', 'AbortError'));
  await vi.waitFor(() => expect(reload).toHaveBeenCalled());
  // Node has no IndexedDB, so a database that was still open would fail with another error.
  await expect(files.remove('imports/song.mid')).rejects.toMatchObject({
    cause: { message: 'Database has been closed' },
  });
});
