// Installs what the tests need and runs them all. With arguments, runs only Vitest, and passes them to it.
import { join } from 'node:path';
import { installBrowser } from './lib/browser.mjs';
import { build } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { COMMANDS, ROOT, run } from './lib/run.mjs';
import { startBucket, startPostgres } from './lib/services.mjs';

const isFaultRun = process.argv.includes('--faults');
const filters = isFaultRun ? ['e2e/operating/faults'] : process.argv.slice(2);
install();
await installBrowser();
await build();

const postgres = await startPostgres();
const bucket = await startBucket();
const skipped = [
  !postgres && 'the tests on PostgreSQL, which is not installed',
  !bucket && 'the offsite test on an S3 bucket, which needs rclone 1.65 or later',
].filter(Boolean);
if (skipped.length > 0 && process.env.REQUIRE_ALL_TESTS)
  throw new Error(`Cannot run ${skipped.join(', nor ')}.`);

if (filters.length === 0) run(process.execPath, [COMMANDS.jest], { cwd: join(ROOT, 'apps/mobile') });
run(process.execPath, [COMMANDS.vitest, 'run', ...filters], {
  env: { ...postgres, ...bucket, ...(isFaultRun && { KILLS: '100' }) },
});
for (const what of skipped) console.log(`Skipped ${what}.`);
