import type { IncomingFile } from './importer';
import MIME_TYPES from './mime-types.json';

const MIDI_EXTENSIONS = ['.mid', '.midi', '.kar', '.rmi', '.smf'];
/** What mail and cloud drives say of a file that they know nothing about. */
const GENERIC_MIME_TYPES = ['application/octet-stream', 'binary/octet-stream', 'audio/*', '*/*'];

export const IMPORTABLE_EXTENSIONS = [...MIDI_EXTENSIONS, '.zip'];
export const IMPORTABLE_MIME_TYPES = [...MIME_TYPES.midi, ...MIME_TYPES.zip];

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
  if (name.endsWith('.zip') || MIME_TYPES.zip.includes(mimeType)) return 'zip';
  if (MIME_TYPES.midi.includes(mimeType)) return 'midi';
  return name === '' || GENERIC_MIME_TYPES.includes(mimeType) ? 'unlabelled' : 'other';
}
