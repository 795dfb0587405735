import { addDays, type Day } from '@savings-rate/domain/common/calendar';
import { mergeCoverage } from '@savings-rate/domain/common/coverage';
import { isSameValue } from '@savings-rate/domain/ledger/change';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Account, DayRange } from '@savings-rate/domain/records/banking';
import type { BankRow } from '@savings-rate/domain/records/transaction';
import { eachInTurns, mapInTurns } from '../../platform/turns';
import { bestOf } from '../duplicates/bestOf';
import { FURTHEST_DAYS, matchRows } from '../duplicates/matching';
import type { Answers } from '../formats/answers';
import { spanOf, type FileRow } from '../formats/statement';
import { coverageOf } from './coverage';
import { RHYTHM_DAYS, wasAnythingDue } from './dueDays';
import { HeldRows, type HeldRow } from './heldRows';
import { masksOf } from './identifiers';
import type { AccountIdentifier, FileFacts, ImportHistory } from './importHistory';

const PENDING_LIFE_DAYS = 10;

/** A file that was added, and the held row that each of its rows became, if it is not outdated. */
export interface AddedFile {
  facts: FileFacts;
  rows: FileRow[];
  held: (HeldRow | undefined)[];
  newCount: number;
  skipped: BankRow[];
}

/** The latest day that the files list. */
function lastDayIn(files: readonly FileFacts[]): Day | undefined {
  const ends = files.flatMap(({ stretches, addedOn }) =>
    stretches.map(({ to }) => (to < addedOn ? to : addedOn)),
  );
  return ends.sort().at(-1);
}

/** The newest balance, and none that later rows have outdated. */
function balanceOf(files: readonly FileFacts[]): Account['balanceCents'] {
  let newest: FileFacts['balance'];
  for (const { balance } of files) {
    if (!balance || balance.date < (newest?.date ?? '')) continue;
    if (balance.cents !== undefined || balance.date !== newest?.date) newest = balance;
  }
  return newest?.cents;
}

function cardQuestionFor(
  { type, cardQuestion }: Account,
  files: readonly FileFacts[],
): Account['cardQuestion'] {
  if (cardQuestion === 'answered') return cardQuestion;
  const shown = new Set(files.flatMap(({ shownType }) => shownType ?? []));
  return (type === 'checking' || type === 'savings') && shown.size === 1 && shown.has('credit')
    ? 'open'
    : undefined;
}

function repeats(file: FileFacts, earlier: FileFacts): boolean {
  const contentOf = ({
    rowCount,
    stretches,
    identifiers,
    balance,
    correctedIds,
    answers,
  }: FileFacts): object => ({
    rowCount,
    stretches,
    identifiers,
    balance,
    correctedIds,
    layouts: Object.keys(answers),
  });
  return (
    isSameValue(contentOf(file), contentOf(earlier)) &&
    file.accountNames.every((name) => earlier.accountNames.includes(name))
  );
}

/** Ids repeat, so a correction must name just one. */
function onlyWithId<Item>(
  items: readonly Item[],
  idOf: (item: Item) => string | undefined,
  id: string,
): Item[] {
  const named = items.filter((item) => idOf(item) === id);
  return named.length === 1 ? named : [];
}

/** One account while files are added to it. Nothing is stored until all have been. */
export class AccountImport {
  /** The key of the statement that made the account, while it is not stored yet. */
  madeBy?: string;
  readonly added: AddedFile[] = [];
  readonly rows: HeldRows;

  /** Without a ledger it starts with no rows. */
  constructor(
    public account: Account,
    public history: ImportHistory,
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
    return currency === undefined || currency === this.history.statedCurrency
      ? this.account.currency
      : currency;
  }

  inOwnCurrency(rows: readonly FileRow[]): Promise<BankRow[]> {
    return mapInTurns(rows, (row) => Object.assign({}, row, { currency: this.currencyOf(row) }));
  }

  /** For each of a file's rows that the account already has, the held row. */
  async match(rows: readonly BankRow[], layouts: readonly string[]): Promise<Map<BankRow, HeldRow>> {
    const span = spanOf(rows);
    if (!span) return new Map();
    const { files } = this.history;
    const near = new Map(this.rows.near(span, FURTHEST_DAYS).map((held) => [held.row, held]));
    const isNear = ({ from, to }: DayRange): boolean =>
      from <= addDays(span.to, PENDING_LIFE_DAYS) && to >= addDays(span.from, -PENDING_LIFE_DAYS);
    const nearLayouts = files
      .filter(({ spans }) => spans.some(isNear))
      .flatMap(({ answers }) => Object.keys(answers));
    const held = {
      rows: [...near.keys()],
      coverage: mergeCoverage(files.flatMap(({ stretches }) => stretches)),
      spans: files.flatMap(({ spans }) => spans),
      isSameLayout: new Set([...layouts, ...nearLayouts]).size === 1,
    };
    const matches = await matchRows(held, rows);
    return new Map([...matches].map(([row, twin]) => [row, near.get(twin) as HeldRow]));
  }

  /** Adds the rows that are not there yet. `twins` says, row by row, which are, where that is known. */
  async add(
    facts: FileFacts,
    fileRows: FileRow[],
    twins?: readonly (HeldRow | undefined)[],
  ): Promise<AddedFile> {
    const rows = await this.inOwnCurrency(fileRows);
    const corrected = this.applyCorrections(facts, rows);
    const current = corrected.size > 0 ? rows.filter((row) => !corrected.has(row)) : rows;
    const matches = twins ? undefined : await this.match(current, Object.keys(facts.answers));
    const before = this.history.files;
    this.history = { ...this.history, files: [...before, facts] };
    const staleBy = addDays(lastDayIn(this.history.files) ?? facts.addedOn, -PENDING_LIFE_DAYS);
    const isStale = ({ pending, date }: BankRow): boolean => pending === true && date <= staleBy;

    const file: AddedFile = {
      facts,
      rows: fileRows,
      held: rows.map(() => undefined),
      newCount: 0,
      skipped: [],
    };
    const unposted: BankRow[] = [];
    const firstDay = facts.dates?.from ?? '';
    const places = [...rows.keys()];
    const isNewestFirst = (rows[0]?.date ?? '') > (rows.at(-1)?.date ?? '');
    await eachInTurns(isNewestFirst ? places.reverse() : places, (at) => {
      const row = rows[at] as BankRow;
      const twin = twins?.[at] ?? matches?.get(row);
      const isNew = !twin && !isStale(row) && !corrected.has(row);
      // From a day that this file does not list, another sum may be another purchase.
      const isUnsure =
        twin?.row.pending && twin.row.date < firstDay && twin.row.amountCents !== row.amountCents;
      if (isUnsure) unposted.push(twin.row);
      else if (!twin && isStale(row)) unposted.push(row);
      if (twin) twin.row = bestOf(twin.row, row);
      file.held[at] = isNew ? this.rows.add(row) : twin;
      if (isNew) file.newCount += 1;
      else file.skipped.push(row);
    });
    // Older pending rows went when the day before this file was the last.
    const lastDay = lastDayIn(before);
    const recent = lastDay ? this.rows.near({ from: lastDay, to: lastDay }, FURTHEST_DAYS) : [];
    const outdated = recent.filter(({ row }) => isStale(row));
    for (const held of outdated) this.rows.drop(held);
    facts.unpostedDays = [...unposted, ...outdated.map(({ row }) => row)].map(({ date }) => date);
    this.added.push(file);
    return file;
  }

  /** Notes what an undo of this upload takes back. A file that is already listed is not listed twice. */
  finishUpload(): void {
    const { opened, dropped } = this.rows;
    const isIdle =
      !this.madeBy && dropped.length === 0 && [...opened].every(({ row, stored }) => row === stored);
    const added = this.added.map(({ facts }) => facts);
    const earlier = this.history.files.filter((facts) => !added.includes(facts));
    const listed = added.filter((facts) => !isIdle || !earlier.some((other) => repeats(facts, other)));
    const upload = listed.map(({ id }) => id);
    const [changing] = this.history.undoable;
    this.history = {
      ...this.history,
      files: [...earlier, ...listed],
      undoable: isIdle && changing ? [changing, upload] : [upload],
    };
  }

  /** The account with all that follows from its files. */
  described(): Account {
    const { files } = this.history;
    const rowsAround = (days: DayRange): BankRow[] => this.rows.near(days, RHYTHM_DAYS).map(({ row }) => row);
    return {
      ...this.account,
      ...masksOf(files),
      ...coverageOf(files, (days) => wasAnythingDue(rowsAround(days), days)),
      cardQuestion: cardQuestionFor(this.account, files),
      balanceCents: balanceOf(files),
      dataUpTo: files
        .flatMap(({ nextFrom }) => nextFrom ?? [])
        .sort()
        .at(-1),
      files: files.map(({ id, name, dates, rowCount }) => ({ id, name, dates, rowCount })),
    };
  }

  /** Drops the held rows that a file corrects, and returns those of its own that an earlier one did. */
  private applyCorrections({ correctedIds = [] }: FileFacts, rows: readonly BankRow[]): Set<BankRow> {
    const { files } = this.history;
    for (const id of correctedIds) {
      if (files.some((file) => file.correctedIds?.includes(id))) continue;
      for (const held of onlyWithId(this.rows.all(), ({ row }) => row.providerTxnId, id))
        this.rows.drop(held);
    }
    const outdated = files.flatMap(({ correctedIds: ids = [], dates }) =>
      ids
        .filter((id) => !correctedIds.includes(id))
        .flatMap((id) => onlyWithId(rows, (row) => row.providerTxnId, id))
        .filter(({ date }) => date <= (dates?.to ?? '')),
    );
    return new Set(outdated);
  }
}
