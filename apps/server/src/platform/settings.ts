import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';

/** Something that the operator must put right. It is shown as one line, without a stack. */
export class SetupError extends Error {}

const wholeNumber = (least: number, most: number): z.ZodType<number, unknown> =>
  z.coerce.number().refine((value) => Number.isInteger(value) && value >= least && value <= most);
const address = (protocol: RegExp): z.ZodURL => z.url({ protocol });
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3000).describe('a port number (default 3000)'),
  HOST: z.string().default('127.0.0.1').describe('the address to listen on (default 127.0.0.1)'),
  DATA_DIR: z
    .string()
    .default(() => envPaths('savings-rate', { suffix: '' }).data)
    .describe('the folder for the database, key and backups (default: your data folder)'),
  KEY_FILE: z.string().optional().describe('the encryption key’s file (default: secret.key in DATA_DIR)'),
  DATABASE_URL: address(/^postgres(ql)?$/)
    .optional()
    .describe('a postgres:// address, in place of SQLite'),
  AUTH_RATE_LIMIT: wholeNumber(1, 1e9)
    .default(10)
    .describe('a number of sign-ups and sign-ins a minute from one address (default 10)'),
  SIGN_UP: z
    .enum(['open', 'closed'])
    .default('open')
    .describe('open (the default), or closed to new accounts'),
  TRUST_PROXY: list
    .pipe(z.array(proxyAddress))
    .optional()
    .describe('your proxies’ IP addresses or ranges, separated by commas'),
  CORS_ORIGINS: list
    .pipe(z.array(address(/^https?$/)))
    .default([])
    .describe('other origins that serve the web app, separated by commas'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug (which logs requests), info, warn, error or silent'),
  SMTP_URL: address(/^smtps?$/)
    .optional()
    .describe('an smtp:// or smtps:// address that e-mail is sent through'),
  MAIL_FROM: z
    .string()
    .includes('@')
    .optional()
    .describe('the address that e-mail comes from, when SMTP_URL is set'),
  RATES_SOURCE: z.string().optional().describe('a file or URL of Bank of Canada exchange rates'),
  ADVICE_MODEL_URL: address(/^https?$/)
    .optional()
    .describe('the http(s) address of a chat-completions server that words the advice'),
  ADVICE_MODEL: z.string().optional().describe('the model to ask that server for'),
  BACKUP_OFFSITE: z.string().optional().describe('a second folder, or the URL of an S3-compatible bucket'),
  S3_ACCESS_KEY_ID: z.string().optional().describe('the bucket’s access key'),
  S3_SECRET_ACCESS_KEY: z.string().optional().describe('the bucket’s secret key'),
  S3_REGION: z.string().default('us-east-1').describe('the bucket’s region (default us-east-1)'),
});

export type Settings = z.infer<typeof settingsSchema> & {
  KEY_FILE: string;
  /** Keeps everything in memory, and offers a sample household. */
  demo: boolean;
};

export const SETTING_HELP: readonly (readonly [name: string, meaning: string])[] = Object.entries(
  settingsSchema.shape,
).map(([name, schema]) => [name, schema.description ?? '']);

export function readSettings(env: Readonly<Record<string, string | undefined>>, demo = false): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!result.success) {
    const name = String(result.error.issues[0]?.path[0]);
    // The value is left out of the message, as it may hold a password.
    throw new SetupError(`${name} must be ${new Map(SETTING_HELP).get(name)}.`);
  }
  const DATA_DIR = resolve(result.data.DATA_DIR);
  const KEY_FILE = resolve(result.data.KEY_FILE ?? join(DATA_DIR, 'secret.key'));
  return { ...result.data, DATA_DIR, KEY_FILE, demo };
}
