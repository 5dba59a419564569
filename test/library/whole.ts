import { expect } from 'vitest';

export async function expectNoDanglingIds({ library, database }) {
  const named = [
    ...library.playlists.all().flatMap(({ songIds }) => songIds),
    ...library.favorites.songIds(),
    ...library.history.plays().map(({ songId }) => songId),
    ...(await database.adjustments.all()).map(({ id }) => id),
  ];
  expect(named.filter((id) => !library.song(id))).toEqual([]);
}

/** No id dangles, every song has its file, and every file has its song. */
export async function expectWhole(install) {
  const { library, files, backend } = install;
  await expectNoDanglingIds(install);
  const ids = [...library.myMidiWithin('title', ''), ...library.downloaded().songIds];
  const paths = [...(await files.list('imports')), ...(await files.list('downloads'))];
  expect(ids.map((id) => library.song(id).fileUri).sort()).toEqual(paths.sort());
  const requests = backend.requests.length;
  for (const id of ids) await library.fetch(id);
  expect(backend.requests).toHaveLength(requests);
}
