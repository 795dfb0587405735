import type { Transaction } from '@savings-rate/domain/records/transaction';
import type {
  BankProvider,
  ChangePage,
  Connection,
  ProviderAccount,
  ProviderRow,
  Webhook,
} from '../import/providers/provider';
import { providersOf } from '../import/providers/providers';
import { connectBank } from '../features/links/connect';
import type { TestServer } from './testServer';
import { call, type Reply, type TestUser } from './testUser';

type ScriptedPage = Partial<Pick<ChangePage, 'added' | 'modified' | 'removedIds'>>;

export const CHECKING: ProviderAccount = {
  id: 'chk',
  name: 'Everyday',
  mask: '1111',
  type: 'checking',
  currency: 'USD',
};
export const CARD: ProviderAccount = {
  id: 'card',
  name: 'Rewards',
  mask: '2222',
  type: 'credit',
  currency: 'USD',
};

/** A purchase from checking, unless the fields say otherwise. */
export function aRow(id: string, fields: Partial<ProviderRow> = {}): ProviderRow {
  const purchase = { date: '2026-11-20', amountCents: 1000, currency: 'USD', description: `SHOP ${id}` };
  return { id, accountId: CHECKING.id, pendingId: null, ...purchase, ...fields };
}

export async function transactionsOf(user: TestUser): Promise<Transaction[]> {
  return (await user.sync())
    .all('transaction')
    .toSorted((a, b) => a.description.localeCompare(b.description));
}

/** A provider that says what a test tells it to. Its cursor is the number of pages read. */
export class ScriptedBank implements BankProvider {
  readonly name = 'scripted';
  itemId = 'item-1';
  listed = [CHECKING, CARD];
  pages: ScriptedPage[] = [];
  readonly revokedItemIds: string[] = [];
  readonly askedCursors: (string | undefined)[] = [];
  /** Runs before each page is given, to delay it or to throw. */
  beforePage: (index: number) => unknown = () => undefined;

  constructor(private readonly server: TestServer) {
    this.joinServer(server);
  }

  joinServer({ services }: TestServer): void {
    providersOf(services).set(this.name, this);
  }

  async link(user: TestUser, linkId?: string): Promise<string> {
    const linked = await connectBank(this.server.services, {
      userId: user.id,
      provider: this.name,
      handoff: '',
      linkId,
    });
    await linked.sync;
    return linked.linkId;
  }

  /** The next login gets a new item and new account ids, and starts with these pages. */
  renumber(pages: ScriptedPage[]): void {
    this.itemId += '+';
    this.listed = this.listed.map((account) => ({ ...account, id: `${account.id}+` }));
    this.pages = pages;
  }

  /** Sends a webhook over HTTP, and waits for the work that it starts. */
  async announce(signature = 'good'): Promise<Reply> {
    const reply = await call(`${this.server.url}/webhooks/${this.name}`, 'POST', this.itemId, { signature });
    await this.server.services.runner.runDue();
    return reply;
  }

  async connect(): Promise<Connection> {
    const institution = { institutionId: 'scripted', institutionName: 'Scripted Bank' };
    return { itemId: this.itemId, accessToken: `secret-token-${this.itemId}`, ...institution };
  }

  async accounts(): Promise<ProviderAccount[]> {
    return this.listed;
  }

  async changes(_: Connection, cursor: string | undefined): Promise<ChangePage> {
    const index = Number(cursor ?? 0);
    const page = { added: [], modified: [], removedIds: [], ...this.pages[index] };
    const next = Math.min(index + 1, this.pages.length);
    const hasMore = next < this.pages.length;
    this.askedCursors.push(cursor);
    await this.beforePage(index);
    return { ...page, cursor: String(next), hasMore };
  }

  async revoke({ itemId }: Connection): Promise<void> {
    this.revokedItemIds.push(itemId);
  }

  async itemOfWebhook({ body, headers }: Webhook): Promise<string | undefined> {
    return headers.signature === 'good' ? (JSON.parse(body) as string) : undefined;
  }
}
