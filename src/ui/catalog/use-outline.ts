import { useMemo } from 'react';
import { outlineOf, type Outline } from '../../library/browse/outline';
import type { ListedPiece } from '../../library/songs/catalog-songs';
import { useApp, useLibrary, useOffline } from '../app-context';

export function useOutline(pieces: readonly ListedPiece[] | undefined): Outline {
  const { isDownloaded } = useApp().library;
  const offline = useOffline();
  const browser = useLibrary((library) => library.browse());
  const downloads = useLibrary((library) => (offline ? library.downloaded() : undefined));
  return useMemo(
    () => outlineOf(pieces ?? [], browser, downloads && isDownloaded),
    [pieces, browser, downloads, isDownloaded],
  );
}
