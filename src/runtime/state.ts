import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/** The reading half of a zustand store. Its owner alone writes; screens follow it with `useStore`. */
export type State<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

/** State that is computed from other state. Its subscribers are told only of real changes. */
export function derive<T extends object>(
  sources: readonly State<unknown>[],
  compute: () => T,
): State<T> {
  const store = createStore(compute);
  const update = (): void => {
    const next = compute();
    if (!shallow(next, store.getState())) store.setState(next, true);
  };
  for (const source of sources) source.subscribe(update);
  return store;
}

/** Calls `listener` with one field's value, now and on each change. */
export function follow<T, Field extends keyof T>(
  state: State<T>,
  field: Field,
  listener: (value: T[Field]) => void,
): void {
  state.subscribe((now, before) => now[field] !== before[field] && listener(now[field]));
  listener(state.getState()[field]);
}
