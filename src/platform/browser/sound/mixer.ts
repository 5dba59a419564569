import { Asset } from 'expo-asset';
import type { Mixer } from '../../../sampler/mixer';
import type { FileStore } from '../../../storage/file-store';
import { liveSpeaker } from './mixer-speaker';
import { webAudioMixer } from './mixer-web-audio';

/** `files` is where the Concert Grand is kept. Make it early: it listens for the first tap. */
export function browserMixer(files: FileStore, onInterrupted?: () => void): Mixer {
  const builtin = Asset.fromModule(require('../../../../build/sounds/builtin.pack'));
  return webAudioMixer(liveSpeaker(onInterrupted), builtin.uri, files);
}
