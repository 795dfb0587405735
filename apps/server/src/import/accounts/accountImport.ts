import { addDays, type Day } from '@savings-rate/domain/common/calendar';
import { mergeCoverage } from '@savings-rate/domain/common/coverage';
import { isSameValue } from '@savings-rate/domain/ledger/change';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Account, DayRange } from '@savings-rate/domain/records/banking';
import type { BankRow } from '@savings-rate/domain/records/transaction';
import { bestOf } from '../duplicates/bestOf';
import { findDuplicates } from '../duplicates/findDuplicates';
import { POSTING_DAYS } from '../duplicates/matching';
import { spanOf, type Answers, type FileRow } from '../formats/statement';
import { lastDayIn } from './coverage';
import { HeldRows, type HeldRow } from './heldRows';
import type { AccountIdentifier, FileFacts, ImportHistory } from './importHistory';

/** A pending row goes once the account has data this far past it. */
const PENDING_LIFE_DAYS = 10;
/** No row posts later than this after its date. */
const FURTHEST_DAYS = 31;
const FILE_CONTENTS = ['rowCount', 'stretches', 'identifiers', 'balance', 'correctedIds'] as const;

/** For each of a file's rows in turn, the account's row that is the same one, if any. */
type Matches = (HeldRow | undefined)[];

export interface AddedFile {
  facts: FileFacts;
  rows: FileRow[];
  /** A row that is outdated has none. */
  held: Matches;
  /** The rows that were there already, or are outdated. */
  skipped: BankRow[];
}

function repeats(file: FileFacts, earlier: FileFacts): boolean {
  return (
    FILE_CONTENTS.every((field) => isSameValue(file[field], earlier[field])) &&
    Object.keys(file.answers).every((layout) => layout in earlier.answers) &&
    file.accountNames.every((name) => earlier.accountNames.includes(name))
  );
}

/** Ids repeat, so a correction holds only if it names just one row. */
const ifOnlyOne = <Row>(rows: Row[]): Row[] => (rows.length === 1 ? rows : []);

/** A file that starts after a pending row may hold another purchase like it: a new sum, or one that is a habit. */
function mayBeAnother(pending: BankRow, posted: BankRow, { facts, rows }: AddedFile): boolean {
  if (pending.date >= (facts.dates?.from ?? '')) return false;
  const hasSum = ({ amountCents }: FileRow): boolean => amountCents === pending.amountCents;
  return !hasSum(posted) || rows.findIndex(hasSum) !== rows.findLastIndex(hasSum);
}

/** A row that a file lacks, on a day through which its running balance adds up, was only ever a hold. */
function isDisprovedBy({ stretches }: FileFacts, { date, postedDate = date }: BankRow): boolean {
  return stretches.some(
    ({ from, to, isStated, openingCents }) =>
      !isStated && openingCents !== undefined && from < date && postedDate < to,
  );
}

/** One account while files are added to it. Nothing is stored until all have been. */
export class AccountImport {
  /** The key of the statement that made the account, while it is not stored yet. */
  madeBy?: string;
  /** The files whose rows are yet to be saved. */
  readonly added = new Set<AddedFile>();
  readonly rows: HeldRows;

  /** Without a ledger it starts with no rows. */
  constructor(
    readonly account: Account,
    readonly history: ImportHistory,
    ledger?: Ledger,
  ) {
    this.rows = new HeldRows(account.id, ledger);
  }

  /** The id by which a choice names it, also when an earlier file of the upload makes it. */
  get choiceId(): string {
    return this.madeBy ?? this.account.id;
  }

  get identifiers(): AccountIdentifier[] {
    return this.history.files.flatMap((file) => file.identifiers);
  }

  answersFor(layout: string): Answers | undefined {
    return this.history.files.findLast(({ answers }) => layout in answers)?.answers[layout];
  }

  currencyOf({ currency }: Pick<FileRow, 'currency'>): string {
    return currency && currency !== this.history.statedCurrency ? currency : this.account.currency;
  }

  withCurrencies(rows: readonly FileRow[]): BankRow[] {
    return rows.map((row) => Object.assign({}, row, { currency: this.currencyOf(row) }));
  }

  async match(rows: readonly BankRow[], layouts: readonly string[]): Promise<Matches> {
    const span = spanOf(rows);
    if (!span) return [];
    const { files } = this.history;
    const near = this.rows.near(span, FURTHEST_DAYS);
    const [first, last] = [addDays(span.from, -PENDING_LIFE_DAYS), addDays(span.to, PENDING_LIFE_DAYS)];
    const isNear = ({ from, to }: DayRange): boolean => from <= last && to >= first;
    const nearLayouts = files.flatMap(({ spans, answers }) =>
      spans.some(isNear) ? Object.keys(answers) : [],
    );
    const held = {
      rows: near.map(({ row }) => row),
      coverage: mergeCoverage(files.flatMap(({ stretches }) => stretches)),
      spans: files.flatMap(({ spans }) => spans),
      isSameLayout: new Set([...layouts, ...nearLayouts]).size === 1,
    };
    return (await findDuplicates(held, rows)).map((at) => (at === undefined ? undefined : near[at]));
  }

  /** Adds the rows that are not there yet. Pass `known` where it is on record which are. */
  async add(facts: FileFacts, fileRows: FileRow[], known?: Matches): Promise<AddedFile> {
    const { files } = this.history;
    const rows = this.withCurrencies(fileRows);
    const corrected = this.applyCorrections(facts, rows);
    const current = rows.filter((row) => !corrected.has(row));
    const held = known ?? (await this.match(current, Object.keys(facts.answers)));
    // A corrected row takes no part in matching, but keeps its place.
    rows.forEach((row, at) => corrected.has(row) && held.splice(at, 0, undefined));
    const lastDayBefore = lastDayIn(files) ?? facts.addedOn;
    files.push(facts);
    const staleBy = addDays(lastDayIn(files) ?? facts.addedOn, -PENDING_LIFE_DAYS);
    const isStale = ({ pending, date }: BankRow): boolean => pending === true && date <= staleBy;

    const file: AddedFile = { facts, rows: fileRows, held, skipped: [] };
    const unpostedDays: Day[] = (facts.unpostedDays = []);
    const entries = [...rows.entries()];
    const isNewestFirst = (rows[0]?.date ?? '') > (rows.at(-1)?.date ?? '');
    for (const [at, row] of isNewestFirst ? entries.reverse() : entries) {
      const same = held[at];
      if (same?.row.pending && mayBeAnother(same.row, row, file)) unpostedDays.push(same.row.date);
      if (same) same.row = bestOf(same.row, row);
      else if (isStale(row)) unpostedDays.push(row.date);
      else if (!corrected.has(row)) held[at] = this.rows.add(row);
      if (held[at] === same) file.skipped.push(row);
    }
    // Pending rows further back were dropped by earlier files.
    const lastDays = { from: lastDayBefore, to: lastDayBefore };
    for (const stale of this.rows.near(lastDays, FURTHEST_DAYS).filter(({ row }) => isStale(row))) {
      this.rows.drop(stale);
      unpostedDays.push(stale.row.date);
    }
    // Version 0.1.0, whose files have no name, stored a hold that only a blank balance marks as posted.
    if (!known && file.skipped.length > 0 && files.at(-2)?.name === undefined) {
      const listed = new Set(held);
      for (const last of this.rows.near(lastDays, POSTING_DAYS))
        if (!listed.has(last) && isDisprovedBy(facts, last.row)) this.rows.drop(last);
    }
    this.added.add(file);
    return file;
  }

  /** Notes what an undo of this upload takes back. A file that is already listed is not listed twice. */
  finishUpload(): void {
    const { history, added, rows } = this;
    const changesNoRow = !this.madeBy && rows.dropped.length === 0 && rows.changed().length === 0;
    const earlier = history.files.slice(0, -added.size);
    for (const file of added)
      if (changesNoRow && earlier.some((other) => repeats(file.facts, other))) added.delete(file);
    const listed = [...added].map(({ facts }) => facts);
    history.files = [...earlier, ...listed];
    history.undoable = [...(changesNoRow ? history.undoable.slice(0, 1) : []), listed.map(({ id }) => id)];
  }

  /** Drops the held rows that a file corrects, and returns those of its own that an earlier one did. */
  private applyCorrections({ correctedIds = [] }: FileFacts, rows: readonly BankRow[]): Set<BankRow> {
    const { files } = this.history;
    for (const id of correctedIds) {
      if (files.some((file) => file.correctedIds?.includes(id))) continue;
      const [held] = ifOnlyOne(this.rows.all().filter(({ row }) => row.providerTxnId === id));
      if (held) this.rows.drop(held);
    }
    const outdated = files.flatMap(({ correctedIds: ids = [], dates }) =>
      ids
        .filter((id) => !correctedIds.includes(id))
        .flatMap((id) => ifOnlyOne(rows.filter((row) => row.providerTxnId === id)))
        .filter(({ date }) => date <= (dates?.to ?? '')),
    );
    return new Set(outdated);
  }
}
