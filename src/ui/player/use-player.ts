import { useStore } from 'zustand';
import type { OutputsState, PlayerState } from '../../application/app';
import type { OutputDevice, Song } from '../../storage/records';
import { useApp, useSong } from '../app-context';

export function usePlayer<T>(read: (state: PlayerState) => T): T {
  return useStore(useApp().player.state, read);
}

export function useCurrentSong(): Song | undefined {
  return useSong(usePlayer((now) => now.songId));
}

export function useOutputs<T>(read: (state: OutputsState) => T): T {
  return useStore(useApp().outputs.state, read);
}

/** The instrument that the music is meant for, whether or not it answers just now. */
export function chosenInstrument({ link, remembered }: OutputsState): OutputDevice | undefined {
  return link.status === 'none'
    ? undefined
    : remembered.find(({ id }) => id === link.instrument.id);
}
