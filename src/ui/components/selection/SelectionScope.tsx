import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createSelection, type SelectableRows, type Selection } from './selection';

const SelectionContext = createContext<Selection | undefined>(undefined);

/**
 * A row in a sheet belongs to no list, so it gets this selection, which is never given any rows.
 */
const NO_SELECTION = createSelection();

/** Joins one list of songs to its `SelectButton` and its `SelectionBar`. Every `Screen` has one. */
export function SelectionScope({ children }: { children: ReactNode }) {
  const [selection] = useState(createSelection);
  return <SelectionContext value={selection}>{children}</SelectionContext>;
}

export function useSelection(): Selection {
  return use(SelectionContext) ?? NO_SELECTION;
}

export function useCanSelect(): boolean {
  return use(SelectionContext) !== undefined;
}

export function useSelecting(): boolean {
  return useStore(useSelection().state, ({ checked }) => checked !== undefined);
}

/** Lets the listener select among the rows of the calling list. */
export function useSelectableRows(rows: SelectableRows): void {
  const selection = use(SelectionContext);
  const isEmpty = rows.keys.length === 0;
  useEffect(() => selection?.setRows(isEmpty ? undefined : rows), [selection, rows, isEmpty]);
  useEffect(() => {
    if (isEmpty) return;
    return () => {
      selection?.finish();
      selection?.setRows(undefined);
    };
  }, [selection, isEmpty]);
}
