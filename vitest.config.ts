import { defineConfig } from 'vitest/config';

const { TEST_POSTGRES_URL } = process.env;
const patient = { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 30_000 } } };
const server = { ...patient, include: ['apps/server/**/*.test.ts'] };

const projects = [
  { ...patient, name: 'domain', include: ['packages/domain/**/*.test.ts'] },
  { ...server, name: 'server' },
  { ...patient, name: 'browser', include: ['e2e/**/*.test.ts'] },
];
const onPostgres = {
  ...server,
  name: 'server-postgres',
  // These never touch a database.
  exclude: ['apps/server/src/import/{formats,providers,duplicates,categorize}/**'],
  env: { TEST_ON_POSTGRES: TEST_POSTGRES_URL },
};

export default defineConfig({
  test: { projects: [...projects, ...(TEST_POSTGRES_URL ? [onPostgres] : [])].map((test) => ({ test })) },
});
