import { hash } from 'node:crypto';
import { daysBetween, type Day } from '@savings-rate/domain/common/calendar';
import type { Cents } from '@savings-rate/domain/common/money';
import { readAmount } from '../amounts';
import { reversed } from '../answers';
import { readDate } from '../dates';
import { describe, labelFrom, merchantCodeFrom } from '../descriptions';
import { accountNumberFrom, accountTypeFrom, currencyFrom } from '../identity';
import { memoized } from '../memoized';
import { badAmount, badDate } from '../refusals';
import { purchaseSignOf } from '../signs';
import type { FileRow, Statement } from '../statement';
import { isBalanceLine, PENDING_PREFIX } from '../wording';
import { lineAt, sectionsIn, type OfxRow, type Section } from './sections';
import { ofxSignClues } from './signClues';

/** A purchase date further than this from its posting is a filler, such as 1970-01-01. */
const MOST_DAYS_TO_POST = 366;
const ID_LENGTH = 10;
const HIGHEST_RATE = 1000;

export function isOfx(text: string): boolean {
  return /<(?:OFX|OFC|(?:CC)?STMTRS|STMTTRN)[\s>]|^\s*OFXHEADER/i.test(text.slice(0, 10_000));
}

/** A correction replaces or deletes the row that it names. Ids repeat, so it must name just one. */
function corrected(rows: readonly OfxRow[]): OfxRow[] {
  const named = new Map<string | undefined, OfxRow[]>();
  for (const { values } of rows) if (values.CORRECTFITID) named.set(values.CORRECTFITID, []);
  for (const row of rows) {
    if (row.values.FITID !== row.values.CORRECTFITID) named.get(row.values.FITID)?.push(row);
  }
  const replaced = new Set([...named.values()].filter(({ length }) => length === 1).flat());
  return rows.filter((row) => !replaced.has(row) && row.values.CORRECTACTION?.toUpperCase() !== 'DELETE');
}

/** OFX has no thousands separator, so `-10,500` is ten and a half. */
function centsFrom(text = ''): Cents | undefined {
  return readAmount(text, text.includes(',') ? ',' : '.');
}

/** Only a digest, since some banks put the account's number in their ids. */
function idFrom(fitId: string | undefined): string | undefined {
  return fitId && hash('sha256', fitId, 'base64url').slice(0, ID_LENGTH);
}

export function readOfx(text: string): Statement[] {
  const { bank, sections } = sectionsIn(text);
  const dateOf = memoized(readDate);
  const dayOf = (written?: string): Day | undefined =>
    written && dateOf(/^\d{8}/.test(written) ? written.slice(0, 8) : written)?.ymd;
  const bankTypeOf = memoized((written) => labelFrom(written)?.toUpperCase());

  function rowOf({ at, pending, values }: OfxRow, ownCurrency?: string, ownDigits?: string): FileRow {
    const { NAME = '', EXTDNAME = '', MEMO = '' } = values;
    const postedDate = dayOf(values.DTPOSTED);
    const madeOn = dayOf(values.DTUSER ?? values.DTTRAN);
    const isFiller = madeOn && postedDate && Math.abs(daysBetween(madeOn, postedDate)) > MOST_DAYS_TO_POST;
    const date = !madeOn || isFiller ? postedDate : madeOn;
    if (!date) throw badDate(lineAt(text, at), values.DTPOSTED);
    const cents = centsFrom(values.TRNAMT);
    if (cents === undefined) throw badAmount(lineAt(text, at), values.TRNAMT);
    const bankType = bankTypeOf(values.TRNTYPE ?? '');
    const cheque = Number(values.CHECKNUM);
    const currency = currencyFrom(values['CURRENCY.CURSYM']);
    const rate = Number(values['CURRENCY.CURRATE']?.replace(',', '.'));
    // A rate of 1 is a filler.
    const isConverted = currency && currency !== ownCurrency && rate > 0 && rate < HIGHEST_RATE && rate !== 1;
    const texts = [NAME.replace(PENDING_PREFIX, ''), EXTDNAME, MEMO];
    return {
      date,
      postedDate,
      amountCents: -cents || 0,
      currency,
      exchange: isConverted && ownCurrency ? { currency: ownCurrency, rate } : undefined,
      description: describe(texts, cheque > 0 ? `CHECK ${cheque}` : bankType, ownDigits),
      pending: pending || bankType === 'HOLD' || texts[0] !== NAME || undefined,
      providerTxnId: idFrom(values.FITID),
      bankType,
      merchantCode: merchantCodeFrom(values.SIC),
    };
  }

  function statementsOf({ type: sectionType, values, rows: all }: Section): Statement[] {
    const current = corrected(all).filter((row) => !isBalanceLine(row.values.NAME ?? ''));
    const number = accountNumberFrom(values.ACCTID);
    const [from, to] = [dayOf(values.DTSTART), dayOf(values.DTEND)];
    const period = from && to && from <= to ? { from, to } : undefined;
    const correctedIds = all.flatMap((row) => idFrom(row.values.CORRECTFITID) ?? []);
    // A period with no rows still says that nothing happened in it.
    if (current.length + correctedIds.length === 0 && !(number && period && sectionType !== 'other'))
      return [];
    const currency = currencyFrom(values.CURDEF);
    const rows = current.map((row) => rowOf(row, currency, number?.digits));
    const type = sectionType ?? accountTypeFrom(values.ACCTTYPE);
    const cents = centsFrom(values['LEDGERBAL.BALAMT']);
    const signDoubt = ofxSignClues(rows, type, (row) => lineAt(text, current[row]?.at));
    const purchaseSign = purchaseSignOf(signDoubt);
    const statement: Statement = {
      number,
      label: number ? undefined : labelFrom(values.ACCTID),
      type,
      currency,
      hints: { bank: labelFrom(bank) },
      layout: 'ofx',
      rows,
      period,
      balance: cents === undefined ? undefined : { cents, date: dayOf(values['LEDGERBAL.DTASOF']) },
      correctedIds: correctedIds.length > 0 ? correctedIds : undefined,
      signDoubt,
      purchaseSign,
    };
    if (!purchaseSign) return [statement];
    return [{ ...(purchaseSign === 'positive' ? reversed(statement) : statement), signDoubt: undefined }];
  }

  return sections.flatMap(statementsOf);
}
