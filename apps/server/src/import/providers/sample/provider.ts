import { timingSafeEqual } from 'node:crypto';
import { addMonths, firstDayOf, monthOf, type Day } from '@savings-rate/domain/common/calendar';
import type { Locale } from '@savings-rate/domain/common/locale';
import { SAMPLE_PROVIDER } from '@savings-rate/domain/records/providers';
import { notFound } from '@savings-rate/domain/common/refusal';
import { Documents, type OwnedDocument } from '../../../platform/db/documents';
import { newId } from '../../../platform/ids';
import type { Services } from '../../../services';
import {
  LoginExpired,
  type BankProvider,
  type ChangePage,
  type Completion,
  type Connection,
  type ProviderAccount,
  type Webhook,
} from '../provider';
import { SAMPLE_BANK_IDS, SAMPLE_BANKS } from './banks';
import type { Simulation } from '@savings-rate/domain/linking/page';
import { accountIdOf, balanceOf, rowsAt, type Moment, type SampleItem } from './history';

const MONTHS_OF_HISTORY = 13;
const SIGNATURE_HEADER = 'sample-signature';

/** Two invented banks that behave as an aggregator does. A handoff is a bank's id. */
export class SampleProvider implements BankProvider {
  readonly name = SAMPLE_PROVIDER;
  private readonly items: Documents<SampleItem>;

  constructor(private readonly services: Services) {
    this.items = new Documents(services, 'sample item');
  }

  async connect({ userId, handoff, renewing }: Completion): Promise<Connection> {
    const bankId = SAMPLE_BANK_IDS.find((id) => id === handoff);
    if (!bankId) throw notFound();
    const { today, locale } = await this.situationOf(userId);
    const renewed = renewing?.institutionId === bankId ? await this.items.find(renewing.itemId) : undefined;
    const firstMonth = addMonths(monthOf(today), 1 - MONTHS_OF_HISTORY);
    const item = renewed?.value ?? { itemId: newId(), bankId, firstMonth, simulated: [] };
    await this.save(userId, { ...item, isExpired: false });
    const institutionName = SAMPLE_BANKS[bankId].bankName[locale];
    return { itemId: item.itemId, accessToken: item.itemId, institutionId: bankId, institutionName };
  }

  async accounts(connection: Connection): Promise<ProviderAccount[]> {
    const { userId, value: item } = await this.open(connection);
    const { today, locale } = await this.situationOf(userId);
    const { accounts, currency } = SAMPLE_BANKS[item.bankId];
    const rows = rowsAt(item, { day: today, simulations: item.simulated.length });
    return (['checking', 'savings', 'credit'] as const).map((type) => ({
      id: accountIdOf(item, type),
      name: accounts[type].name[locale],
      mask: accounts[type].mask,
      type,
      currency,
      historyFrom: firstDayOf(item.firstMonth),
      balanceCents: balanceOf(item, type, rows),
    }));
  }

  async changes(connection: Connection, cursor: string | undefined): Promise<ChangePage> {
    const { userId, value: item } = await this.open(connection);
    const { today } = await this.situationOf(userId);
    const { from } = JSON.parse(cursor ?? '{}') as { from?: Moment };
    // Moving to a time zone in which it is still yesterday takes nothing back.
    const day = from && from.day > today ? from.day : today;
    const to = { day, simulations: item.simulated.length };

    const goneIds = new Set(from && rowsAt(item, from).map(({ id }) => id));
    const added = rowsAt(item, to).filter(({ id }) => !goneIds.delete(id));
    return {
      added,
      modified: [],
      removedIds: [...goneIds],
      cursor: JSON.stringify({ from: to }),
      hasMore: false,
    };
  }

  async revoke({ accessToken }: Connection): Promise<void> {
    await this.items.delete(this.services.db, accessToken);
  }

  async itemOfWebhook({ body, headers }: Webhook): Promise<string | undefined> {
    const given = Buffer.from(String(headers[SIGNATURE_HEADER]));
    const expected = Buffer.from(this.signatureOf(body));
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) return undefined;
    return (JSON.parse(body) as { itemId: string }).itemId;
  }

  /** Makes something happen at the bank, and returns the webhook by which the bank tells of it. */
  async simulate({ accessToken }: Connection, simulation: Simulation): Promise<Webhook> {
    const found = await this.items.find(accessToken);
    if (!found) throw notFound();
    const { userId, value: item } = found;
    const { today } = await this.situationOf(userId);
    if (simulation === 'expiry') item.isExpired = true;
    else item.simulated.push({ simulation, day: today });
    await this.save(userId, item);
    const body = JSON.stringify({ itemId: item.itemId });
    return { body, headers: { [SIGNATURE_HEADER]: this.signatureOf(body) } };
  }

  private signatureOf(body: string): string {
    return this.services.vault.hash('sample webhook', body);
  }

  private save(userId: string, item: SampleItem): Promise<void> {
    return this.items.save(this.services.db, userId, item.itemId, item);
  }

  private async open({ accessToken }: Connection): Promise<OwnedDocument<SampleItem>> {
    const found = await this.items.find(accessToken);
    if (!found || found.value.isExpired) throw new LoginExpired();
    return found;
  }

  private async situationOf(userId: string): Promise<{ today: Day; locale: Locale }> {
    const ledger = await this.services.ledgers.read(userId);
    return { today: ledger.today(this.services.clock()), locale: ledger.profile.locale };
  }
}
