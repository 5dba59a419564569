import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';
import { space } from '../../theme';

const createHeights = () => create<Readonly<Record<string, number>>>(() => ({}));

/** A tablet can have one bar under its list and another under its queue. */
const useBarHeights = createHeights();
const useToastHeights = createHeights();

/** Keeps a view's height among `heights` while it is in view, and returns the view's `onLayout`. */
function useReportedHeight(heights: ReturnType<typeof createHeights>) {
  const id = useId();
  const inView = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!inView) return;
    heights.setState({ [id]: height });
    return () => heights.setState(({ [id]: _own, ...others }) => others, true);
  }, [heights, id, inView, height]);
  return ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height);
}

/** For a bar at the foot of a screen, which toasts must not cover. Returns the bar's `onLayout`. */
export const useKeepToastsAbove = () => useReportedHeight(useBarHeights);

/** How far those bars push the toasts up. */
export const useToastClearance = (): number =>
  useBarHeights((heights) => Math.max(0, ...Object.values(heights)));

/** Returns a toast's `onLayout`. */
export const useMeasuredToast = () => useReportedHeight(useToastHeights);

/** The room that the toasts on show take up, with the gaps between them. */
export const useToastsHeight = (): number =>
  useToastHeights((heights) => Object.values(heights).reduce((sum, one) => sum + one + space.s, 0));
