import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';
import type { Notice } from '../../application/app';
import { useApp } from '../app-context';
import { Toast } from './Toast';

const SHOWN_MS = 6000;
/** Reaching a button takes longer than reading. */
const SHOWN_WITH_ACTION_MS = 10_000;
/** How many errors and offers of Undo can be on show at once. A further one pushes the oldest out. */
const MOST_LASTING = 3;
/** One confirmation can show beside the lasting toasts. */
export const MOST_TOASTS = MOST_LASTING + 1;

const isConfirmation = ({ tone, action }: Notice) => tone === 'info' && !action;

/**
 * Decides how long each toast stays. That is not left to sonner-native, which never restarts the
 * timer of a toast that was tapped, and does not report a toast that newer ones pushed out.
 */
function createToastStack() {
  const shown = new Map<
    string | number,
    { notice: Notice; timer: ReturnType<typeof setTimeout> }
  >();

  function end(id: string | number, { actionChosen = false } = {}): void {
    const entry = shown.get(id);
    if (!entry) return;
    shown.delete(id);
    clearTimeout(entry.timer);
    toast.dismiss(id);
    if (actionChosen) entry.notice.action?.run();
    entry.notice.onGone?.();
  }

  function makeRoomFor(next: Notice): void {
    for (const [id, { notice }] of [...shown]) if (isConfirmation(notice)) end(id);
    if (isConfirmation(next)) return;
    for (const id of [...shown.keys()].slice(0, 1 - MOST_LASTING)) end(id);
  }

  return {
    show(notice: Notice): void {
      makeRoomFor(notice);
      AccessibilityInfo.announceForAccessibility(notice.text);
      const dismiss = () => end(id);
      const id = toast.custom(
        <Toast
          notice={notice}
          onAction={() => end(id, { actionChosen: true })}
          onDismiss={dismiss}
        />,
        { duration: Infinity, onDismiss: dismiss },
      );
      const timer = setTimeout(dismiss, notice.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
      shown.set(id, { notice, timer });
    },
    clear(): void {
      for (const id of [...shown.keys()]) end(id);
    },
  };
}

/** Makes a toast of each notice. */
export function useNoticeToasts(): void {
  const { notices } = useApp();
  useEffect(() => {
    const stack = createToastStack();
    const stopListening = notices.onNotice(stack.show);
    return () => {
      stopListening();
      stack.clear();
    };
  }, [notices]);
}
