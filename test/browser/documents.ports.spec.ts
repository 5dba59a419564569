import { readFileSync, writeFileSync } from 'node:fs';
import { test } from '@playwright/test';
import { documentsContract } from '../contracts/documents';
import { loadInPage } from './support/in-page';

test('documents keep their contract', async ({ page, context }, info) => {
  const devTools = await context.newCDPSession(page);
  const downloading = page.waitForEvent('download', { timeout: 0 });
  const onDisk = (files) =>
    files.map(({ name, bytes }) => {
      writeFileSync(info.outputPath(name), bytes);
      return info.outputPath(name);
    });

  let chosen;
  await page.exposeFunction('choose', (files) => void (chosen = files));
  page.on('filechooser', (chooser) =>
    chosen.length > 0
      ? chooser.setFiles(onDisk(chosen))
      : chooser.element().dispatchEvent('cancel'),
  );
  await page.exposeFunction('send', async (files) => {
    const data = { items: [], files: onDisk(files), dragOperationsMask: 1 };
    for (const type of ['dragEnter', 'dragOver', 'drop']) {
      await devTools.send('Input.dispatchDragEvent', { type, x: 50, y: 50, data });
    }
  });
  await page.exposeFunction('received', async () => {
    const download = await downloading;
    return { name: download.suggestedFilename(), bytes: [...readFileSync(await download.path())] };
  });

  await loadInPage(page, 'test/browser/documents-in-page.ts');
  const runCase = (index) => {
    const { subject, choose, send, received } = globalThis;
    const documents = subject.browserDocuments();
    return subject.documentsContract[index].run({ documents, choose, send, received });
  };
  for (const [index, { name }] of documentsContract.entries()) {
    await test.step(name, () => page.evaluate(runCase, index));
  }
});
