import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

/** Where native code finds the sound packs. */
export interface PackLocations {
  /** Changes whenever the built-in pack does. */
  readonly builtinVersion: string;
  builtinUri(): Promise<string>;
  /** Gives the URI of a path in the file store. */
  uriOf(path: string): string;
}

export function phonePacks(): PackLocations {
  const builtin = Asset.fromModule(require('../../../../build/sounds/builtin.pack') as number);
  return {
    builtinVersion: builtin.hash!,
    builtinUri: async () => (await builtin.downloadAsync()).localUri!,
    uriOf: (path) => new File(Paths.document, path).uri,
  };
}
