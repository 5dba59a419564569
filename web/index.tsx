import { registerRootComponent } from 'expo';
import { createApp } from '../src/application/create-app';
import { browserPorts } from '../src/platform/browser/ports';
import { Root } from '../src/ui/Root';

const launch = createApp(browserPorts());
registerRootComponent(() => <Root launch={launch} />);

// Lets the app open with no network. A private window may have none, and then needs the network.
navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
