import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

const LOOPBACK = '127.0.0.1';
const EVERY_INTERFACE = '0.0.0.0';

/** How `npm run dev` starts the server and Expo. Both stay on this computer unless phones are asked for. */
export function devSetup(env, { phones }) {
  const { HOST = phones ? EVERY_INTERFACE : LOOPBACK, PORT = '3000', APP_PORT = '8081' } = env;
  const { DATA_DIR = join(ROOT, '.dev-data') } = env;
  const outward = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = HOST === EVERY_INTERFACE ? (outward?.address ?? LOOPBACK) : HOST;
  const CORS_ORIGINS = ['localhost', address].map((host) => `http://${host}:${APP_PORT}`).join();
  const isLocal = [LOOPBACK, 'localhost'].includes(HOST);
  return {
    serverEnv: { ...env, HOST, PORT, DATA_DIR, CORS_ORIGINS },
    expoArgs: ['start', '--port', APP_PORT, isLocal ? '--localhost' : '--lan'],
    // Not offline, as builds are: Expo Go on an iPhone needs the command line to be signed in.
    expoEnv: { ...env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: `http://${address}:${PORT}` },
  };
}
