import { readdirSync } from 'node:fs';
import path from 'node:path';

export const SAMPLER_CORE = path.resolve('modules/sampler/ios/core');

/** The C mixer that both phones build. */
export const samplerSources = () =>
  readdirSync(SAMPLER_CORE)
    .filter((name) => name.endsWith('.c'))
    .map((name) => path.join(SAMPLER_CORE, name));
