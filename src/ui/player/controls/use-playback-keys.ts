import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { App } from '../../../application/app';
import { PIANO_VOLUME_LIMITS } from '../../../music/profile';
import { useApp } from '../../app-context';
import { chosenInstrument } from '../../output/use-outputs';
import { SEEK_NUDGE_S } from './SeekBar';

const KEEPS_EVERY_KEY = 'input, textarea, select, [contenteditable], [aria-modal=true]';
const KEEPS_ARROWS = '[role=slider], [role=radio]';
const KEEPS_SPACE =
  'button, a, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox]';

function nudgeVolume({ outputs }: App, steps: number): void {
  const instrument = chosenInstrument(outputs.state.getState());
  if (!instrument) return;
  const pct = instrument.pianoVolumePct + steps * PIANO_VOLUME_LIMITS.step;
  outputs.setPianoVolume(instrument.id, pct);
}

// Plain Up and Down are left to scroll the lists.
const COMMANDS: Readonly<Record<string, (app: App) => void>> = {
  ' ': ({ player }) => player.toggle(),
  ArrowLeft: ({ player }) => player.seek(player.positionMs() - SEEK_NUDGE_S * 1000),
  ArrowRight: ({ player }) => player.seek(player.positionMs() + SEEK_NUDGE_S * 1000),
  'Shift+ArrowLeft': ({ player }) => player.previous(),
  'Shift+ArrowRight': ({ player }) => player.next(),
  'Shift+ArrowUp': (app) => nudgeVolume(app, 1),
  'Shift+ArrowDown': (app) => nudgeVolume(app, -1),
};

/** A control that has the focus only because it was `clicked` is not waiting for Space. */
function isMeantFor(focused: Element, key: string, clicked: boolean): boolean {
  if (focused.closest(KEEPS_EVERY_KEY)) return true;
  return key === ' ' ? !clicked && focused.matches(KEEPS_SPACE) : focused.matches(KEEPS_ARROWS);
}

/** In a browser, Space and the arrows control playback wherever nothing else has a use for them. */
export function usePlaybackKeys(): void {
  const app = useApp();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    let clicked = false;
    // `:focus-visible` is checked as the focus arrives, since by the time of a key press it always
    // matches.
    function onFocus({ target }: FocusEvent) {
      clicked = target instanceof Element && !target.matches(':focus-visible');
    }
    function onKeyDown(event: KeyboardEvent) {
      const { key, target } = event;
      const command = COMMANDS[event.shiftKey ? `Shift+${key}` : key];
      if (!command || event.altKey || event.ctrlKey || event.metaKey) return;
      if (app.player.state.getState().songId === undefined) return;
      if (target instanceof Element && isMeantFor(target, key, clicked)) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat || key !== ' ') command(app);
    }
    document.addEventListener('focusin', onFocus);
    document.addEventListener('keydown', onKeyDown, true);
    return () => {
      document.removeEventListener('focusin', onFocus);
      document.removeEventListener('keydown', onKeyDown, true);
    };
  }, [app]);
}
