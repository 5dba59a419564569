import { useState } from 'react';
import type { Part } from '../../music/arrangement';
import { pianoPartsOnly } from '../../music/parts';
import { useApp } from '../app-context';
import { Button } from '../components/Button';
import { SectionHeading } from '../components/SectionHeading';
import { SwitchRow } from '../components/SwitchRow';
import { formatCount } from '../format';
import { chosenInstrument, useOutputs } from '../output/use-outputs';
import { usePlayer } from './use-player';

/** A file may have thousands of parts, and drawing them all at once would hold up the music. */
const PARTS_AT_A_TIME = 16;

/** Which of the current song's parts play. */
export function Parts() {
  const { player } = useApp();
  const parts = usePlayer((now) => now.parts);
  const mutedParts = usePlayer((now) => now.adjustments.mutedParts);
  const playsDrums = useOutputs((now) => chosenInstrument(now)?.profile.kind === 'general-midi');
  const [shown, setShown] = useState(PARTS_AT_A_TIME);
  if (parts.length < 2) return null;

  const muted = new Set(mutedParts);
  const band = pianoPartsOnly(parts);
  const isUnplayable = (part: Part) => part.kind === 'drums' && !playsDrums;
  function setMuted(ids: readonly Part['id'][], mute: boolean) {
    const changed = new Set(ids);
    const others = mutedParts.filter((id) => !changed.has(id));
    player.adjust({ mutedParts: mute ? [...others, ...ids] : others });
  }
  const hasPiano = parts.some(({ kind }) => kind === 'piano');

  return (
    <>
      <SectionHeading title="Parts" />
      {band.length > 0 && (
        <SwitchRow
          title="Piano parts only"
          detail={
            hasPiano
              ? 'Leaves out the other instruments'
              : 'This file has none, so only drums are left out'
          }
          value={band.every((id) => muted.has(id))}
          onChange={(on) => setMuted(band, on)}
        />
      )}
      {parts.slice(0, shown).map((part) => (
        <SwitchRow
          key={part.id}
          title={part.name}
          detail={
            isUnplayable(part) ? 'Drums never reach a piano' : formatCount(part.noteCount, 'note')
          }
          disabled={isUnplayable(part)}
          value={!isUnplayable(part) && !muted.has(part.id)}
          onChange={(on) => setMuted([part.id], !on)}
        />
      ))}
      {parts.length > shown && (
        <Button
          kind="quiet"
          label="Show More Parts"
          onPress={() => setShown(shown + PARTS_AT_A_TIME)}
        />
      )}
    </>
  );
}
