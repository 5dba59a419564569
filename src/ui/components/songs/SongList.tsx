import { useCallback, useMemo, type ReactElement } from 'react';
import { List, type ListFrame } from '../layout/List';
import type { SelectableRows } from '../selection/selection';
import { useSelectableRows } from '../selection/SelectionScope';
import { SongRow, type SongRowProps } from './SongRow';
import { usePlayFrom } from './use-play-from';

/** A row among the songs that is not one, such as a heading or a folder. */
export interface Insert {
  /** The index of the song that follows it. */
  readonly before: number;
  /** Carries the row's key. */
  readonly element: ReactElement;
  readonly sticky?: boolean;
  /** Makes the row stand for these songs in a selection, under `insertKey` of its element's key. */
  songIds?(): readonly string[];
}

interface Props
  extends ListFrame, Pick<SongRowProps, 'extraItems'>, Pick<SelectableRows, 'folder'> {
  /** No song may be listed twice. */
  songIds: readonly string[];
  /** The inserts must be in the order of the list. */
  inserts?: readonly Insert[];
  /** When this changes, the list goes back to its top. */
  dataKey?: string;
  /** How a song's row differs from the others, if it does. */
  rowPropsOf?(songId: string): Pick<SongRowProps, 'titleOf' | 'style'> | undefined;
  /** Each new object scrolls the list to the insert that has this key. */
  jump?: { readonly key: string };
}

type Item = Insert | { readonly songId: string; readonly index: number };

export const insertKey = (elementKey: string | null) => `insert ${elementKey}`;
const keyOf = (item: Item) => ('songId' in item ? item.songId : insertKey(item.element.key));
const typeOf = (item: Item) => ('songId' in item ? 'song' : 'insert');

function interleave(songIds: readonly string[], inserts: readonly Insert[] = []) {
  const items: Item[] = [];
  const stickyIndices: number[] = [];
  let index = 0;
  const addSongsUpTo = (end: number) => {
    for (; index < end; index++) items.push({ songId: songIds[index]!, index });
  };
  for (const insert of inserts) {
    addSongsUpTo(insert.before);
    if (insert.sticky) stickyIndices.push(items.length);
    items.push(insert);
  }
  addSongsUpTo(songIds.length);
  return { items, stickyIndices };
}

function selectableRowsOf(items: readonly Item[], folder: string | undefined): SelectableRows {
  const keys: string[] = [];
  const groups = new Map<unknown, Insert>();
  for (const item of items) {
    if ('songId' in item) keys.push(item.songId);
    else if (item.songIds) {
      keys.push(keyOf(item));
      groups.set(keyOf(item), item);
    }
  }
  return {
    keys,
    folder,
    songIdsOf: (selected) => selected.flatMap((key) => groups.get(key)?.songIds?.() ?? String(key)),
  };
}

export function SongList({
  songIds,
  inserts,
  extraItems,
  rowPropsOf,
  jump,
  folder,
  ...frame
}: Props) {
  const playFrom = usePlayFrom(songIds);
  const { items, stickyIndices } = useMemo(() => interleave(songIds, inserts), [songIds, inserts]);
  useSelectableRows(useMemo(() => selectableRowsOf(items, folder), [items, folder]));
  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      'songId' in item ? (
        <SongRow
          {...item}
          {...rowPropsOf?.(item.songId)}
          onPlay={playFrom}
          extraItems={extraItems}
        />
      ) : (
        item.element
      ),
    [playFrom, extraItems, rowPropsOf],
  );
  return (
    <List
      {...frame}
      data={items}
      extraData={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      stickyHeaderIndices={stickyIndices}
      jump={useMemo(() => jump && { key: insertKey(jump.key) }, [jump])}
    />
  );
}
