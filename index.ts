import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createApp } from './src/application/create-app';
import { installGlobals } from './src/platform/phone/globals';
import { phonePorts } from './src/platform/phone/ports';
import { Root } from './src/ui/Root';

const ports = phonePorts();
installGlobals(ports.clock);
const launch = createApp(ports);

registerRootComponent(() => createElement(Root, { launch }));
