import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.mjs';
import { fingerprintOf, readStamp, writeStamp } from './stamps.mjs';

const PACKAGES_STAMP = 'node_modules/.cache/installed-packages';
const NODE_STAMP = 'node_modules/.cache/installed-for-node';
/** Overrides what an outer `npm install --global` passes down. */
const HERE = ['--global=false', `--prefix=${ROOT}`];

/** Installs the locked packages, unless they are there already for this version of Node. */
export function install() {
  const packages = fingerprintOf(['package-lock.json']);
  if (readStamp(PACKAGES_STAMP) !== packages) {
    const isFresh = !existsSync(join(ROOT, 'node_modules/.package-lock.json'));
    console.error(
      isFresh ? 'Installing packages. The first time takes a few minutes…' : 'Checking packages…',
    );
    const command = isFresh ? ['ci'] : ['install', '--no-save'];
    run('npm', [...command, ...HERE, '--include=dev', '--no-audit', '--no-fund', '--loglevel=error'], {
      output: 2,
    });
    writeStamp(PACKAGES_STAMP, packages);
  }
  const node = process.versions.modules;
  if ((readStamp(NODE_STAMP) ?? node) !== node) {
    console.error('Rebuilding SQLite for this version of Node…');
    run('npm', ['rebuild', 'better-sqlite3', ...HERE], { output: 2 });
  }
  writeStamp(NODE_STAMP, node);
}
