import type { Draft } from '@savings-rate/domain/ledger/draft';
import type { StatementsReply } from '@savings-rate/domain/linking/statements';
import type { Account } from '@savings-rate/domain/records/banking';
import { SAMPLE_PROVIDER, STATEMENTS_PROVIDER } from '@savings-rate/domain/records/providers';
import type { LedgerWrite } from '../ledger/ledgers';
import type { Services } from '../services';
import { AccountImport } from './accounts/accountImport';
import { historyOf } from './accounts/importHistory';
import { plan, type Upload } from './accounts/plan';
import { unlink } from './ingest';
import { storeImports } from './storeImports';

export function accountsFrom(draft: Draft, provider: string): Account[] {
  return draft.all('account').filter(({ linkId }) => draft.get('link', linkId)?.provider === provider);
}

async function openAccounts(services: Services, { draft, userId }: LedgerWrite): Promise<AccountImport[]> {
  const accounts: AccountImport[] = [];
  for (const account of accountsFrom(draft, STATEMENTS_PROVIDER)) {
    accounts.push(new AccountImport(account, await historyOf(services, userId, account.id), draft.ledger));
  }
  return accounts.sort((a, b) => a.account.name.localeCompare(b.account.name));
}

async function store(
  services: Services,
  write: LedgerWrite,
  targets: readonly AccountImport[],
): Promise<void> {
  for (const target of targets) target.finishUpload();
  // An account's first files are its history, and raise no alerts.
  await storeImports(
    services,
    write,
    targets.filter(({ madeBy }) => madeBy),
  );
  await storeImports(
    services,
    write,
    targets.filter(({ madeBy }) => !madeBy),
    { isNews: true },
  );
}

/** Stores all of an upload's files or none of them. A preview goes the same way and stops before storing. */
export function importFiles(
  services: Services,
  userId: string,
  upload: Upload & { removeSamples: boolean; skipRefused: boolean },
): Promise<StatementsReply> {
  return services.ledgers.write(userId, async (write) => {
    const refusals = upload.files.flatMap(({ refusal }) => refusal ?? []);
    const [refusal] = refusals;
    if (refusal && (!upload.skipRefused || refusals.length === upload.files.length)) throw refusal;
    const { draft, now } = write;
    const { ledger } = draft;
    const accounts = await openAccounts(services, write);
    const hash = (text: string): string => services.vault.hash('account number', `${userId} ${text}`);
    const statements = await plan({ ledger, today: ledger.today(now), accounts, hash }, upload);
    if (!upload.isPreview) {
      const sampleIds = accountsFrom(draft, SAMPLE_PROVIDER).map(({ id }) => id);
      if (upload.removeSamples && sampleIds.length > 0) await unlink(services, write, sampleIds);
      await store(
        services,
        write,
        accounts.filter(({ added }) => added.length > 0),
      );
    }
    return {
      stored: !upload.isPreview,
      statements,
      refused: refusals.map(({ code, text }) => ({ code, message: text[ledger.profile.locale] })),
      hasSamples: accountsFrom(draft, SAMPLE_PROVIDER).length > 0,
    };
  });
}
