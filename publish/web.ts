import path from 'node:path';
import { runCommand } from './command';
import { buildWebApp } from './web-app';

runCommand(() => buildWebApp('web', path.join(__dirname, '../web/dist')));
