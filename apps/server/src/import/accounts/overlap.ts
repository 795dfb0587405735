import { addDays } from '@savings-rate/domain/common/calendar';
import type { BankRow } from '@savings-rate/domain/records/transaction';
import { POSTING_DAYS } from '../duplicates/matching';
import type { Statement } from '../formats/statement';
import type { AccountImport } from './accountImport';
import { hullOf, rowSpanOf } from './fileFacts';
import type { RowSpan } from './importHistory';

/**
 * What the days that a statement and an account both list say. `contained` and `touching` share too few rows
 * to tell: all of the statement's, or some. `unclear` is a stray row, and `none` no evidence either way.
 */
export type Overlap = 'same' | 'contained' | 'touching' | 'other' | 'unclear' | 'none';

/** In one layout, shared rows also agree in their payees. */
const LEAST_SHARED = { sameLayout: 2, otherLayout: 3 };

/**
 * Which rows a file with this span must list, were they its account's. Where the rows run on past an end of
 * it, those near that end may have posted after it was downloaded, or before its first day.
 */
function expectedIn(span: RowSpan, others: RowSpan): (row: BankRow) => boolean {
  const { posted } = span;
  if (posted && others.posted) {
    return ({ date, postedDate = date }) =>
      date >= span.from && date <= span.to && postedDate > posted.from && postedDate < posted.to;
  }
  const from = others.from < span.from ? addDays(span.from, POSTING_DAYS) : span.from;
  const to = others.to > span.to ? addDays(span.to, -POSTING_DAYS) : span.to;
  return ({ date }) => date >= from && date <= to;
}

/** Compares a statement, read as this account's files are, with the account's rows. */
export async function overlapOf(target: AccountImport, statement: Statement): Promise<Overlap> {
  const rows = target.withCurrencies(statement.rows);
  const spans = target.history.files.flatMap((file) => file.spans);
  const [span, hull] = [rowSpanOf(rows), hullOf(spans)];
  if (!span || !hull) return 'none';
  const matches = await target.match(rows, [statement.layout]);
  const matched = new Set(matches);

  const heldExpects = spans.map((own) => expectedIn(own, span));
  const fileExpects = expectedIn(span, { ...hull, posted: hullOf(spans.map(({ posted }) => posted)) });
  const unheldCount = rows.filter(
    (row, at) => !row.pending && !matches[at] && heldExpects.some((expects) => expects(row)),
  ).length;
  const unlistedCount = target.rows
    .near(span, 0)
    .filter((held) => !held.row.pending && !matched.has(held) && fileExpects(held.row)).length;

  const least = LEAST_SHARED[target.answersFor(statement.layout) ? 'sameLayout' : 'otherLayout'];
  const strayCount = unheldCount + unlistedCount;
  // With the other sign, they are the far ends of transfers, or a file that was stored reversed.
  const isMirror = rows.some((row, at) => row.amountCents * (matches[at]?.row.amountCents ?? 0) < 0);
  if (isMirror) return strayCount > 1 ? 'other' : 'unclear';
  // Two cards can share a daily coffee, or a pending row's payee, so only equal amounts count, and each once.
  const shared = rows.filter((row, at) => row.amountCents === matches[at]?.row.amountCents);
  const sharedCount = new Set(shared.map((row) => row.amountCents)).size;
  // One of the two may be a filtered download, which lacks rows and adds none.
  if (sharedCount >= least && shared.length > 2 * Math.min(unheldCount, unlistedCount)) return 'same';
  if (strayCount === 0 && matches.every(Boolean)) return 'contained';
  if (strayCount === 0) return sharedCount > 0 ? 'touching' : 'none';
  return strayCount > Math.max(sharedCount, 1) ? 'other' : 'unclear';
}
