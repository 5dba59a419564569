// A folder of My MIDI is named by its path: the names of the folders that lead to it, joined by "/".
// The path of the top is empty. A folder has no record, and exists while a song is in it or below it.

export const parentOf = (path: string): string => path.slice(0, Math.max(0, path.lastIndexOf('/')));

export const childOf = (path: string, name: string): string => (path ? `${path}/${name}` : name);

export const folderLabel = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1) || 'My MIDI';

/** Where a song at `path` goes when it is moved to `to`. It keeps its folders below `from`. */
export function movedPath(path: string, to: string, from = path): string {
  const prefix = childOf(from, '');
  return path !== from && path.startsWith(prefix) ? childOf(to, path.slice(prefix.length)) : to;
}

/** For example, "My MIDI › Joplin › Rags". */
export const folderTrail = (path: string): string =>
  ['My MIDI', ...(path ? path.split('/') : [])].join(' › ');
