import { areAlike, stemsOf } from '../../duplicates/likeness';
import { describe, labelFrom, merchantCodeFrom } from '../descriptions';
import type { FileRow } from '../statement';
import { PENDING_PREFIX } from '../wording';
import { cellAt, type Columns } from './headers';
import type { CsvRow } from './csvRows';

type Words = Pick<FileRow, 'description' | 'bankType' | 'providerCategory' | 'merchantCode'>;

/** BMO starts a description with the kind of row: `[DN]`. */
const KIND_PREFIX = /^\[([A-Z]{2})\]/;
const CATEGORY_IN_MEMO = /~ Cat[eé]gor(?:y|ie) ?: (.+)$/;
const MERCHANT_CODE_IN_MEMO = /^\w*; ?(\d{5});/;

/** A wallet names both sides of a payment. A charge is from the one who asked for the money. */
function otherPersonOf({ cells, cents }: CsvRow, columns: Columns): string {
  const [from = '', to = from] = columns.party?.flatMap((at) => cells[at] || []) ?? [];
  const isCharge = /^charge$/i.test(cellAt(cells, columns.type));
  return (isCharge ? cents > 0 : cents < 0) ? to : from;
}

/** What a row says in words. `ownDigits` is its account's number. */
export function wordsOf(row: CsvRow, columns: Columns, ownDigits?: string): Words {
  const { cells, pending } = row;
  const texts = (columns.description ?? []).concat(columns.memo ?? []);
  const [first = '', ...others] = texts.map((at) => cells[at] ?? '');
  const [prefix = '', kind] = KIND_PREFIX.exec(first) ?? [];
  const main = first.slice(prefix.length);
  const parts = [pending ? main.replace(PENDING_PREFIX, '') : main, ...others];
  const alias = cellAt(cells, columns.alias);
  if (alias && !(main && areAlike(stemsOf(main), stemsOf(alias)))) parts.push(alias);
  if (!parts.some(Boolean)) {
    // The colon ends the name, so that each note does not make a payee of its own.
    parts.push([otherPersonOf(row, columns), cellAt(cells, columns.note)].filter(Boolean).join(': '));
  }
  const memo = others.at(-1)?.slice(0, 200) ?? '';
  const bankType = kind ?? labelFrom(cellAt(cells, columns.type));
  const category = labelFrom(cellAt(cells, columns.category) || CATEGORY_IN_MEMO.exec(memo)?.[1]);
  const cheque = Number(cellAt(cells, columns.cheque));
  return {
    description: describe(parts, cheque > 0 ? `CHECK ${cheque}` : (bankType ?? category), ownDigits),
    bankType,
    providerCategory: category,
    merchantCode: merchantCodeFrom(
      cellAt(cells, columns.merchantCode) || MERCHANT_CODE_IN_MEMO.exec(memo)?.[1],
    ),
  };
}
