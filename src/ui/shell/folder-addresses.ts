import type { getStateFromPath } from '@react-navigation/native';
import type { Routes } from '../routes';

type State = NonNullable<ReturnType<typeof getStateFromPath>>;
type Route = State['routes'][number];

/**
 * React Navigation leaves a parameter whose text is "undefined" out of the address, so a folder of
 * that name is written with a slash after it.
 */
export const FOLDER_IN_ADDRESS = {
  stringify: { folder: (path: string) => (path === 'undefined' ? `${path}/` : path) },
  parse: { folder: (written: string) => written.replace(/\/$/, '') },
};

function parentFoldersOf({ name, params }: Route): Route[] {
  const folder = name === 'MyMidi' && (params as Routes['MyMidi'])?.folder;
  if (!folder) return [];
  const names = String(folder).split('/');
  return names.map((_, depth) =>
    depth === 0 ? { name } : { name, params: { folder: names.slice(0, depth).join('/') } },
  );
}

/** Puts a screen for each enclosing folder under a folder's, so that Back climbs them one by one. */
export function withParentFolders(state: State): State {
  const routes = state.routes.flatMap((route) => [
    ...parentFoldersOf(route),
    route.state ? { ...route, state: withParentFolders(route.state) } : route,
  ]);
  return { ...state, routes, index: routes.length - 1 };
}
