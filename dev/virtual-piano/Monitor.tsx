import Eraser from 'lucide-react-native/icons/eraser';
import { useEffect, useRef, type CSSProperties } from 'react';
import { useStore } from 'zustand';
import { isStrike, type Message } from '../../src/music/message';
import { IconButton } from '../../src/ui/components/controls/IconButton';
import { palettes, size, space } from '../../src/ui/theme';
import { describeMessage } from './describe';
import { obeys, soundsOnSpeakers, type PianoState, type VirtualPiano } from './virtual-piano';

const colors = palettes.dark;

function lineOf(message: Message): HTMLElement {
  const line = document.createElement('div');
  line.textContent = describeMessage(message);
  if (soundsOnSpeakers(message)) line.style.color = colors.connected;
  else if (!obeys(message)) line.style.color = colors.outline;
  else if (isStrike(message)) line.style.color = colors.accent;
  return line;
}

/** Lines are added to the page directly: going over hundreds in React for each note would cost time. */
export function Monitor({ piano }: { piano: VirtualPiano }) {
  const linesRef = useRef<HTMLDivElement>(null);
  const empty = useStore(piano.state, (now) => now.receivedCount === 0);
  useEffect(() => {
    const lines = linesRef.current!;
    let shownCount = 0;
    function show({ received, receivedCount }: PianoState) {
      const fresh = received.slice(Math.max(0, received.length - (receivedCount - shownCount)));
      shownCount = receivedCount;
      lines.append(...fresh.map(lineOf));
      for (let extra = lines.childElementCount - received.length; extra > 0; extra--) {
        lines.firstChild!.remove();
      }
    }
    show(piano.state.getState());
    return piano.state.subscribe(show);
  }, [piano]);

  return (
    <>
      <div role="log" aria-label="MIDI monitor" aria-live="off" tabIndex={0} style={LOG}>
        <div ref={linesRef} style={LINES} />
      </div>
      {empty && (
        <div style={HINT}>Choose this piano under Output. What it receives shows here.</div>
      )}
      <IconButton
        label="Erase MIDI monitor"
        icon={Eraser}
        iconSize={size.smallIcon}
        color="textSoft"
        onPress={() => piano.clearMonitor()}
        style={ERASE}
      />
    </>
  );
}

const TYPE: CSSProperties = {
  padding: `${space.xs}px ${space.m}px`,
  font: '13px/18px ui-monospace, Menlo, Consolas, monospace',
  color: colors.textSoft,
};
const HINT: CSSProperties = { ...TYPE, position: 'absolute', marginRight: size.skip };
const LINES: CSSProperties = { flexGrow: 1 };
const ERASE = { position: 'absolute', top: 0, right: space.s } as const;
const LOG: CSSProperties = {
  ...TYPE,
  flex: 1,
  // A reversed column stays scrolled to the newest line by itself.
  display: 'flex',
  flexDirection: 'column-reverse',
  overflowY: 'auto',
  contain: 'strict',
  whiteSpace: 'nowrap',
  background: colors.page,
  colorScheme: 'dark',
  outlineOffset: -2,
};
