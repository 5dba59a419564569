import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { size } from '../../theme';

/** The list places all its rows anew each time that it gets more, so it gets more in few steps. */
const GROWTH = 4;

/** No row is lower than a touch target. */
const mostRowsIn = (height: number): number => Math.max(0, Math.ceil(height / size.target));

/**
 * How many rows, from the first, a list needs for as far as it has been scrolled. Legend List places
 * every row that it is given whenever one of them changes, which takes tens of ms for 10,000.
 */
export function useRowsInReach(estimatedHeaderHeight = 0) {
  const { height } = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(estimatedHeaderHeight);
  const [passed, setPassed] = useState(0);
  const [tallest, setTallest] = useState<number>(size.row);
  return {
    /**
     * The count is never 0, or a list under a header that fills the window would say that it is
     * empty.
     */
    count: Math.max(1, mostRowsIn(height - headerHeight)) + passed,
    /**
     * The room to leave for each further row. If it were less than they turn out to need, the End
     * key would fall short.
     */
    roomForRow: tallest,
    measureHeader: (measured: number) => setHeaderHeight(Math.min(measured, estimatedHeaderHeight)),
    measureRow(measured: number): void {
      if (measured > tallest) setTallest((known) => Math.max(known, measured));
    },
    /** Brings a row and a screenful after it into reach, before the list scrolls there. */
    extendTo: (index: number) => setPassed(Math.max(passed, index * GROWTH)),
    /** Rows are given up only back at the top, where few are left to place. */
    scrollTo(offset: number): void {
      const rows = mostRowsIn(offset);
      if (rows === 0 || rows > passed) setPassed(rows * GROWTH);
    },
  };
}
