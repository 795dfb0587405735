import { refusal } from '@savings-rate/domain/common/refusal';
import { writeState } from '../db/state';
import { newId } from '../ids';
import type { Platform } from '../platform';
import type { App } from './app';
import { doneSchema } from './openApi';

/** With less, the next edit may not fit. */
const LEAST_FREE_BYTES = 1024 * 1024;

export function serveHealth(app: App, { database, db }: Platform): void {
  const schema = { summary: 'Answers 200 when the server can store an edit', response: { 200: doneSchema } };
  app.get('/health', { config: { access: 'public' }, schema }, async () => {
    if ((await database.freeBytes()) < LEAST_FREE_BYTES) {
      throw refusal('disk_full', 'The server’s disk is full.', 'Le disque du serveur est plein.', 503);
    }
    await writeState(db, 'health', newId());
    return {};
  });
}
