// Installs and builds what is missing or stale, then runs the `savings-rate` command with these arguments.
import { build } from './lib/build.mjs';
import { install } from './lib/install.mjs';

install();
await build();
await import('../dist/server/cli.js');
