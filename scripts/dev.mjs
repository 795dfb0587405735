// Runs the server and Expo's development server, both reloading on change and both open to phones on this
// network. HOST=127.0.0.1 keeps them to this computer.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { watch } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { build } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { COMMANDS, EXPO_ENV, ROOT } from './lib/run.mjs';

const SETTLE_MS = 150;
const {
  HOST = '0.0.0.0',
  PORT = '3000',
  APP_PORT = '8081',
  DATA_DIR = join(ROOT, '.dev-data'),
} = process.env;
const outward = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const address = HOST === '0.0.0.0' ? (outward?.address ?? '127.0.0.1') : HOST;
const CORS_ORIGINS = ['localhost', address].map((host) => `http://${host}:${APP_PORT}`).join();

install();
await build();

let server;
async function restartServer() {
  await build(['server']);
  if (server?.kill()) await once(server, 'exit');
  server = spawn(process.execPath, [join(ROOT, 'dist/server/cli.js')], {
    env: { ...process.env, HOST, PORT, DATA_DIR, CORS_ORIGINS },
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

const reach = address === '127.0.0.1' ? '--localhost' : '--lan';
const expo = spawn(process.execPath, [COMMANDS.expo, 'start', '--port', APP_PORT, reach], {
  cwd: join(ROOT, 'apps/mobile'),
  env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: `http://${address}:${PORT}` },
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
await once(expo, 'exit');
server?.kill();
process.exit();
