import { useCallback, useMemo, type ReactElement } from 'react';
import type { Heading, Outline } from '../../library/browse/outline';
import { movementTitleOf } from '../../library/browse/works';
import type { ListFrame } from '../components/layout/List';
import { SectionHeading } from '../components/layout/SectionHeading';
import { SongList, type Insert } from '../components/songs/SongList';
import { SongRow } from '../components/songs/SongRow';
import { usePlayFrom } from '../components/songs/use-play-from';
import { useWorkStyles, WorkHeading } from './WorkHeading';

interface Props extends ListFrame {
  outline: Outline;
  /** The heading above a composer's pieces, with the composer as its key. */
  composerHeading(composer: string): ReactElement;
  /** Each new object scrolls the list to the heading that has this key. */
  jump?: { readonly key: string };
}

/** A genre's or a composer's pieces: a few of the best known, and then all of them under headings. */
export function OutlineList({ outline, composerHeading, ...frame }: Props) {
  const { songIds, headings, movementIds, bestKnownIds } = outline;
  const styles = useWorkStyles();
  // The rest of the list follows the best-known pieces, without playing them a second time.
  const playBestKnown = usePlayFrom(
    useMemo(() => [...new Set([...bestKnownIds, ...songIds])], [bestKnownIds, songIds]),
  );

  const inserts = useMemo(() => {
    const sticky = (before: number, element: ReactElement) => ({ before, element, sticky: true });
    const titled = (title: string) =>
      sticky(0, <SectionHeading key={title} sticky title={title} />);
    function insertOf(heading: Heading): Insert {
      const { before } = heading;
      if (heading.kind === 'on-device') return titled('On This Device');
      if (heading.kind === 'composer') return sticky(before, composerHeading(heading.composer));
      return {
        before,
        element: <WorkHeading key={`work ${songIds[before]}`} work={heading.work} />,
      };
    }
    const head = bestKnownIds.map((songId, index): Insert => ({
      before: 0,
      element: <SongRow key={songId} songId={songId} index={index} onPlay={playBestKnown} />,
    }));
    if (head.length > 0) head.unshift(titled('Best Known'));
    return [...head, ...headings.map(insertOf)];
  }, [songIds, headings, bestKnownIds, composerHeading, playBestKnown]);

  const rowPropsOf = useCallback(
    (songId: string) =>
      movementIds.has(songId) ? { titleOf: movementTitleOf, style: styles.inWork } : undefined,
    [movementIds, styles],
  );
  return <SongList {...frame} songIds={songIds} inserts={inserts} rowPropsOf={rowPropsOf} />;
}
