#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { backup, restore } from './commands/backup';
import { resetCode } from './commands/resetCode';
import { serve } from './commands/serve';
import { readSettings, SETTING_HELP, SetupError } from './platform/settings';
import { VERSION } from './platform/version';

const HELP = `Usage: savings-rate [command]

Commands:
  (none)                 Serve the API and the web app
  demo                   Serve in memory, with a sample household; nothing is kept
  backup                 Write an encrypted backup now, and print its path
  restore FILE           Load a backup into an empty database
  reset-code EMAIL       Print a code that resets this account’s password

Options:
  --overwrite            Let restore replace the data that the database has
  --help, --version

Settings, from the environment:
${SETTING_HELP.map(([name, meaning]) => `  ${name.padEnd(22)} ${meaning}`).join('\n')}`;

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      overwrite: { type: 'boolean', default: false },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(VERSION);

  const [command, argument, ...extra] = positionals;
  const settings = readSettings(process.env, command === 'demo');
  if (argument === undefined) {
    if (command === undefined || command === 'demo') return serve(settings);
    if (command === 'backup') return backup(settings);
  } else if (extra.length === 0) {
    if (command === 'restore') return restore(settings, argument, values.overwrite);
    if (command === 'reset-code') return resetCode(settings, argument);
  }
  throw new SetupError(`“${positionals.join(' ')}” is not a whole command. See savings-rate --help.`);
}

try {
  await run();
} catch (error) {
  // System, database and argument errors have a code, and a message that names the cause.
  const isExplained = error instanceof SetupError || (error instanceof Error && 'code' in error);
  console.error(isExplained ? error.message : error);
  process.exit(1);
}
