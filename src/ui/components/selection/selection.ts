import { createStore } from 'zustand/vanilla';

/** A key is unique within one list, which may hold a song twice. */
export type RowKey = string | number;

/** What a list tells the selection about its rows. */
export interface SelectableRows {
  /** Every row that can be selected, in the order of the list. */
  readonly keys: readonly RowKey[];
  /** The songs that these rows stand for. A folder's row stands for all that it holds. */
  songIdsOf(keys: readonly RowKey[]): readonly string[];
  /** Takes rows out of this list alone, as "Remove from Queue" does. */
  readonly removal?: { readonly label: string; run(keys: readonly RowKey[]): void };
  /** The queue moves its own rows for Play Next, where other lists queue their songs anew. */
  moveNext?(keys: readonly RowKey[]): void;
  /** The folder of My MIDI that the list shows. Folders within it are moved whole. */
  readonly folder?: string;
}

export interface SongEntry<Key extends RowKey = RowKey> {
  readonly key: Key;
  readonly songId: string;
}

export function rowsOfEntries(entries: readonly SongEntry[]): SelectableRows {
  return {
    keys: entries.map(({ key }) => key),
    songIdsOf(keys) {
      const selected = new Set(keys);
      return entries.filter(({ key }) => selected.has(key)).map(({ songId }) => songId);
    },
  };
}

interface SelectionState {
  readonly rows?: SelectableRows;
  /**
   * This is undefined unless the listener is selecting. It may name rows that have left the list.
   */
  readonly checked?: ReadonlySet<RowKey>;
}

/** The selected rows that are still in the list, in the list's order. */
export function selectedKeysOf({ rows, checked }: SelectionState): readonly RowKey[] {
  return rows && checked ? rows.keys.filter((key) => checked.has(key)) : [];
}

export type Selection = ReturnType<typeof createSelection>;

/** Which rows of one list are selected. */
export function createSelection() {
  const state = createStore<SelectionState>(() => ({}));
  /** The row that was last checked or unchecked by itself, where a range begins. */
  let anchor: RowKey | undefined;

  function setChecked(checked: ReadonlySet<RowKey> | undefined, newAnchor?: RowKey): void {
    anchor = newAnchor;
    state.setState({ checked });
  }

  function toggle(key: RowKey): void {
    const checked = new Set(state.getState().checked);
    if (!checked.delete(key)) checked.add(key);
    setChecked(checked, key);
  }

  return {
    state,
    setRows: (rows: SelectableRows | undefined) => state.setState({ rows }),
    selectNone: () => setChecked(new Set()),
    selectAll: () => setChecked(new Set(state.getState().rows?.keys)),
    finish: () => setChecked(undefined),
    toggle,
    /** Gives the rows from the anchor to this one the anchor's state, as a Shift-click does. */
    extendTo(key: RowKey): void {
      const { rows, checked: before } = state.getState();
      const keys = rows?.keys ?? [];
      const [from, to] = [anchor === undefined ? -1 : keys.indexOf(anchor), keys.indexOf(key)];
      if (from < 0 || to < 0 || from === to) return toggle(key);
      const checked = new Set(before);
      const checking = checked.has(keys[from]!);
      for (const inRange of keys.slice(Math.min(from, to), Math.max(from, to) + 1)) {
        if (checking) checked.add(inRange);
        else checked.delete(inRange);
      }
      setChecked(checked, key);
    },
  };
}
