import { openArchive } from '../../publish/catalog/archive';
import { arrangements } from '../../publish/catalog/sources/arrangements';

/** Our own arrangements as catalog pieces: those that are named, or else all of them. */
export async function ownArrangements(...names) {
  const archive = openArchive({ from: arrangements.home });
  if (names.length > 0) archive.list = async () => names.map((name) => `${name}.abc`);
  return (await arrangements.read(archive)).pieces;
}
