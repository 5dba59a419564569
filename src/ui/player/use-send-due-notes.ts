import { use } from 'react';
import { Platform } from 'react-native';
import { AppContext } from '../app-context';

/**
 * Web MIDI is fed from the thread that React renders on, and React cannot be paused in answering a
 * tap or a scroll. Called by every control, this lets notes go out in the middle of a long render.
 * It changes no state, so a render may repeat it or be thrown away.
 */
export function useSendDueNotes(): void {
  if (Platform.OS === 'web') use(AppContext)?.player.sendDueNotes();
}
