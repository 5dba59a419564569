import { describe } from 'vitest';

// These share one worker, as loading RxDB takes longer than most of them. Run one with `-t`, as in
// `-t '^zips'`.
describe('importing', () => import('./importing.suite'));
describe('zips', () => import('./zips.suite'));
describe('lists', () => import('./lists.suite'));
describe('my midi', () => import('./my-midi.suite'));
describe('undoing', () => import('./undoing.suite'));
describe('deleted songs', () => import('./deleted-songs.suite'));
describe('search', () => import('./search.suite'));
describe('downloads', () => import('./downloads.suite'));
describe('backup', () => import('./backup.suite'));
describe('restoring', () => import('./restoring.suite'));
describe('stopping', () => import('./stopping.suite'));
describe('racing', () => import('./racing.suite'));
