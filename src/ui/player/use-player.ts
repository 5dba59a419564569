import { useStore } from 'zustand';
import type { PlayerState } from '../../application/app';
import type { Song } from '../../library/songs/song';
import { useApp, useSong } from '../app-context';

export function usePlayer<T>(read: (state: PlayerState) => T): T {
  return useStore(useApp().player.state, read);
}

export function useCurrentSong(): Song | undefined {
  return useSong(usePlayer((now) => now.songId));
}
