import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { COMMANDS, EXPO_ENV, ROOT } from '../../scripts/lib/run.mjs';

const run = promisify(execFile);

/** Inside the project, so that its packages resolve. */
function scratchBeside(folder: string): string {
  mkdirSync(join(ROOT, folder, '.expo'), { recursive: true });
  const scratch = mkdtempSync(join(ROOT, folder, '.expo/scratch-'));
  onTestFinished(() => rmSync(scratch, { recursive: true }));
  return scratch;
}

test('the generated native projects have what the app needs to start and to pick a file', async () => {
  // Prebuild rewrites package.json, so it runs on a copy.
  const cwd = scratchBeside('apps/mobile');
  for (const name of ['package.json', 'app.config.js', 'index.ts', 'assets', 'src/theme/palettes.json'])
    cpSync(join(ROOT, 'apps/mobile', name), join(cwd, name), { recursive: true });
  const env = { ...process.env, ...EXPO_ENV, CI: '1', APP_ID: 'org.example.savings' };
  await run(process.execPath, [COMMANDS.expo, 'prebuild', '--no-install'], { cwd, env });
  const read = (path: string) => readFileSync(join(cwd, path), 'utf8');

  const usageTexts = ['Camera', 'Microphone', 'FaceID'].map((use) => `NS${use}UsageDescription`);
  for (const key of ['UIApplicationSceneManifest', ...usageTexts])
    expect(read('ios/SavingsRate/Info.plist')).toContain(`<key>${key}</key>`);
  for (const key of usageTexts)
    expect(read('ios/SavingsRate/Supporting/fr.lproj/InfoPlist.strings')).toContain(key);
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
  expect(read('android/app/build.gradle')).toContain("applicationId 'org.example.savings'");
});

test.each(['packages/domain', 'apps/mobile'])(
  'the type check of %s refuses what Hermes lacks',
  async (folder) => {
    const cwd = scratchBeside(folder);
    writeFileSync(join(cwd, 'probe.ts'), 'export const sorted = [2, 1].toSorted();');
    writeFileSync(
      join(cwd, 'tsconfig.json'),
      JSON.stringify({ extends: '../../tsconfig.json', include: ['.'] }),
    );
    await expect(
      run(process.execPath, [join(ROOT, 'node_modules/typescript/bin/tsc')], { cwd }),
    ).rejects.toMatchObject({
      stdout: expect.stringContaining("'toSorted' does not exist"),
    });
  },
);
