import { areAlike, stemsOf } from '../../duplicates/likeness';
import { describe, labelFrom, merchantCodeFrom } from '../descriptions';
import type { FileRow } from '../statement';
import { PENDING_PREFIX } from '../wording';
import type { Shape } from './columns';
import { cellAt } from './headers';
import type { CsvRow } from './csvRows';

type Words = Pick<FileRow, 'description' | 'bankType' | 'providerCategory' | 'merchantCode'>;

/** BMO starts a description with the kind of row: `[DN]`. */
const KIND_PREFIX = /^\[([A-Z]{2})\]/;
const CATEGORY_IN_MEMO = /~ Cat[eé]gor(?:y|ie) ?: (.+)$/;
const MERCHANT_CODE_IN_MEMO = /^\w*; ?(\d{5});/;

function partiesOf({ cells }: CsvRow, { columns }: Shape): string[] {
  return columns.party?.flatMap((at) => cells[at] || []) ?? [];
}

/** A wallet names both sides of a payment. The one name that is in them all is the account holder's. */
function holderIn(rows: readonly CsvRow[], shape: Shape): string | undefined {
  if (!shape.columns.party) return undefined;
  const pairs = rows.map((row) => partiesOf(row, shape)).filter((names) => names.length > 1);
  const [name, other] = pairs[0]?.filter((own) => pairs.every((names) => names.includes(own))) ?? [];
  return other === undefined ? name : undefined;
}

/** Reads what one account's rows say in words. `ownDigits` is that account's number. */
export function wordReader(
  rows: readonly CsvRow[],
  shape: Shape,
  ownDigits?: string,
): (row: CsvRow) => Words {
  const { columns } = shape;
  const texts = [...(columns.description ?? []), ...(columns.memo ?? [])];
  const holder = holderIn(rows, shape);
  return (row) => {
    const { cells, pending } = row;
    const [first = '', ...others] = texts.map((at) => cells[at] ?? '');
    const [prefix = '', kind] = KIND_PREFIX.exec(first) ?? [];
    const main = first.slice(prefix.length);
    const parts = [pending ? main.replace(PENDING_PREFIX, '') : main, ...others];
    const alias = cellAt(cells, columns.alias);
    if (alias && !(main && areAlike(stemsOf(main), stemsOf(alias)))) parts.push(alias);
    if (!parts.some(Boolean)) {
      // The colon ends the name, so that each note does not make a payee of its own.
      const names = partiesOf(row, shape).filter((name) => name !== holder);
      parts.push([names.join(' '), cellAt(cells, columns.note)].filter(Boolean).join(': '));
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
  };
}
