import { SAMPLE_PROVIDER } from '@savings-rate/domain/records/providers';
import type { SampleBankId } from '../import/providers/sample/banks';
import { connectBank } from '../features/links/connect';
import type { Server } from '../server';

/** Links a sample bank with its thirteen months up to the server's today, and returns the link's id. */
export async function linkSample(
  { services }: Server,
  user: { id: string },
  bank: SampleBankId = 'us',
): Promise<string> {
  const { linkId, sync } = await connectBank(services, {
    userId: user.id,
    provider: SAMPLE_PROVIDER,
    handoff: bank,
  });
  await sync;
  return linkId;
}
