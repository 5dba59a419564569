const WORDING = {
  'not-midi': "This file isn't a valid MIDI file",
  'file-too-large': 'This file is larger than 5 MB',
  'format-2': 'This is a format 2 MIDI file; only formats 0 and 1 can be played',
  'no-notes': 'This MIDI file has no notes',
  'only-drums': "This file has only drums, which a piano can't play",
  'already-imported': 'Already in My MIDI',
  'file-unreadable': "This file couldn't be read",
  'file-missing': 'The file for this song is gone. Import it again to bring it back',
  'no-midi-inside': 'There are no MIDI files in it',
  'zip-damaged': 'This zip is damaged',
  'zip-too-large': 'This zip is larger than 1 GB, packed or unpacked. Split it into smaller ones',
  'zip-too-many': 'This zip holds more than 50,000 MIDI files. Split it into smaller ones',
  'zip-too-many-entries':
    'This zip holds more than 200,000 files and folders. Split it into smaller ones',
  'zip-encrypted': 'This zip has a password. Unpack it first',
  'zip-method': 'This zip uses an unusual compression. Unpack it first',
  'zip-in-zip': 'This zip is inside another. Unpack the outer one first',
  'backup-damaged': "Part of this backup is damaged and couldn't be restored",
  'backup-too-large': 'My MIDI is too large for a backup, which holds 4 GB',
  'backup-too-new': 'This backup comes from a newer version. Update the app to restore it',
  'invalid-name': 'That name is empty or too long',
  'no-longer-there': 'That is no longer in the library',
  'not-enough-storage': 'Not enough storage',
  'save-failed': "That change couldn't be saved",
  'piece-unavailable': 'Piece unavailable',
  offline: "Can't download right now. Check your connection",
  'download-failed': "The catalog couldn't send this piece. Try again later",
  'download-damaged': 'The download arrived damaged. Try again later',
  'sound-unavailable': "The Concert Grand isn't available right now. Try again later",
  'sound-failed': "The piano sound couldn't be loaded",
  'no-speaker': 'No speakers or headphones were found. Connect some, then press Play again',
  'midi-unsupported': "MIDI instruments can't be reached from here. The device sound still works",
  'midi-denied':
    'This browser has not allowed MIDI access. To use your piano, allow it in the site settings',
  'midi-not-asked':
    'Firefox offers MIDI access only while an instrument is plugged in and switched on. If yours is, and Firefox still does not ask, restart Firefox',
  'bluetooth-denied': 'Bluetooth access needed to find MIDI adapters',
  'bluetooth-off': 'Turn on Bluetooth to find MIDI adapters',
  'location-off': 'Turn on Location to find MIDI adapters',
  'network-denied': 'Local network access needed to find MIDI instruments',
  'instrument-unreachable': "The instrument didn't answer. Check that it is on and in range",
  'instrument-busy': "The instrument couldn't be opened. Close any other program that is using it",
} as const;

export type FailureReason = keyof typeof WORDING;

export function wordingOf(reason: FailureReason): string {
  return WORDING[reason];
}

/** Something that is expected to go wrong now and then. Its message is fit to show to a listener. */
export class Failure extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, options?: ErrorOptions) {
    super(WORDING[reason], options);
    this.reason = reason;
  }
}

/** Keeps a known failure, and gives any other error the reason that fits where it was caught. */
export function asFailure(error: unknown, otherwise: FailureReason): Failure {
  return error instanceof Failure ? error : new Failure(otherwise, { cause: error });
}
