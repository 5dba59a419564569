import { useStore } from 'zustand';
import type { OutputsState } from '../../application/app';
import type { OutputDevice } from '../../storage/records';
import { useApp } from '../app-context';

export function useOutputs<T>(read: (state: OutputsState) => T): T {
  return useStore(useApp().outputs.state, read);
}

/** The instrument that the music is meant for, whether or not it answers just now. */
export function chosenInstrument({ link, remembered }: OutputsState): OutputDevice | undefined {
  return link.status === 'none'
    ? undefined
    : remembered.find(({ id }) => id === link.instrument.id);
}
