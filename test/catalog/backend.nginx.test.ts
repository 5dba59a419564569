import { Agent, setGlobalDispatcher } from 'undici';
import { afterAll, expect, test } from 'vitest';
import { ask, BACKEND_FILES, backendContract } from '../contracts/backend';
import { startNginx } from '../support/nginx';
import { contentsOf, scratch } from '../support/scratch';

const PAGE = '<!doctype html><title>Midi Piano Player</title>';
const BUNDLE = '_expo/static/js/web/index-0a1b.js';
const FONT = 'assets/fonts/Literata.0a1b.ttf';
const CHALLENGE = '.well-known/acme-challenge/a-token';

const nginx = await startNginx({
  backendDir: scratch(BACKEND_FILES),
  acmeDir: scratch({ [CHALLENGE]: 'the answer' }),
  appDir: scratch({
    '.well-known/other': 'hidden',
    'index.html': PAGE,
    'sw.js': '',
    'manifest.json': '{}',
    [BUNDLE]: ';'.repeat(2000),
    [FONT]: 'f'.repeat(2000),
  }),
});
afterAll(() => nginx.close());
setGlobalDispatcher(new Agent({ connect: { ca: nginx.certificate } }));

const logs = () => Object.entries(contentsOf(nginx.logDir)).filter(([name]) => /\.log$/.test(name));

function events() {
  const [, log] = logs().find(([name]) => name.includes('analytics'));
  const lines = log.trim().split('\n');
  return lines.map((line) => JSON.parse(line)).map(({ time, ...event }) => event);
}

for (const { name, run } of backendContract) {
  test(`nginx ${name}`, () => run({ url: nginx.url, events }));
}

test.each(['', 'index.html', 'catalog', 'library/playlists/a.b'])(
  'the address /%s opens the app, and is never reused unasked',
  async (path) => {
    const reply = await ask(`${nginx.url}/${path}`);
    expect(reply).toMatchObject({ status: 200, 'cache-control': 'no-cache' });
    expect(String(reply.body)).toBe(PAGE);
  },
);

test('the service worker is a script that is never reused unasked', async () => {
  expect(await ask(`${nginx.url}/sw.js`)).toMatchObject({
    'content-type': 'text/javascript',
    'cache-control': 'no-cache',
  });
});

test.each([BUNDLE, FONT])('%s is compressed and kept for good', async (path) => {
  expect(await ask(`${nginx.url}/${path}`)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test.each(['_expo/static/js/web/gone.js', 'assets/gone.ttf', 'gone.js'])(
  'the missing file %s is not answered with the page',
  async (path) => expect((await ask(`${nginx.url}/${path}`)).status).toBe(404),
);

test('plain HTTP only points to HTTPS', async () => {
  expect(await ask(`${nginx.plainUrl}/catalog/index.json`)).toMatchObject({
    status: 301,
    location: 'https://127.0.0.1/catalog/index.json',
  });
});

test("a certificate authority's challenge is answered, and other hidden files are not", async () => {
  for (const url of [nginx.plainUrl, nginx.url]) {
    expect(String((await ask(`${url}/${CHALLENGE}`)).body)).toBe('the answer');
    expect((await ask(`${url}/${CHALLENGE}-gone`)).status).toBe(404);
  }
  expect((await ask(`${nginx.url}/.well-known/other`)).status).toBe(404);
});

test("no log holds a listener's address", async () => {
  await ask(`${nginx.plainUrl}/`);
  await ask(`${nginx.url}/catalog/midi/piece-0.mid`);
  await ask(`${nginx.url}/catalog/midi/none.mid`);
  await ask(`${nginx.url}/analytics?install=a`, { method: 'POST', body: 'x'.repeat(2000) });
  expect(logs()).toHaveLength(4);
  for (const [name, log] of logs()) expect(log, name).not.toContain('127.0.0.1');
});
