import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { findProgram } from './run.mjs';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
/** PostgreSQL refuses to run as root, so then it runs as `nobody`. */
const OWNER = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : {};

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function acceptsConnections(port) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Runs a server until this process ends, and then deletes its folder. */
async function serve(program, args, folder, isReady, options = {}) {
  const child = spawn(program, args, { stdio: 'ignore', cwd: folder, ...options });
  child.unref();
  process.once('exit', () => {
    child.kill('SIGQUIT');
    rmSync(folder, { recursive: true, force: true, maxRetries: 10 });
  });
  for (let tries = 0; tries < 300; tries += 1) {
    if (await isReady()) return;
    await sleep(100);
  }
  throw new Error(`${program} did not start`);
}

/** A scratch PostgreSQL on loopback, if one is installed. Returns the settings that tests read. */
export async function startPostgres() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const folders = versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin'));
  const [initdb, postgres, isReady] = ['initdb', 'postgres', 'pg_isready'].map((name) =>
    findProgram(name, folders),
  );
  if (!initdb || !postgres) return undefined;
  const folder = mkdtempSync(join(tmpdir(), 'savings-rate-postgres-'));
  if (OWNER.uid) chownSync(folder, OWNER.uid, OWNER.gid);
  spawnSync(initdb, ['-D', folder, '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--no-sync'], {
    cwd: folder,
    ...OWNER,
  });
  const address = ['-h', '127.0.0.1', '-p', String(await freePort())];
  const args = ['-D', folder, ...address, '-k', '', '-N', '300', '-c', 'fsync=off'];
  await serve(postgres, args, folder, () => spawnSync(isReady, address).status === 0, OWNER);
  return { TEST_POSTGRES_URL: `postgres://test@127.0.0.1:${address[3]}/postgres` };
}

/** A scratch S3-compatible bucket on loopback, if an rclone that can serve one is installed. */
export async function startBucket() {
  const rclone = findProgram('rclone');
  if (!rclone || !String(spawnSync(rclone, ['serve', '--help']).stdout).match(/^\s+s3\s/m)) return undefined;
  const folder = mkdtempSync(join(tmpdir(), 'savings-rate-s3-'));
  mkdirSync(join(folder, 'bucket'));
  const port = await freePort();
  const args = ['serve', 's3', folder, '--addr', `127.0.0.1:${port}`, '--auth-key', 'test,secret'];
  await serve(rclone, args, folder, () => acceptsConnections(port), { env: { HOME: folder } });
  return { TEST_S3_URL: `http://127.0.0.1:${port}/bucket`, TEST_S3_FOLDER: join(folder, 'bucket') };
}
