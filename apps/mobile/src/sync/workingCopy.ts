import type { Change } from '@savings-rate/domain/ledger/change';
import { changesOfEdit } from '@savings-rate/domain/edits/edits';
import { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { SyncPage } from '@savings-rate/domain/ledger/sync';
import type { QueuedEdit } from './store';

export type ServerNews = Pick<SyncPage, 'reset' | 'changes' | 'rates'>;

/** The server's records with the queue applied on top, in one ledger. */
export class WorkingCopy {
  private undos: Change[][] = [];
  ledger = new Ledger();
  queue: readonly QueuedEdit[] = [];

  /** Applies a new edit and returns its changes. Throws a Refusal, and then nothing has changed. */
  add(entry: QueuedEdit): Change[] {
    const changes = this.applyOnTop(entry);
    this.queue = [...this.queue, entry];
    this.renew();
    return changes;
  }

  /** Takes the queue off, applies what the server sent, and puts the given queue on. */
  rebase(queue: readonly QueuedEdit[], news?: ServerNews): void {
    for (const undo of this.undos.reverse()) this.ledger.apply(undo);
    this.undos = [];
    if (news?.reset) this.ledger = new Ledger();
    if (news?.rates) this.ledger.rates = news.rates;
    this.ledger.apply(news?.changes ?? []);
    this.queue = [...queue].sort((a, b) => a.madeAt - b.madeAt);
    for (const entry of this.queue) {
      try {
        this.applyOnTop(entry);
      } catch {
        // Its record may be gone, or not here yet. It stays queued, for the server has the last word.
      }
    }
    this.renew();
  }

  private applyOnTop({ edit, madeAt }: QueuedEdit): Change[] {
    const changes = changesOfEdit(this.ledger, edit, madeAt);
    this.undos.push(this.ledger.apply(changes));
    return changes;
  }

  /** React tells that the ledger changed by its identity. The copy is shallow: it shares the records. */
  private renew(): void {
    this.ledger = Object.assign(new Ledger(), this.ledger);
  }
}
