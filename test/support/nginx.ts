import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { systemTool } from './system-tool';

async function freePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

function makeCertificate(dir) {
  const request = `req -x509 -nodes -days 1 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1
    -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem`;
  execFileSync(systemTool('openssl'), request.split(/\s+/), { cwd: dir, stdio: 'pipe' });
  return readFileSync(path.join(dir, 'fullchain.pem'), 'utf8');
}

/**
 * Runs the production configuration on loopback, with only its addresses and folders changed.
 * Clients must trust `certificate`. Every log is a `.log` file in `logDir`.
 */
export async function startNginx({ backendDir, appDir, acmeDir = appDir }) {
  const program = systemTool('nginx', '/usr/sbin/nginx');
  const dir = mkdtempSync(path.join(tmpdir(), 'nginx-'));
  const certificate = makeCertificate(dir);
  const [plainPort, port] = await freePorts(2);
  const site = readFileSync('publish/nginx.conf', 'utf8')
    .replaceAll(/listen \[::\].*/g, '')
    .replace('listen 80', `listen 127.0.0.1:${plainPort}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll('piano.example.org', '127.0.0.1')
    .replaceAll('/etc/ssl/midi-piano-player', dir)
    .replaceAll('/var/log/nginx', dir)
    .replaceAll('/srv/midi-piano-player/acme', JSON.stringify(path.resolve(acmeDir)))
    .replace('/srv/midi-piano-player/backend', JSON.stringify(path.resolve(backendDir)))
    .replace('/srv/midi-piano-player/app', JSON.stringify(path.resolve(appDir)));
  const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];
  writeFileSync(
    path.join(dir, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; error_log error.log; events {}
    http {
      access_log access.log;
      ${tempPaths.map((name) => `${name}_temp_path temp;`).join(' ')}
      ${site}
    }`,
  );

  const nginx = spawn(program, ['-p', dir, '-c', 'nginx.conf', '-e', 'stderr'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(nginx, 'exit');
  // nginx writes this file once it is listening.
  while (!existsSync(path.join(dir, 'nginx.pid'))) {
    if (nginx.exitCode !== null) throw new Error('nginx did not start.');
    await delay(20);
  }
  return {
    url: `https://127.0.0.1:${port}`,
    plainUrl: `http://127.0.0.1:${plainPort}`,
    certificate,
    logDir: dir,
    async close() {
      nginx.kill();
      await exited;
      rmSync(dir, { recursive: true });
    },
  };
}
