import type { AlertText } from '@savings-rate/domain/alerts/wording';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { Channel } from '@savings-rate/domain/records/alerts';
import type { LedgerWrite } from '../../../ledger/ledgers';
import { Documents } from '../../../platform/db/documents';
import type { Services } from '../../../services';
import { notify } from '../../notifier/notify';

/** A hash of a record's facts, so that no payee or amount is kept, and the record's id. */
type Told = [hash: string, id: string];

const MOST_REMEMBERED = 2000;
const HASH_LENGTH = 16;

interface Alert<Item> {
  topic: string;
  channels: readonly Channel[];
  kind: 'transaction' | 'recurringCharge';
  find(toldIds: ReadonlySet<string>): readonly Item[];
  /** What makes a record the same news under another id. */
  factsOf(item: Item): string;
  textOf(items: readonly Item[]): AlertText;
}

/**
 * Sends one message about the records that the user has not been told of. A file that is undone and added again
 * brings the same facts under new ids, and a task runs again if the server dies just after its write.
 */
export async function alertOnce<Item extends { id: string }>(
  services: Services,
  write: LedgerWrite,
  { topic, channels, kind, find, factsOf, textOf }: Alert<Item>,
): Promise<void> {
  const documents = new Documents<Told[]>(services, 'alerts told');
  const name = `${write.userId} ${topic}`;
  const told = (await documents.find(name))?.value ?? [];
  const items = find(new Set(told.map(([, id]) => id)));
  if (items.length === 0) return;
  const byHash = new Map<string, Told[]>();
  for (const each of told) addToGroup(byHash, each[0], each);

  const untold = items.filter((item) => {
    const hash = services.vault.hash('told', `${name} ${factsOf(item)}`).slice(0, HASH_LENGTH);
    // A like record that is still there is another one, such as a second purchase on the same day.
    const earlier = byHash.get(hash)?.find(([, id]) => id === item.id || !write.draft.get(kind, id));
    if (earlier) earlier[1] = item.id;
    else told.push([hash, item.id]);
    return !earlier;
  });
  write.alongside((db) => documents.save(db, write.userId, name, told.slice(-MOST_REMEMBERED)));
  if (untold.length > 0) notify(services, write, { topic, channels, ...textOf(untold) });
}
