import type { StoreApi } from 'zustand/vanilla';

/** The reading half of a zustand store. Its owner alone writes; screens follow it with `useStore`. */
export type State<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;
