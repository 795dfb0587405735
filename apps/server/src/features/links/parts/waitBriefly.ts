import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

const LONGEST_WAIT_MS = 3000;

export const syncingSchema = z.object({
  syncing: z.boolean().describe('A slow bank is still being asked; its rows come with a later sync'),
});

/** Gives a sync a moment to end, so that a reply usually comes after its rows. A slow one goes on. */
export async function waitBriefly(sync: Promise<unknown> | undefined): Promise<{ syncing: boolean }> {
  const ended = Promise.resolve(sync).then(() => false);
  return { syncing: await Promise.race([ended, sleep(LONGEST_WAIT_MS, true, { ref: false })]) };
}
