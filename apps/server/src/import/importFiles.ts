import { isSameValue } from '@savings-rate/domain/ledger/change';
import type { Draft } from '@savings-rate/domain/ledger/draft';
import { SAMPLE_PROVIDER, STATEMENTS_PROVIDER } from '@savings-rate/domain/records/providers';
import type { Account } from '@savings-rate/domain/records/banking';
import type { BankRow } from '@savings-rate/domain/records/transaction';
import { bankRowOf } from '@savings-rate/domain/transactions/revision';
import { ingest, unlink } from './ingest';
import type { LedgerWrite } from '../ledger/ledgers';
import type { Services } from '../services';
import { eachInTurns } from '../platform/turns';
import type { StatementsReply } from '@savings-rate/domain/linking/statements';
import { AccountImport } from './accounts/accountImport';
import {
  accountDocuments,
  documentName,
  lastImports,
  NO_MEMORY,
  type LastImport,
} from './accounts/importHistory';
import { plan, type Upload } from './accounts/plan';

function accountsFrom(draft: Draft, provider: string): Account[] {
  return draft.all('account').filter(({ linkId }) => draft.get('link', linkId)?.provider === provider);
}

async function openBooks(services: Services, { draft, userId }: LedgerWrite): Promise<AccountImport[]> {
  const books = new Map<string, AccountImport>();
  for (const account of accountsFrom(draft, STATEMENTS_PROVIDER)) {
    const document = await accountDocuments(services).find(documentName(userId, account.id));
    const memory = document?.value.memory ?? NO_MEMORY;
    books.set(account.id, new AccountImport(account, memory, { account, memory }));
  }
  await eachInTurns(draft.all('transaction'), (row) => books.get(row.accountId)?.rows.set(row, row));
  return [...books.values()].sort((a, b) => a.account.name.localeCompare(b.account.name));
}

/** Files are news when they carry known accounts forward. A first file, or an older one, is history. */
function isNews(books: readonly AccountImport[]): boolean {
  const reachesFurther = ({ before, memory }: AccountImport): boolean =>
    memory.spans.some((span) => before?.memory.spans.every(({ to }) => to < span.to));
  return books.every(({ before }) => before) && books.some(reachesFurther);
}

async function store(services: Services, write: LedgerWrite, books: readonly AccountImport[]): Promise<void> {
  const { draft, userId, now } = write;
  const added: (BankRow & { accountId: string })[] = [];
  const revised: LastImport['revised'] = [];
  const undos = new Map<string, LastImport>();
  for (const { account, bank, before, rows, removed } of books) {
    const link = draft.get('link', account.linkId) ?? {
      id: account.linkId,
      provider: STATEMENTS_PROVIDER,
      institutionName: bank ?? account.name,
      status: 'active',
    };
    draft.put('link', { ...link, lastSyncAt: now });
    draft.put('account', { ...account, lastSyncAt: now });
    const undo: LastImport = { before, addedIds: [], revised: [], removed };
    undos.set(account.id, undo);
    await eachInTurns(rows, ([row, stored]) => {
      if (!stored) added.push({ accountId: account.id, ...row });
      else if (row !== stored) {
        revised.push({ id: stored.id, row });
        undo.revised.push({ id: stored.id, row: bankRowOf(stored) });
      }
    });
  }

  const removedIds = books.flatMap(({ removed }) => removed.map(({ id }) => id));
  const isSame = ({ account, before }: AccountImport): boolean =>
    isSameValue({ ...account, balanceCents: 0 }, { ...before?.account, balanceCents: 0 });
  // With the same rows and accounts, categorising again would find nothing new.
  if (added.length + revised.length + removedIds.length > 0 || !books.every(isSame)) {
    const arrival = await ingest(services, write, { added, revised, removedIds, isNews: isNews(books) });
    for (const { id, accountId } of arrival.added) undos.get(accountId)?.addedIds.push(id);
  }

  for (const { account, before, memory } of books) {
    const undo = undos.get(account.id) as LastImport;
    const isIdle = before && undo.addedIds.length + undo.revised.length + undo.removed.length === 0;
    const [name, options] = [documentName(userId, account.id), { aboutId: account.id }];
    write.alongside(async (db) => {
      const document = { memory, beforeIdleImport: isIdle ? before : undefined };
      await accountDocuments(services).save(db, userId, name, document, options);
      if (!isIdle) await lastImports(services).save(db, userId, name, undo, options);
    });
  }
}

/** Stores all of an upload's files or none of them. A preview goes the same way and stops before storing. */
export function importFiles(
  services: Services,
  userId: string,
  upload: Upload & { removeSamples: boolean; skipRefused: boolean },
): Promise<StatementsReply> {
  return services.ledgers.write(userId, async (write) => {
    const { draft, now } = write;
    const { ledger } = draft;
    const books = await openBooks(services, write);
    const hash = (text: string): string => services.vault.hash('account number', `${userId} ${text}`);
    const statements = await plan({ ledger, today: ledger.today(now), books, hash }, upload);
    if (!upload.isPreview) {
      const sampleIds = accountsFrom(draft, SAMPLE_PROVIDER).map(({ id }) => id);
      if (upload.removeSamples && sampleIds.length > 0) await unlink(services, write, sampleIds);
      await store(
        services,
        write,
        books.filter(({ isTouched }) => isTouched),
      );
    }
    return {
      stored: !upload.isPreview,
      statements,
      hasSamples: accountsFrom(draft, SAMPLE_PROVIDER).length > 0,
    };
  });
}
