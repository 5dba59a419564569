import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useState } from 'react';
import { BAND_TEST_STEP_MS } from '../../../instruments/test-notes';
import { bandChannels } from '../../../music/band';
import type { OutputDevice } from '../../../storage/records';
import { useApp } from '../../app-context';
import { Button, ButtonRow } from '../../components/controls/Button';
import { useDialogs } from '../../components/sheets/DialogHost';
import { Sheet, SheetBody } from '../../components/sheets/Sheet';
import { ProgressBar } from '../../components/status/ProgressBar';
import { Text } from '../../components/Text';
import { usePlayer } from '../../player/use-player';
import { useInstrument } from '../use-instrument';
import { NotConnectedBanner } from './NotConnectedBanner';

type Stage = 'ready' | 'playing' | 'ask-keys' | 'ask-heard' | 'keys-moved' | 'unheard';

const wordsFor = (noteCount: number): Record<Exclude<Stage, 'playing'>, string> => ({
  ready: `Watch the keys and listen. The piano's speakers should play ${noteCount} notes, one on each of the band's channels, and no key should move.`,
  'ask-keys': 'Did any key move?',
  'ask-heard': `Did you hear all ${noteCount} notes? One of them may have been a drum.`,
  'keys-moved':
    'This piano plays other channels on its keys too, so a band would hammer them. The speakers will not be used.',
  unheard:
    'The speakers will not be used. If the piano has some, turn up their volume on the piano, and try again.',
});

export function SpeakerTestSheet({ deviceId }: { deviceId: string }) {
  const { device } = useInstrument(deviceId);
  return (
    <Sheet title="Test the Speakers">
      <NotConnectedBanner deviceId={deviceId} />
      <SheetBody>{device && <SpeakerTest device={device} />}</SheetBody>
    </Sheet>
  );
}

function SpeakerTest({ device: { id, profile } }: { device: OutputDevice }) {
  const { notices, outputs } = useApp();
  const { close } = useDialogs();
  const { status, change } = useInstrument(id);
  const musicIsOn = usePlayer((now) => now.playWhenReady);
  const [stage, setStage] = useState<Stage>('ready');
  const channels = bandChannels(profile);
  const connected = status === 'connected';

  function play() {
    outputs.playBandTest();
    setStage('playing');
  }
  function fail(reason: 'keys-moved' | 'unheard') {
    change({ bandTest: undefined });
    setStage(reason);
  }
  function pass() {
    change({ band: 'speakers', bandTest: { kind: profile.kind, channel: profile.channel } });
    notices.tell("The band now plays on the piano's speakers");
    close();
  }

  const keyMoved = <Button label="A Key Moved" onPress={() => fail('keys-moved')} />;

  if (stage === 'playing') {
    // A test that was cut off has not tried every channel.
    if (!connected || musicIsOn) setStage('ready');
    return (
      <>
        <TestProgress channels={channels} onEnd={() => setStage('ask-keys')} />
        {keyMoved}
      </>
    );
  }
  return (
    <>
      <Text variant={stage.startsWith('ask') ? 'label' : 'body'} aria-live="polite">
        {wordsFor(channels.length)[stage]}
      </Text>
      {stage === 'ask-keys' && (
        <ButtonRow>
          {keyMoved}
          <Button label="No Key Moved" onPress={() => setStage('ask-heard')} />
        </ButtonRow>
      )}
      {stage === 'ask-heard' && (
        <ButtonRow>
          <Button label="I Heard All" onPress={pass} />
          <Button label="Not All" onPress={() => fail('unheard')} />
        </ButtonRow>
      )}
      <Button
        kind={stage === 'ready' ? 'primary' : 'quiet'}
        icon={Play}
        label={stage === 'ready' ? 'Play Test Notes' : 'Play Again'}
        disabled={!connected}
        onPress={play}
      />
    </>
  );
}

function TestProgress({ channels, onEnd }: { channels: readonly number[]; onEnd(): void }) {
  const { player } = useApp();
  const [index, setIndex] = useState(0);
  const advance = useEffectEvent(() =>
    index + 1 < channels.length ? setIndex(index + 1) : onEnd(),
  );
  useEffect(() => {
    const timer = setInterval(() => advance(), BAND_TEST_STEP_MS);
    return () => {
      clearInterval(timer);
      // Pausing also ends the test notes, if the listener has left before the last of them.
      if (!player.state.getState().playWhenReady) player.pause();
    };
  }, [player]);
  return (
    <>
      <Text variant="label">Watch the keys and listen</Text>
      <ProgressBar label="Speaker test" fraction={(index + 1) / channels.length} />
      <Text color="textSoft">{`Note ${index + 1} of ${channels.length} · channel ${channels[index]! + 1}`}</Text>
    </>
  );
}
