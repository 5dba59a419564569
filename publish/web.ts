import path from 'node:path';
import { runCommand } from './command';
import { buildWebApp, type Addresses } from './web-app';

function address(name: keyof Addresses): string {
  const url = process.env[name] ?? '';
  if (url && !url.startsWith('https://')) throw new Error(`${name} must begin with https://`);
  return url;
}

async function main(): Promise<void> {
  await buildWebApp('web', path.join(__dirname, '../web/dist'), {
    EXPO_PUBLIC_BACKEND_URL: address('EXPO_PUBLIC_BACKEND_URL'),
    EXPO_PUBLIC_ANALYTICS_URL: address('EXPO_PUBLIC_ANALYTICS_URL'),
  });
}

runCommand(main);
