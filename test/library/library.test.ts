import { describe } from 'vitest';

// Each test file gets a process of its own, and loading RxDB takes longer than most of these
// suites. Run one of them with `-t`, as in `-t '^zips'`.
describe('importing', () => import('./importing.suite'));
describe('zips', () => import('./zips.suite'));
describe('lists', () => import('./lists.suite'));
describe('my midi', () => import('./my-midi.suite'));
describe('undoing', () => import('./undoing.suite'));
describe('search', () => import('./search.suite'));
describe('downloads', () => import('./downloads.suite'));
describe('backup', () => import('./backup.suite'));
describe('restoring', () => import('./restoring.suite'));
describe('stopping', () => import('./stopping.suite'));
describe('racing', () => import('./racing.suite'));
