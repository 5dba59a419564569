import { useCallback, useMemo, type ReactElement } from 'react';
import { List, type ListFrame } from './List';
import { SongRow, type SongRowProps } from './SongRow';
import { usePlayFrom } from './use-play-from';

/** A row among the songs that is not one, such as a heading or a folder. */
export interface Insert {
  /** The index of the song that follows it. */
  readonly before: number;
  /** Carries the row's key. */
  readonly element: ReactElement;
  readonly sticky?: boolean;
}

interface Props extends ListFrame, Pick<SongRowProps, 'extraItems'> {
  /** No song twice. */
  songIds: readonly string[];
  /** In the order of the list. */
  inserts?: readonly Insert[];
  /** When this changes, the list goes back to its top. */
  dataKey?: string;
}

type Item = Insert | { readonly songId: string; readonly index: number };

const keyOf = (item: Item) => ('songId' in item ? item.songId : `insert ${item.element.key}`);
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

export function SongList({ songIds, inserts, extraItems, ...frame }: Props) {
  const playFrom = usePlayFrom(songIds);
  const { items, stickyIndices } = useMemo(() => interleave(songIds, inserts), [songIds, inserts]);
  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      'songId' in item ? (
        <SongRow {...item} onPlay={playFrom} extraItems={extraItems} />
      ) : (
        item.element
      ),
    [playFrom, extraItems],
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
    />
  );
}
