import { registerRootComponent } from 'expo';
import { createApp } from '../src/application/create-app';
import { browserPorts } from '../src/platform/browser/ports';
import { registerServiceWorker } from '../src/platform/browser/service-worker';
import { warmUpWhenReady } from '../src/platform/browser/warm-up';
import { Root } from '../src/ui/Root';

const ports = browserPorts();
const launch = createApp(ports);
registerRootComponent(() => <Root launch={launch} />);
registerServiceWorker();
warmUpWhenReady(launch, ports.clock);
