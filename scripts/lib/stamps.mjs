import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './run.mjs';

const NOT_SOURCE =
  /^(node_modules|\.expo|dist|android|ios|fixtures)$|\.test\.tsx?$|-env\.d\.ts$|\.tsbuildinfo$/;

/** The files at or under a path of the project, less tests and what tools leave there. */
export function sourcesIn(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => sourcesIn(`${path}/${name}`));
}

export function fingerprintOf(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(sourcesIn)) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

export function readStamp(path) {
  return existsSync(join(ROOT, path)) ? readFileSync(join(ROOT, path), 'utf8') : undefined;
}

export function writeStamp(path, value) {
  mkdirSync(dirname(join(ROOT, path)), { recursive: true });
  writeFileSync(join(ROOT, path), value);
}
