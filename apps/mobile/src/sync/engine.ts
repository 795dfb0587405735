import type { Month } from '@savings-rate/domain/common/calendar';
import type { Change } from '@savings-rate/domain/ledger/change';
import type { Edit } from '@savings-rate/domain/edits/edits';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { SyncPage } from '@savings-rate/domain/ledger/sync';
import type { DeviceStore, Progress, QueuedEdit } from './store';
import { WorkingCopy } from './workingCopy';

export const POLL_MS = 20_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
/** Tries at one edit that the server fails on, before later ones go ahead of it. */
const TRIES_IN_ORDER = 3;

export type Delivery =
  | { outcome: 'applied' }
  | { outcome: 'refused' | 'failed'; message: string }
  /** The server answered that it cannot take any edit now. */
  | { outcome: 'postponed' };

/** Why the copy is not up to date. */
export type Trouble = 'offline' | 'server';

export interface Transport {
  /** Rejects when no answer came. */
  send(entry: QueuedEdit): Promise<Delivery>;
  fetchPage(cursor: string | undefined): Promise<SyncPage>;
  troubleOf(error: unknown): Trouble;
}

export interface EngineOptions {
  transport: Transport;
  store: DeviceStore;
  deviceTime(): number;
  newKey(): string;
  /** An edit has left the queue unapplied. The ledger no longer shows it. */
  onDropped(entry: QueuedEdit, reason: string): void;
  /** An edit could not be kept on the device, so it is lost if the app closes before it is sent. */
  onUnsaved(): void;
}

/** Keeps one user's copy in step with the server: sends the queue in order, then fetches what changed. */
export class SyncEngine {
  /** Set while the last round has failed. */
  trouble: Trouble | undefined;
  private readonly copy = new WorkingCopy();
  private readonly listeners = new Set<() => void>();
  /** The edits that the server has failed on: how often, and whether it has since taken a later one. */
  private readonly failing = new Map<QueuedEdit, { tries: number; isOvertaken: boolean }>();
  private progress: Progress | undefined;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastRound: Promise<unknown> = Promise.resolve();
  private nextRound: Promise<boolean> | undefined;
  private paused = false;
  private stopped = false;
  /** False once the stored copy has missed a page: later pages would leave a hole in it. */
  private storesPages = true;

  constructor(private readonly options: EngineOptions) {
    const saved = this.withStore((store) => store.readCopy());
    this.progress = saved?.progress;
    this.copy.rebase(this.withStore((store) => store.readQueue()) ?? [], saved && { ...saved, reset: true });
  }

  get ledger(): Ledger {
    return this.copy.ledger;
  }

  /** There is something to show. */
  get ready(): boolean {
    return this.progress !== undefined;
  }

  get wholeFrom(): Month | null {
    return this.progress?.wholeFrom ?? null;
  }

  get syncedAt(): number | undefined {
    return this.progress?.syncedAt;
  }

  get waitingCount(): number {
    return this.copy.queue.filter((entry) => !entry.acknowledged).length;
  }

  /** The ledger is the server's own, with no edit of this device on top. */
  get isSettled(): boolean {
    return this.copy.queue.length === 0;
  }

  /** The server's time, as well as the device can tell. */
  now(): number {
    return this.options.deviceTime() + (this.progress?.clockOffset ?? 0);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Applies an edit, queues it and returns its changes. Throws a Refusal, and then nothing is queued. */
  submit(edit: Edit): Change[] {
    const madeAt = Math.max(this.now(), this.syncedAt ?? 0, (this.copy.queue.at(-1)?.madeAt ?? 0) + 1);
    const entry: QueuedEdit = { key: this.options.newKey(), madeAt, edit, acknowledged: false };
    const changes = this.copy.add(entry);
    if (!this.keep(entry)) this.options.onUnsaved();
    this.notify();
    // The screen is drawn first.
    setTimeout(() => void this.sync());
    return changes;
  }

  /** Resolves once a round that began after this call has ended: true if the copy is then up to date. */
  sync(): Promise<boolean> {
    this.nextRound ??= this.lastRound.then(() => {
      this.nextRound = undefined;
      return this.round();
    });
    this.lastRound = this.nextRound;
    return this.nextRound;
  }

  /** While the app is out of sight, only waiting edits are worth a round. */
  setPaused(paused: boolean): void {
    this.paused = paused;
    if (!paused) void this.sync();
  }

  /** Ends syncing for good, and erases the stored copy. */
  close({ keepQueue }: { keepQueue: boolean }): void {
    this.stopped = true;
    clearTimeout(this.timer);
    if (!keepQueue) this.withStore((store) => store.removeEdits(this.copy.queue.map(({ key }) => key)));
    this.withStore((store) => store.eraseCopy());
  }

  private async round(): Promise<boolean> {
    clearTimeout(this.timer);
    let trouble: Trouble | undefined;
    try {
      this.adoptStoredEdits();
      let allSent = true;
      do {
        // Nothing is fetched while a reply is missing: the page could hold an edit that is still queued.
        allSent &&= await this.sendQueue();
        this.takePage(await this.whileOpen((transport) => transport.fetchPage(this.progress?.cursor)));
      } while (this.wholeFrom !== null);
      if (!allSent) trouble = 'server';
    } catch (error) {
      trouble = this.options.transport.troubleOf(error);
    }
    if (this.stopped) return false;
    this.trouble = trouble;
    this.failures = trouble ? this.failures + 1 : 0;
    this.scheduleRound();
    this.notify();
    return !trouble;
  }

  private scheduleRound(): void {
    const backoff = Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LONGEST_RETRY_MS);
    this.timer = setTimeout(
      () => void ((!this.paused || this.waitingCount > 0) && this.sync()),
      this.trouble ? backoff : POLL_MS,
    );
  }

  /** Another browser tab may have closed with edits unsent. They go out in their turn. */
  private adoptStoredEdits(): void {
    const known = new Set(this.copy.queue.map(({ key }) => key));
    const stored = this.withStore((store) => store.readQueue()) ?? [];
    const found = stored.filter(({ key, acknowledged }) => !acknowledged && !known.has(key));
    if (found.length > 0) this.copy.rebase([...this.copy.queue, ...found]);
  }

  /**
   * An edit that keeps failing lets later ones pass. It is dropped only if it fails again once one of them
   * has been taken, since a server that fails on everything (a full disk) must cost no edit.
   */
  private async sendQueue(): Promise<boolean> {
    const passed = new Set<QueuedEdit>();
    for (;;) {
      const entry = this.copy.queue.find((own) => !own.acknowledged && !passed.has(own));
      if (!entry) return passed.size === 0;
      const delivery = await this.whileOpen((transport) => transport.send(entry));
      if (delivery.outcome === 'postponed') return false;
      const { tries = 0, isOvertaken = false } = this.failing.get(entry) ?? {};
      this.failing.delete(entry);
      if (delivery.outcome === 'applied') {
        entry.acknowledged = true;
        this.keep(entry);
        for (const failure of this.failing.values()) failure.isOvertaken = true;
      } else if (delivery.outcome === 'failed' && !isOvertaken) {
        this.failing.set(entry, { tries: tries + 1, isOvertaken });
        if (tries + 1 < TRIES_IN_ORDER) return false;
        passed.add(entry);
      } else if (delivery.outcome === 'refused' && passed.size > 0) {
        // It may need the record that a waiting edit makes.
        passed.add(entry);
      } else this.drop(entry, delivery.message);
      this.notify();
    }
  }

  private drop(entry: QueuedEdit, reason: string): void {
    this.copy.rebase(this.copy.queue.filter((other) => other !== entry));
    this.withStore((store) => store.removeEdits([entry.key]));
    this.options.onDropped(entry, reason);
  }

  /** A page brings the result of every edit acknowledged before it was asked for. */
  private takePage(page: SyncPage): void {
    const { queue } = this.copy;
    const waiting = queue.filter(({ acknowledged }) => !acknowledged);
    const settledKeys = queue.filter(({ acknowledged }) => acknowledged).map(({ key }) => key);
    if (page.reset || page.rates || page.changes.length > 0 || settledKeys.length > 0) {
      this.copy.rebase(waiting, page);
    }
    const { cursor, wholeFrom, now } = page;
    const progress = { cursor, wholeFrom, syncedAt: now, clockOffset: now - this.options.deviceTime() };
    this.progress = progress;
    if (this.storesPages || page.reset) {
      this.storesPages = this.tryStore((store) => store.savePage(page, progress));
    }
    if (settledKeys.length > 0) this.withStore((store) => store.removeEdits(settledKeys));
    this.notify();
  }

  private keep(entry: QueuedEdit): boolean {
    return this.tryStore((store) => store.saveEdit(entry));
  }

  private tryStore(write: (store: DeviceStore) => void): boolean {
    return this.withStore((store) => (write(store), true)) ?? false;
  }

  /** A full or blocked store does not stop the app, which then works from memory. */
  private withStore<Result>(access: (store: DeviceStore) => Result): Result | undefined {
    try {
      return access(this.options.store);
    } catch {
      return undefined;
    }
  }

  /** After sign-out nothing is sent, and a late answer is not stored. */
  private async whileOpen<Answer>(call: (transport: Transport) => Promise<Answer>): Promise<Answer> {
    const answer = this.stopped ? undefined : await call(this.options.transport);
    if (this.stopped || answer === undefined) throw new Error('The session has ended.');
    return answer;
  }

  private notify(): void {
    for (const listener of this.listeners) listener();
  }
}
