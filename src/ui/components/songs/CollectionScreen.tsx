import { useState, type ReactElement, type ReactNode } from 'react';
import { useLibraryLoaded } from '../../app-context';
import { useLowWindow } from '../../layout';
import { Cover, LowCover, type CoverProps } from './Cover';
import { EmptyState, type EmptyStateProps } from '../status/EmptyState';
import { OfflineBanner } from '../status/OfflineBanner';
import type { ListFrame } from '../layout/List';
import { Screen } from '../layout/Screen';

interface Props extends CoverProps {
  actions?: ReactNode;
  banner?: ReactNode;
  empty: EmptyStateProps;
  children(frame: ListFrame): ReactElement;
}

/** Past this, the cover's title has left the screen and the bar takes it over. */
const TITLE_SCROLLED_OUT = 56;

/** A list of songs under a cover with Play All and Shuffle. */
export function CollectionScreen({ actions, banner, empty, children, ...cover }: Props) {
  const loaded = useLibraryLoaded();
  const lowWindow = useLowWindow();
  const [scrolled, setScrolled] = useState(false);
  const hasSongs = cover.songIds.length > 0;
  if (scrolled && !hasSongs) setScrolled(false);
  return (
    <Screen
      back
      title={cover.title}
      ruled={scrolled}
      titleInContent={hasSongs && !scrolled && !lowWindow}
      actions={actions}
    >
      {banner ?? <OfflineBanner songIds={cover.songIds} />}
      {hasSongs ? (
        children({
          header: lowWindow ? <LowCover {...cover} /> : <Cover {...cover} />,
          onScroll: (event) => setScrolled(event.nativeEvent.contentOffset.y > TITLE_SCROLLED_OUT),
        })
      ) : (
        <EmptyState {...(loaded ? empty : { text: 'Loading…' })} />
      )}
    </Screen>
  );
}
