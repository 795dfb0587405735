#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { serve } from './commands/serve';
import { readSettings, SETTING_HELP, SetupError } from './settings';
import { VERSION } from './version';

const HELP = `Usage: savings-rate [command]

Commands:
  (none)                 Serve the API and the web app
  demo                   Serve in memory, with a sample household; nothing is kept

Options:
  --help, --version

Settings, from the environment:
${SETTING_HELP.map(([name, meaning]) => `  ${name.padEnd(22)} ${meaning}`).join('\n')}`;

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(VERSION);
  const [command] = positionals;
  if (command === undefined || command === 'demo')
    return serve(readSettings(process.env, command === 'demo'));
  throw new SetupError(`There is no command “${positionals.join(' ')}”. See savings-rate --help.`);
}

try {
  await run();
} catch (error) {
  // System, database and argument errors have a code, and a message that names the cause.
  const isExplained = error instanceof SetupError || (error instanceof Error && 'code' in error);
  console.error(isExplained ? error.message : error);
  process.exit(1);
}
