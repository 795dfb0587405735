// npm runs this before it packs the project, which an install from git does too, and after each install in
// the checkout. Only packing needs a build: `npm start` makes its own.
import { resolve, sep } from 'node:path';
import { build } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { ROOT } from './lib/run.mjs';

const { npm_command: command, INIT_CWD: calledFrom = ROOT } = process.env;
const isOwnInstall =
  !['pack', 'publish'].includes(command) && (resolve(calledFrom) + sep).startsWith(ROOT + sep);

if (!isOwnInstall) {
  install();
  await build();
}
