import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { LedgerWrite } from '../../../ledger/ledgers';
import { Documents } from '../../../platform/db/documents';
import type { Services } from '../../../services';

/** A hash of what was said, which holds no payee or amount, and the record that it was said of. */
type Mark = [hash: string, id: string];

const MOST_MARKS = 2000;
const HASH_LENGTH = 16;

const documentsOf = (services: Services): Documents<Mark[]> => new Documents(services, 'alerts told');

/**
 * What a user has been told on one topic. A file that is undone and added again brings the same facts under
 * new ids, and a task runs again if the server dies just after its write.
 */
export class Told {
  private constructor(
    private readonly services: Services,
    private readonly write: LedgerWrite,
    private readonly name: string,
    private readonly marks: Mark[],
  ) {}

  static async open(services: Services, write: LedgerWrite, topic: string): Promise<Told> {
    const name = `${write.userId} ${topic}`;
    return new Told(services, write, name, (await documentsOf(services).find(name))?.value ?? []);
  }

  ids(): Set<string> {
    return new Set(this.marks.map(([, id]) => id));
  }

  /** Returns the records whose facts are untold, and marks them as told once the write is stored. */
  takeNew<Item extends { id: string }>(
    kind: 'transaction' | 'recurringCharge',
    items: readonly Item[],
    factsOf: (item: Item) => string,
  ): Item[] {
    if (items.length === 0) return [];
    const { services, write, name, marks } = this;
    const added: Mark[] = [];
    const earlier = new Map<string, Mark[]>();
    for (const mark of marks) addToGroup(earlier, mark[0], mark);

    const untold = items.filter((item) => {
      const hash = services.vault.hash('told', `${name} ${factsOf(item)}`).slice(0, HASH_LENGTH);
      // A like record that is still there is another one, such as a second purchase on the same day.
      const mark = earlier.get(hash)?.find(([, id]) => id === item.id || !write.draft.get(kind, id));
      if (mark) mark[1] = item.id;
      else added.push([hash, item.id]);
      return !mark;
    });
    const kept = [...marks, ...added].slice(-MOST_MARKS);
    write.alongside((db) => documentsOf(services).save(db, write.userId, name, kept));
    return untold;
  }
}
