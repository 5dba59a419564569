import { spawnSync } from 'node:child_process';
import { mkdirSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { systemTool } from './system-tool';

const C_FLAGS = ['-std=gnu11', '-g', '-pthread', '-Wall', '-Wextra', '-Wshadow', '-Werror'];

export const SANITIZERS = ['address', 'undefined', 'thread'];

interface RunOptions {
  input?: string | Uint8Array;
  timeoutMs?: number;
}

interface Build {
  /** Of its folder under build/native. */
  name: string;
  includes?: readonly string[];
  flags?: readonly string[];
}

interface CBuild extends Build {
  sources: readonly string[];
  sanitizer?: string;
}

interface KotlinBuild extends Build {
  library: string;
  cSources: readonly string[];
  kotlinSources: readonly string[];
  mainClass: string;
}

function buildFolder(name: string) {
  const folder = path.resolve('build/native', name);
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** Returns the program's standard output as a Buffer. A sanitizer's finding makes it throw. */
export function runProgram(
  program: string,
  args: readonly string[] = [],
  { input, timeoutMs = 600_000 }: RunOptions = {},
) {
  const result = spawnSync(program, args, { input, timeout: timeoutMs, maxBuffer: 2 ** 30 });
  if (result.status === 0) return result.stdout;
  const cause = result.signal ?? result.status ?? result.error;
  throw new Error(`${path.basename(program)} ended with ${cause}\n${result.stderr}`);
}

function runCompiler(output: string, { sources, includes = [], flags = [] }: Omit<CBuild, 'name'>) {
  runProgram(systemTool('cc', 'gcc', 'clang'), [
    ...C_FLAGS,
    ...includes.map((folder) => `-I${folder}`),
    ...sources,
    ...flags,
    ...['-lm', '-o', output],
  ]);
}

/** Builds a program, plain or under one of `SANITIZERS`, and returns its path. */
export function compileC({ name, sources, includes, sanitizer, flags = [] }: CBuild) {
  const program = path.join(buildFolder(name), sanitizer ?? 'plain');
  const mode = sanitizer
    ? ['-O1', `-fsanitize=${sanitizer}`, '-fno-sanitize-recover=all']
    : ['-O2'];
  runCompiler(program, { sources, includes, flags: [...mode, ...flags] });
  return program;
}

/**
 * Builds `cSources` as the JNI library that `System.loadLibrary(library)` finds, and compiles Kotlin
 * that needs no Android import. Returns a `runProgram` for `mainClass`, with every JNI call checked.
 */
export function compileKotlin({
  name,
  library,
  cSources,
  includes = [],
  flags = [],
  kotlinSources,
  mainClass,
}: KotlinBuild) {
  const folder = buildFolder(name);
  const jdk = path.resolve(realpathSync(systemTool('javac')), '../..');
  const jniIncludes = [path.join(jdk, 'include'), path.join(jdk, 'include', process.platform)];
  const extension = process.platform === 'darwin' ? 'dylib' : 'so';
  runCompiler(path.join(folder, `lib${library}.${extension}`), {
    sources: cSources,
    includes: [...includes, ...jniIncludes],
    flags: ['-O2', '-shared', '-fPIC', ...flags],
  });
  const jar = path.join(folder, 'main.jar');
  runProgram(systemTool('kotlinc'), [...kotlinSources, '-Werror', '-include-runtime', '-d', jar]);
  const program = path.join(jdk, 'bin/java');
  const javaArgs = ['-Xcheck:jni', `-Djava.library.path=${folder}`, '-cp', jar, mainClass];
  const run = (args: readonly string[] = [], options: RunOptions = {}) =>
    runProgram(program, [...javaArgs, ...args], options);
  return Object.assign(run, { command: [program, ...javaArgs] });
}
