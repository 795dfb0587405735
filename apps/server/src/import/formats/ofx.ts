import { hash } from 'node:crypto';
import { daysBetween, type Day } from '@savings-rate/domain/common/calendar';
import type { Cents } from '@savings-rate/domain/common/money';
import type { AccountType } from '@savings-rate/domain/records/banking';
import { readAmount } from './amounts';
import { reversed } from './answers';
import { readDate } from './dates';
import { describe, labelFrom, merchantCodeFrom } from './descriptions';
import { accountNumberFrom, accountTypeFrom, currencyFrom } from './identity';
import { walkElements } from './ofxElements';
import { ofxSignClues } from './ofxSigns';
import { badAmount, badDate, cutShort, tooManyRows } from './refusals';
import { purchaseSignOf } from './signs';
import { MAX_FILE_ROWS, type FileRow, type Statement } from './statement';
import { isBalanceLine, PENDING_PREFIX } from './wording';

type Values = Map<string, string>;

interface OfxRow {
  at: number;
  pending: boolean;
  values: Values;
}

interface Section {
  type?: AccountType;
  values: Values;
  entries: OfxRow[];
}

const SECTION_TYPES = new Map<string, AccountType | undefined>([
  ['STMTRS', undefined],
  ['CCSTMTRS', 'credit'],
  ['INVSTMTRS', 'other'],
  ['LOANSTMTRS', 'other'],
]);
const ENTRIES = new Set(['STMTTRN', 'STMTTRNP', 'LOANSTMTTRN']);
const LIST_ENDS = /TRANLISTP?$|STMTRS$|^OFX$|^LEDGERBAL$/;
/** Their values are kept under `PARENT.NAME`, since other parents use the same names. */
const PARENTS = new Set(['LEDGERBAL', 'AVAILBAL', 'CURRENCY', 'ORIGCURRENCY']);
const NESTED = new Set(['BALAMT', 'DTASOF', 'CURSYM', 'CURRATE']);
/** A purchase date further than this from its posting is a filler, such as 1970-01-01. */
const MOST_DAYS_TO_POST = 366;
const ID_LENGTH = 10;
const HIGHEST_RATE = 1000;
/** Banks escape neither `&` nor `<` in a name. */
const BARE_BRACKET = /<(?![!?]|\/?[a-z][\w.:-]*(?:\s[^<>]*)?\/?>)/gi;

export function isOfx(text: string): boolean {
  return /<(?:OFX|OFC|(?:CC)?STMTRS|STMTTRN)[\s>]|^\s*OFXHEADER/i.test(text.slice(0, 10_000));
}

function lineAt(text: string, at: number): number {
  return text.slice(0, at).split(/\r\n?|\n/).length;
}

function sectionsIn(text: string): { bank?: string; sections: Section[] } {
  const sections: Section[] = [];
  let bank: string | undefined;
  let entry: OfxRow | undefined;
  let parent = '';
  let isListOpen = false;
  let entryCount = 0;
  const begin = (type?: AccountType): Section => {
    const section = { type, values: new Map<string, string>(), entries: [] };
    sections.push(section);
    return section;
  };
  const current = (): Section => sections.at(-1) ?? begin();
  const endList = (): void => {
    entry = undefined;
    isListOpen = false;
  };
  walkElements(text, {
    open(name, at) {
      if (ENTRIES.has(name)) {
        if (++entryCount > MAX_FILE_ROWS) throw tooManyRows();
        entry = { at, pending: name === 'STMTTRNP', values: new Map() };
        current().entries.push(entry);
        isListOpen = true;
      } else if (SECTION_TYPES.has(name)) {
        endList();
        begin(SECTION_TYPES.get(name));
      } else if (PARENTS.has(name)) {
        parent = name;
        if (name === 'LEDGERBAL') endList();
      } else if (name === 'CCACCTFROM' && !entry) current().type = 'credit';
      else if (name === 'BANKTRANLIST') isListOpen = true;
    },
    close(name) {
      if (ENTRIES.has(name)) entry = undefined;
      else if (name === parent) parent = '';
      else if (LIST_ENDS.test(name)) endList();
    },
    value(name, value) {
      if (name === 'ORG') bank = labelFrom(value);
      const { values } = entry ?? current();
      const key = NESTED.has(name) ? `${parent}.${name}` : name;
      // An amount with no entry of its own means that the entry's tag was damaged.
      if (name === 'TRNAMT' && isListOpen && (!entry || values.has(key)))
        throw cutShort(lineAt(text, entry?.at ?? text.length));
      if (!values.has(key)) values.set(key, value);
    },
  });
  if (isListOpen) throw cutShort(lineAt(text, text.length));
  return { bank, sections };
}

/** A correction replaces or deletes the entry that it names. Ids repeat, so it must name just one. */
function corrected(entries: readonly OfxRow[]): OfxRow[] {
  const named = new Map<string | undefined, OfxRow[]>();
  for (const { values } of entries) if (values.get('CORRECTFITID')) named.set(values.get('CORRECTFITID'), []);
  for (const entry of entries) {
    const id = entry.values.get('FITID');
    if (id !== entry.values.get('CORRECTFITID')) named.get(id)?.push(entry);
  }
  return entries.filter((entry) => {
    const namesakes = named.get(entry.values.get('FITID'));
    const isCorrected = namesakes?.length === 1 && namesakes[0] === entry;
    return !isCorrected && entry.values.get('CORRECTACTION')?.toUpperCase() !== 'DELETE';
  });
}

/** OFX has no thousands separator, so `-10,500` is ten and a half. */
function centsFrom(text: string): Cents | undefined {
  return readAmount(text, text.includes(',') ? ',' : '.');
}

/** Only a digest, since some banks put the account's number in their ids. */
function idFrom(fitId: string | undefined): string | undefined {
  return fitId && hash('sha256', fitId, 'base64url').slice(0, ID_LENGTH);
}

/** A row in another currency than its statement's, with the rate that the bank gives for it. */
function foreignPartOf(values: Values, own: string | undefined): Pick<FileRow, 'currency' | 'exchange'> {
  const currency = currencyFrom(values.get('CURRENCY.CURSYM'));
  const rate = Number(values.get('CURRENCY.CURRATE')?.replace(',', '.'));
  // A rate of 1 is a filler.
  const isRate = rate > 0 && rate < HIGHEST_RATE && rate !== 1;
  return {
    currency,
    exchange: own && currency && currency !== own && isRate ? { currency: own, rate } : undefined,
  };
}

export function readOfx(original: string): Statement[] {
  const text = original.replace(BARE_BRACKET, '&lt;');
  const days = new Map<string, Day | undefined>();
  const dayOf = (written = ''): Day | undefined => {
    const digits = /^\d{8}/.test(written) ? written.slice(0, 8) : written;
    if (!days.has(digits)) days.set(digits, readDate(digits)?.ymd);
    return days.get(digits);
  };

  function rowOf({ at, pending, values }: OfxRow, currency?: string, ownDigits?: string): FileRow {
    const postedDate = dayOf(values.get('DTPOSTED'));
    const madeOn = dayOf(values.get('DTUSER') ?? values.get('DTTRAN'));
    const isFiller = madeOn && postedDate && Math.abs(daysBetween(madeOn, postedDate)) > MOST_DAYS_TO_POST;
    const date = !madeOn || isFiller ? postedDate : madeOn;
    if (!date) throw badDate(lineAt(text, at), values.get('DTPOSTED') ?? '');
    const amount = values.get('TRNAMT') ?? '';
    const cents = centsFrom(amount);
    if (cents === undefined) throw badAmount(lineAt(text, at), amount);
    const bankType = labelFrom(values.get('TRNTYPE'))?.toUpperCase();
    const cheque = Number(values.get('CHECKNUM'));
    const name = values.get('NAME') ?? '';
    const texts = [name.replace(PENDING_PREFIX, ''), values.get('EXTDNAME') ?? '', values.get('MEMO') ?? ''];
    return {
      date,
      postedDate,
      amountCents: -cents || 0,
      ...foreignPartOf(values, currency),
      description: describe(texts, cheque > 0 ? `CHECK ${cheque}` : bankType, ownDigits),
      pending: pending || bankType === 'HOLD' || PENDING_PREFIX.test(name) || undefined,
      providerTxnId: idFrom(values.get('FITID')),
      bankType,
      merchantCode: merchantCodeFrom(values.get('SIC')),
    };
  }

  const { bank, sections } = sectionsIn(text);
  return sections.flatMap(({ type, values, entries: all }): Statement[] => {
    const entries = corrected(all).filter(({ values: own }) => !isBalanceLine(own.get('NAME') ?? ''));
    const number = accountNumberFrom(values.get('ACCTID'));
    const [from, to] = [dayOf(values.get('DTSTART')), dayOf(values.get('DTEND'))];
    const period = from && to && from <= to ? { from, to } : undefined;
    const correctedIds = all.flatMap(({ values: own }) => idFrom(own.get('CORRECTFITID')) ?? []);
    // A period with no rows still says that nothing happened in it.
    if (entries.length + correctedIds.length === 0 && !(number && period && type !== 'other')) return [];
    const currency = currencyFrom(values.get('CURDEF'));
    const rows = entries.map((entry) => rowOf(entry, currency, number?.digits));
    const accountType = type ?? accountTypeFrom(values.get('ACCTTYPE'));
    const cents = centsFrom(values.get('LEDGERBAL.BALAMT') ?? '');
    const statement: Statement = {
      number,
      label: number ? undefined : labelFrom(values.get('ACCTID')),
      type: accountType,
      currency,
      hints: { bank },
      layout: 'ofx',
      rows,
      period,
      balance: cents === undefined ? undefined : { cents, date: dayOf(values.get('LEDGERBAL.DTASOF')) },
      correctedIds: correctedIds.length > 0 ? correctedIds : undefined,
    };
    const signDoubt = ofxSignClues(rows, accountType, (row) => lineAt(text, entries[row]?.at ?? 0));
    const purchaseSign = purchaseSignOf(signDoubt);
    const signed = purchaseSign === 'positive' ? reversed({ ...statement, signDoubt }) : statement;
    return [{ ...signed, purchaseSign, signDoubt: purchaseSign ? undefined : signDoubt }];
  });
}
