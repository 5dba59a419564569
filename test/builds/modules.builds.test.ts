import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { declaredInterface, nativeInterface } from './module-interface';
import { filesIn, ROOT } from './project';
import { syntaxErrors } from './syntax';

const read = (file) => readFileSync(file, 'utf8');

function autolinked(os) {
  const command = path.join(ROOT, 'node_modules/.bin/expo-modules-autolinking');
  const args = ['resolve', '--json', '--platform', os === 'ios' ? 'apple' : os];
  return JSON.parse(execFileSync(command, args, { cwd: ROOT })).modules;
}

describe.each([
  ['midi', 'ios'],
  ['midi', 'android'],
  ['sampler', 'ios'],
  ['sampler', 'android'],
])('modules/%s on %s', (module, os) => {
  const folder = path.join(ROOT, 'modules', module);
  const files = filesIn(path.join(folder, os === 'ios' ? 'ios' : 'android/src'), /\.(swift|kt)$/);
  const definitionFile = files.find((file) => read(file).includes('ModuleDefinition'));
  const definition = read(definitionFile);
  const declared = declaredInterface(read(path.join(folder, 'index.ts')), os);

  test('parses', () => {
    expect(files.flatMap((file) => syntaxErrors(file, read(file)))).toEqual([]);
  });

  test('would not parse with a slip planted in it', () => {
    for (const slip of [
      [/}\s*$/, ''],
      ['Name("', 'Name(("'],
      ['"enqueue"', '"enqueue'],
    ]) {
      expect(syntaxErrors(definitionFile, definition.replace(...slip))).not.toEqual([]);
    }
  });

  test('has the functions, arguments and events that TypeScript declares', () => {
    expect(nativeInterface(definition)).toEqual(declared);
  });

  test('would differ from TypeScript with one argument more, or an event misspelt', () => {
    for (const slip of [
      [/("enqueue"\) \{ \(?)/, '$1extra: Int, '],
      [/(Events\(\s*")/, '$1x'],
    ]) {
      expect(nativeInterface(definition.replace(...slip))).not.toEqual(declared);
    }
  });

  test('sends each event that it declares, and no other', () => {
    const code = files
      .map(read)
      .join('\n')
      .replace(/\bEvents\([^)]*\)/, '');
    const sent = new Set(code.match(new RegExp(`(?<=")${module}[A-Z]\\w+(?=")`, 'g')));
    expect([...sent].sort()).toEqual(declared.events);
  });

  test('is autolinked by the name of its class', () => {
    const className = /class (\w+)\s*: Module/.exec(definition)[1];
    const inPackage = /^package (.+)/m.exec(definition)?.[1];
    expect(autolinked(os).find(({ packageName }) => packageName === module)).toMatchObject(
      os === 'ios'
        ? { pods: [{ podName: declared.name }], modules: [{ class: className }] }
        : { projects: [{ modules: [{ classifier: `${inPackage}.${className}` }] }] },
    );
  });
});
