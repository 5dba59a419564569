import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { leftOutByPianoOnly, placesOf, possiblePlaces, withPlace } from '../../../music/band';
import { type Band, DEVICE_SOUND_PROFILE } from '../../../music/profile';
import type { Part } from '../../../music/score';
import { formatCount } from '../../../runtime/counting';
import { useApp } from '../../app-context';
import { Button } from '../../components/controls/Button';
import { Choice } from '../../components/controls/Choice';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { chosenInstrument, useOutputs } from '../../output/use-outputs';
import { space } from '../../theme';
import { usePlayer } from '../use-player';

/** A file may have thousands of parts, and drawing them all at once would hold up the music. */
const PARTS_AT_A_TIME = 16;

const PLACES = [
  { value: 'keys', label: 'Keys' },
  { value: 'speakers', label: 'Speakers' },
] as const;

/** Which of the current song's parts play, and whether on the keys or through the speakers. */
export function Parts() {
  const { player } = useApp();
  const parts = usePlayer((now) => now.parts);
  const choices = usePlayer((now) => now.adjustments);
  const leadParts = usePlayer((now) => now.arrangement?.leadParts) ?? [];
  const profile = useOutputs((now) => chosenInstrument(now)?.profile) ?? DEVICE_SOUND_PROFILE;
  const [shown, setShown] = useState(PARTS_AT_A_TIME);
  if (parts.length < 2) return null;

  const placeOf = placesOf(parts, leadParts, profile, choices);
  const usualPlaceOf = placesOf(parts, leadParts, profile, { mutedParts: [] });
  const isBand = leftOutByPianoOnly(parts);
  // A part that is put back in its usual place follows the instrument's setting again.
  const move = (part: Part, place: Band): void =>
    player.adjust(withPlace(choices, part.id, place === usualPlaceOf(part) ? undefined : place));

  return (
    <>
      <SectionHeading title="Parts" />
      {parts.some(isBand) && (
        <SwitchRow
          title="Piano parts only"
          detail={
            parts.some(({ kind }) => kind === 'piano')
              ? 'Leaves out the other instruments'
              : 'This file has none, so only drums are left out'
          }
          value={choices.pianoPartsOnly ?? false}
          onChange={(pianoPartsOnly) => player.adjust({ pianoPartsOnly })}
        />
      )}
      {parts.slice(0, shown).map((part) => (
        <PartRow
          key={part.id}
          part={part}
          place={placeOf(part)}
          usualPlace={usualPlaceOf(part)}
          possible={possiblePlaces(part, profile)}
          hasKeys={profile.kind !== 'general-midi'}
          isLeftOut={choices.pianoPartsOnly === true && isBand(part)}
          onMove={(place) => move(part, place)}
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

interface PartRowProps {
  part: Part;
  place: Band;
  usualPlace: Band;
  possible: readonly Band[];
  hasKeys: boolean;
  /** "Piano parts only" leaves it out, whatever its own switch says. */
  isLeftOut: boolean;
  onMove(place: Band): void;
}

function PartRow({ part, place, usualPlace, possible, hasKeys, isLeftOut, onMove }: PartRowProps) {
  const placeWhenOn = usualPlace === 'off' ? possible[0] : usualPlace;
  let detail = formatCount(part.noteCount, 'note');
  if (!placeWhenOn) detail = `${part.isKit ? 'Drums' : 'Sound effects'} never reach the keys`;
  else if (isLeftOut) detail = 'Left out by Piano parts only';
  else if (hasKeys && !possible.includes('keys')) detail += ', on the speakers';

  return (
    <>
      <SwitchRow
        title={part.name}
        detail={detail}
        disabled={!placeWhenOn || isLeftOut}
        value={place !== 'off'}
        onChange={(on) => onMove(on && placeWhenOn ? placeWhenOn : 'off')}
      />
      {/* These stay while the part is off, so that the rows below do not move under a finger. */}
      {possible.length > 1 && !isLeftOut && (
        <View style={styles.places}>
          <Choice<Band>
            chips
            label={`Where ${part.name} plays`}
            options={PLACES}
            value={place}
            onChange={onMove}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  places: { paddingHorizontal: space.margin, paddingBottom: space.m },
});
