import type { EditableField, SongRecord } from '../../storage/records';

export const EDITABLE_FIELDS = ['title', 'composer', 'folder'] as const satisfies EditableField[];
const LISTED_FIELDS = [...EDITABLE_FIELDS, 'fileName', 'subtitle', 'importedAt'] as const;

export type SongEdit = Partial<Pick<SongRecord, EditableField>>;

/** Versions up to 1.1.0 kept no note of a rename, so any of their titles may be the owner's. */
export const editedFieldsOf = (song: SongRecord): readonly EditableField[] =>
  song.edited ?? ['title'];

/** The song with its owner's changes. An empty composer or folder removes that field. */
export function withEdit(song: SongRecord, edit: SongEdit): SongRecord {
  const changed = EDITABLE_FIELDS.filter(
    (field) => edit[field] !== undefined && edit[field] !== (song[field] ?? ''),
  );
  if (changed.length === 0) return song;
  const next = { ...song, edited: [...new Set([...editedFieldsOf(song), ...changed])] };
  for (const field of changed) next[field] = edit[field]!;
  if (!next.composer) delete next.composer;
  if (!next.folder) delete next.folder;
  if (changed.includes('title')) next.fileName ??= song.title;
  return next;
}

/** Whether two records of one song get the same name and place in My MIDI. */
export const isListedAlike = (a: SongRecord | undefined, b: SongRecord | undefined): boolean =>
  LISTED_FIELDS.every((field) => a?.[field] === b?.[field]);
