import { shallow } from 'zustand/vanilla/shallow';
import { DEFAULT_PROFILE, withSafeBand, type InstrumentProfile } from '../../music/profile';
import { STARTING_POINTS } from '../../music/starting-points';
import { groupBy } from '../../runtime/grouping';
import type { EditableField, OutputDevice, SongRecord } from '../../storage/records';
import { EDITABLE_FIELDS, editedFieldsOf, withEdit } from '../songs/song-edits';

// How a record of a backup joins the record of the same thing on this device. The backup's value
// replaces a default that nobody has touched, and a value that the owner set here is kept.

/** A value of this device's that a restore kept, though the backup has another. */
export interface Kept {
  /** The name of the song, playlist or instrument. */
  readonly subject: string;
  readonly what: EditableField | 'adjustments' | 'name' | 'order' | 'piano-volume' | 'settings';
  /** The backup's value, where a few words can give it. */
  readonly inBackup?: string;
}

export function mergedSong(ours: SongRecord, theirs: SongRecord, kept: Kept[]): SongRecord {
  const [editedHere, editedThere] = [editedFieldsOf(ours), editedFieldsOf(theirs)];
  let song = ours;
  for (const field of EDITABLE_FIELDS) {
    const inBackup = theirs[field] ?? '';
    // An older version read no composer from the file, which is no reason to drop one.
    const isUnread = field === 'composer' && !inBackup && !editedThere.includes(field);
    if (inBackup === (ours[field] ?? '') || isUnread) continue;
    if (editedHere.includes(field)) kept.push({ subject: song.title, what: field, inBackup });
    else {
      const { edited, ...taken } = withEdit(song, { [field]: inBackup });
      song = { ...taken, edited: editedThere.includes(field) ? edited : song.edited };
    }
  }
  if (theirs.importedAt! < ours.importedAt!) {
    // The name under which the file first came keeps it in order among the others of its work.
    const fileName = theirs.fileName ?? theirs.title;
    const isNamedAlike = fileName === (song.fileName ?? song.title);
    song = { ...song, importedAt: theirs.importedAt, ...(!isNamedAlike && { fileName }) };
  }
  const { lastPlayedAt = '' } = theirs;
  return lastPlayedAt > (ours.lastPlayedAt ?? '') ? { ...song, lastPlayedAt } : song;
}

/**
 * `ours` in its own order, with each entry that only `theirs` has after the entry that it follows
 * there. A song that either holds twice is there twice. `isReordered` says that the orders disagree.
 */
export function mergedEntries<Entry extends { readonly songId: string }>(
  ours: readonly Entry[],
  theirs: readonly Entry[],
): { entries: Entry[]; isReordered: boolean } {
  const unmatched = groupBy(theirs.keys(), (at) => theirs[at]!.songId);
  const runAt = new Map<number, Entry[]>();
  let lastAt = -1;
  let isReordered = false;
  const runs = ours.map((entry) => {
    const run = [entry];
    const places = unmatched.get(entry.songId) ?? [];
    if (places.length === 0) return run;
    const next = places.findIndex((at) => at > lastAt);
    if (next < 0) isReordered = true;
    lastAt = places.splice(Math.max(0, next), 1)[0]!;
    runAt.set(lastAt, run);
    return run;
  });
  const leading: Entry[] = [];
  let run = leading;
  theirs.forEach((entry, at) => {
    if (runAt.has(at)) run = runAt.get(at)!;
    else run.push(entry);
  });
  return { entries: [leading, ...runs].flat(), isReordered };
}

function mergedDevice(ours: OutputDevice, theirs: OutputDevice, defaultVolumePct: number) {
  const { kind } = ours.profile;
  // A player piano starts from one set of values if its set-up was skipped, and from another if not.
  const starts = [DEFAULT_PROFILE, STARTING_POINTS[kind].profile].filter((it) => it.kind === kind);
  const touched = Object.entries(ours.profile).filter(([field, value]) =>
    starts.every((start) => value !== start[field as keyof InstrumentProfile]),
  );
  // The backup's speaker test says nothing of a keys' channel that was set here.
  const mixed = withSafeBand({
    ...ours.profile,
    ...theirs.profile,
    ...Object.fromEntries(touched),
  });
  // Settings for another kind of instrument than the one chosen here could harm this one.
  const isOtherKind = kind !== DEFAULT_PROFILE.kind && kind !== theirs.profile.kind;
  const profile = isOtherKind || mixed.softest > mixed.loudest ? ours.profile : mixed;
  const { pianoVolumePct } = ours.pianoVolumePct === defaultVolumePct ? theirs : ours;

  const kept: Kept[] = [];
  if (pianoVolumePct !== theirs.pianoVolumePct) {
    kept.push({ subject: ours.name, what: 'piano-volume', inBackup: `${theirs.pianoVolumePct}%` });
  }
  if (!shallow(profile, { ...profile, ...theirs.profile })) {
    kept.push({ subject: ours.name, what: 'settings' });
  }
  const device = {
    ...theirs,
    ...ours,
    pianoVolumePct,
    profile: shallow(profile, ours.profile) ? ours.profile : profile,
  };
  return { changed: shallow(device, ours) ? [] : [device], kept };
}

/** The instruments that a restore adds or changes. */
export function mergedDevices(
  ours: readonly OutputDevice[],
  theirs: readonly OutputDevice[],
  defaultVolumePct: number,
  kept: Kept[],
): OutputDevice[] {
  const unpairedByName = (some: readonly OutputDevice[], others: readonly OutputDevice[]) =>
    groupBy(
      some.filter(({ id }) => !others.some((other) => other.id === id)),
      ({ name }) => name,
    );
  const [oursByName, theirsByName] = [unpairedByName(ours, theirs), unpairedByName(theirs, ours)];
  /** Each device gives an instrument an id of its own, so a name that is not shared has to serve. */
  function onlyOneNamed(name: string): OutputDevice | undefined {
    const [only, another] = oursByName.get(name) ?? [];
    return !another && theirsByName.get(name)?.length === 1 ? only : undefined;
  }
  return theirs.flatMap((device): OutputDevice[] => {
    const known = ours.find(({ id }) => id === device.id) ?? onlyOneNamed(device.name);
    if (!known) return [{ ...device, isFromBackup: true }];
    const merged = mergedDevice(known, device, defaultVolumePct);
    kept.push(...merged.kept);
    return merged.changed;
  });
}
