import { cpSync, existsSync, readdirSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { COMMANDS, EXPO_ENV, ROOT, run } from './run.mjs';
import { fingerprintOf, readStamp, sourcesIn, writeStamp } from './stamps.mjs';

const WEB = join(ROOT, 'dist/web');
const LINK_PAGE = 'link-page';
const SHARED_SOURCES = ['package.json', 'package-lock.json', 'scripts/lib/build.mjs', 'packages/domain'];

/** Writes .br and .gz beside each text file, so that the server never compresses them. */
async function compressFilesIn(folder) {
  const names = readdirSync(folder, { recursive: true }).filter((name) =>
    /\.(js|css|html|svg|json)$/.test(name),
  );
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };
  await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      const bytes = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, brotli));
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}

async function buildServer() {
  const { build } = await import('esbuild');
  const workers = sourcesIn('apps/server/src').filter((path) => path.endsWith('.worker.ts'));
  for (const folder of ['dist/server', `dist/web/${LINK_PAGE}`]) {
    rmSync(join(ROOT, folder), { recursive: true, force: true });
  }
  const shared = { absWorkingDir: ROOT, bundle: true, logLevel: 'warning' };
  await build({
    ...shared,
    entryPoints: ['apps/server/src/cli.ts', ...workers],
    entryNames: '[name]',
    outdir: 'dist/server',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Native code cannot be bundled; these are the package's only dependencies.
    external: ['better-sqlite3', '@node-rs/argon2', 'pg-native'],
    banner: {
      js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
    },
  });
  await build({
    ...shared,
    entryPoints: ['apps/link-page/src/main.ts'],
    outdir: join(WEB, LINK_PAGE),
    minify: true,
    target: ['es2020', 'safari15'],
    loader: { '.woff2': 'file', '.svg': 'dataurl' },
    external: ['/fonts/*'],
  });
  await compressFilesIn(join(WEB, LINK_PAGE));
}

async function buildWeb() {
  const exported = join(ROOT, 'apps/mobile/dist');
  run(process.execPath, [COMMANDS.expo, 'export', '--platform', 'web', '--output-dir', exported], {
    cwd: join(ROOT, 'apps/mobile'),
    env: { ...EXPO_ENV, NODE_ENV: 'production' },
    output: 2,
  });
  await compressFilesIn(exported);
  for (const name of existsSync(WEB) ? readdirSync(WEB) : []) {
    if (name !== LINK_PAGE) rmSync(join(WEB, name), { recursive: true });
  }
  cpSync(exported, WEB, { recursive: true });
  rmSync(exported, { recursive: true });
}

const PARTS = {
  server: {
    title: 'the server',
    sources: ['apps/server/src', 'apps/link-page', 'apps/mobile/src/theme'],
    build: buildServer,
  },
  web: { title: 'the web app, which takes a minute or two', sources: ['apps/mobile'], build: buildWeb },
};

/** Builds the parts whose sources changed since they were last built. */
export async function build(names = Object.keys(PARTS)) {
  for (const name of names) {
    const part = PARTS[name];
    const fingerprint = fingerprintOf([...SHARED_SOURCES, ...part.sources]);
    if (readStamp(`dist/${name}.stamp`) === fingerprint) continue;
    console.error(`Building ${part.title}…`);
    await part.build();
    writeStamp(`dist/${name}.stamp`, fingerprint);
  }
}
