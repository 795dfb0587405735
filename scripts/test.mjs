// Installs what the tests need and runs them all.
import { join } from 'node:path';
import { installBrowser } from './lib/browser.mjs';
import { build } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { COMMANDS, ROOT, run } from './lib/run.mjs';

install();
await installBrowser();
await build();

run(process.execPath, [COMMANDS.jest], { cwd: join(ROOT, 'apps/mobile') });
run(process.execPath, [COMMANDS.vitest, 'run']);
