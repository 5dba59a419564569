import { useState } from 'react';
import { View } from 'react-native';
import { size, space } from '../../theme';
import { useToastsHeight } from './toast-clearance';

/**
 * Ends a list, so that its last row can be scrolled above the toasts. It does not shrink when they
 * leave, since that would move the rows under a finger.
 */
export function ToastRoom() {
  const needed = useToastsHeight() + space.m;
  const [height, setHeight] = useState<number>(size.toastRoom);
  if (needed > height) setHeight(needed);
  return <View style={{ height }} />;
}
