import { test } from '@playwright/test';
import { ensureGrandPack } from '../../../publish/sounds/packs';
import { buildApp } from './site';

test('build the browser app, its dev entry and the sounds', async () => {
  test.setTimeout(900_000);
  await Promise.all([ensureGrandPack(), buildApp('web').then(() => buildApp('dev'))]);
});
