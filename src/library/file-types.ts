import type { IncomingFile } from './importer';

const MIDI_EXTENSIONS = ['.mid', '.midi', '.kar', '.rmi'];
const MIDI_MIME_TYPES = [
  'audio/midi',
  'audio/mid',
  'audio/x-midi',
  'audio/x-mid',
  'audio/sp-midi',
  'application/x-midi',
];
const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed'];
/** What mail and cloud drives say of a file that they know nothing about. */
const GENERIC_MIME_TYPES = ['application/octet-stream', 'binary/octet-stream', 'audio/*', '*/*'];

export const IMPORTABLE_EXTENSIONS = [...MIDI_EXTENSIONS, '.zip'];
export const IMPORTABLE_MIME_TYPES = [...MIDI_MIME_TYPES, ...ZIP_MIME_TYPES];

/**
 * What a file says that it is, by its name or else its MIME type. `unlabelled` leaves it to the
 * bytes to tell.
 */
export function claimedType(
  file: Pick<IncomingFile, 'name' | 'mimeType'>,
): 'midi' | 'zip' | 'unlabelled' | 'other' {
  const name = file.name.trim().toLowerCase();
  const mimeType = file.mimeType?.split(';')[0]!.trim().toLowerCase() ?? '';
  if (MIDI_EXTENSIONS.some((extension) => name.endsWith(extension))) return 'midi';
  if (name.endsWith('.zip') || ZIP_MIME_TYPES.includes(mimeType)) return 'zip';
  if (MIDI_MIME_TYPES.includes(mimeType)) return 'midi';
  return name === '' || GENERIC_MIME_TYPES.includes(mimeType) ? 'unlabelled' : 'other';
}
