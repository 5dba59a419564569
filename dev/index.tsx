import { registerRootComponent } from 'expo';
import { createApp } from '../src/application/create-app';
import { browserPorts } from '../src/platform/browser/ports';
import { browserMixer } from '../src/platform/browser/sound/mixer';
import { Root } from '../src/ui/Root';
import { withVirtualPiano } from './virtual-piano/virtual-piano';
import { WithPianoPanel } from './virtual-piano/WithPianoPanel';

const ports = browserPorts();
const { midi, piano } = withVirtualPiano(ports.midi, ports.clock, browserMixer(ports.files));
const launch = createApp({ ...ports, midi });

registerRootComponent(() => (
  <WithPianoPanel piano={piano}>
    <Root launch={launch} />
  </WithPianoPanel>
));
