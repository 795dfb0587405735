// Runs the server and Expo's development server, both reloading on change. With --phones, both are open to
// this network.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { watch } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { build } from './lib/build.mjs';
import { devSetup } from './lib/devSetup.mjs';
import { install } from './lib/install.mjs';
import { COMMANDS, ROOT } from './lib/run.mjs';

const SETTLE_MS = 150;
const { values } = parseArgs({ options: { phones: { type: 'boolean', default: false } } });
const { serverEnv, expoArgs, expoEnv } = devSetup(process.env, values);

install();
await build();

let server;
async function restartServer() {
  await build(['server']);
  if (server?.kill()) await once(server, 'exit');
  server = spawn(process.execPath, [join(ROOT, 'dist/server/cli.js')], {
    env: serverEnv,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

let restarts = restartServer();
let timer;
for (const folder of ['apps/server/src', 'packages/domain/src']) {
  watch(join(ROOT, folder), { recursive: true }, () => {
    clearTimeout(timer);
    // esbuild has printed the error, and the last good server goes on.
    timer = setTimeout(() => (restarts = restarts.then(restartServer).catch(() => undefined)), SETTLE_MS);
  });
}

const expo = spawn(process.execPath, [COMMANDS.expo, ...expoArgs], {
  cwd: join(ROOT, 'apps/mobile'),
  env: expoEnv,
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
await once(expo, 'exit');
server?.kill();
process.exit();
