import type { Cents } from '@savings-rate/domain/common/money';
import { PENDING_PREFIX } from '../wording';
import { cellAt, type Columns } from './headers';

const PENDING =
  /^(?:pending|en attente|en cours|processing|authori[sz]ed|autoris[ée]e?|hold|on hold|uncleared|temporary credit)(?![a-z])/i;
/** A failure, a bill yet to be paid, or PayPal's memo of an authorisation. */
const VOID =
  /^(?:(?:payment|card|transfer|transaction) )?(?:declined|denied|failed|cancel+ed|void(?:ed)?|rejected|reverted|expired|memo|scheduled\b.*|refus[ée]e?|annul[ée]e?)$/i;
/** PayPal lists a hold as pending and its release as completed, beside the payment itself. */
const WALLET_HOLD =
  /^(?:account hold for open authorization|reversal of general account hold|void of authorization|general authorization)$/i;
/** PayPal spends a bank's money at once, and calls it pending ever after. */
const WALLET_TOP_UP = /^bank deposit to pp account/i;

export function isStatus(cell: string): boolean {
  return /^(?:posted|pending|cleared|completed?)$/i.test(cell) || VOID.test(cell);
}

function hasStatus(cells: readonly string[], { status = [] }: Columns, words: RegExp): boolean {
  return status.some((at) => words.test(cells[at] ?? ''));
}

/** By a status, a column of true and false, a word in a date's place, or the description. */
export function isPending(cells: readonly string[], columns: Columns, isDated: boolean): boolean {
  const description = cellAt(cells, columns.description);
  const lacksStatus = columns.status !== undefined && !cellAt(cells, columns.status);
  return (
    (hasStatus(cells, columns, PENDING) && !WALLET_TOP_UP.test(cellAt(cells, columns.type))) ||
    /^(?:true|yes|y|1)$/i.test(cellAt(cells, columns.pendingFlag)) ||
    (lacksStatus && cells.some((cell) => /^pending\b/i.test(cell))) ||
    PENDING.test(cellAt(cells, columns.postedDate)) ||
    (!isDated && (PENDING.test(cellAt(cells, columns.date)) || PENDING.test(description))) ||
    PENDING_PREFIX.test(description)
  );
}

export function movedNoMoney(cells: readonly string[], columns: Columns): boolean {
  return hasStatus(cells, columns, VOID) || WALLET_HOLD.test(cellAt(cells, columns.type));
}

/** A wallet also lists what it charged straight to a card or a bank, whose own statement has that row. */
export function isPaidElsewhere(cells: readonly string[], columns: Columns, cents: Cents): boolean {
  // Cash App names what paid only as the other end of a payment sent to a person.
  const isSent = columns.otherEnd && cents < 0 && /\bp2p\b/i.test(cellAt(cells, columns.type));
  const source = cellAt(cells, isSent ? columns.otherEnd : columns.funding);
  return source !== '' && !/balance|^your cash$/i.test(source);
}
