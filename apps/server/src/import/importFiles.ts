import { sumOf } from '@savings-rate/domain/common/money';
import type { Draft } from '@savings-rate/domain/ledger/draft';
import type { StatementsReply } from '@savings-rate/domain/linking/statements';
import type { Account } from '@savings-rate/domain/records/banking';
import { SAMPLE_PROVIDER, STATEMENTS_PROVIDER } from '@savings-rate/domain/records/providers';
import { requireRoom } from '../ledger/limits';
import type { Services } from '../services';
import { AccountImport } from './accounts/accountImport';
import type { Upload } from './accounts/clues';
import { historyOf } from './accounts/importHistory';
import { plan } from './accounts/plan';
import { unlink } from './ingest';
import { storeImports } from './storeImports';

export function accountsFrom(draft: Draft, provider: string): Account[] {
  return draft.all('account').filter(({ linkId }) => draft.get('link', linkId)?.provider === provider);
}

/** Stores all of an upload's files or none of them. A preview goes the same way and stops before storing. */
export function importFiles(
  services: Services,
  userId: string,
  upload: Upload & { removeSamples: boolean; skipRefused: boolean },
): Promise<StatementsReply> {
  return services.ledgers.write(userId, async (write) => {
    const refusals = upload.files.flatMap(({ refusal }) => refusal ?? []);
    if (refusals[0] && (!upload.skipRefused || refusals.length === upload.files.length)) throw refusals[0];
    const { draft, now } = write;
    const { ledger } = draft;
    const accounts: AccountImport[] = [];
    for (const account of accountsFrom(draft, STATEMENTS_PROVIDER))
      accounts.push(new AccountImport(account, await historyOf(services, userId, account.id), ledger));
    accounts.sort((a, b) => a.account.name.localeCompare(b.account.name));
    const hash = (text: string): string => services.vault.hash('account number', `${userId} ${text}`);
    const statements = await plan({ ledger, today: ledger.today(now), accounts, hash }, upload);
    const newCount = sumOf(statements, (statement) => statement.newCount);
    if (upload.isPreview) requireRoom(ledger, 'transaction', newCount);
    else {
      const sampleIds = accountsFrom(draft, SAMPLE_PROVIDER).map(({ id }) => id);
      if (upload.removeSamples && sampleIds.length > 0) await unlink(services, write, sampleIds);
      const targets = accounts.filter(({ added }) => added.size > 0);
      for (const target of targets) target.finishUpload();
      // An account's first files are its history, and raise no alerts.
      for (const isNews of [false, true]) {
        const some = targets.filter(({ madeBy }) => !madeBy === isNews);
        await storeImports(services, write, some, isNews);
      }
    }
    return {
      stored: !upload.isPreview,
      statements,
      refused: refusals.map(({ code, text }) => ({ code, message: text[ledger.profile.locale] })),
      hasSamples: accountsFrom(draft, SAMPLE_PROVIDER).length > 0,
    };
  });
}
