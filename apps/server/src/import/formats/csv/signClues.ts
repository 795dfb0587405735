import { examplesOf, readsAsCard, vote } from '../signs';
import type { PurchaseSign, SignClues } from '../statement';
import { isBarePayment, isCardPayment, textDirection } from '../wording';
import { chainOf } from './balances';
import type { Shape } from './columns';
import { cellAt } from './headers';
import { statedDirections } from './directions';
import type { CsvRow } from './csvRows';

const SAMPLE_ROWS = 1000;
/** A refund may keep its purchase's word, so a row or two do not overrule a known layout. */
const ROWS_TO_DOUBT_A_LAYOUT = 3;

/** Of two columns that no header names, money out comes first unless the rows say otherwise. */
function signByColumnOrder(
  clues: SignClues,
  wording: PurchaseSign | undefined,
  shape: Shape,
): PurchaseSign | undefined {
  const isCard = readsAsCard(clues);
  const said = isCard ? clues.byCardPayment : clues.byWording;
  const isAllIn =
    said !== 'negative' && !shape.body.some(({ cells }) => /[1-9]/.test(cellAt(cells, shape.columns.out)));
  // A balance that rises with the first column is a card's, unless a row's wording turns it around too.
  const isInFirst = !isCard && clues.byBalance === 'positive' && wording === 'positive';
  return said === 'positive' || isAllIn || isInFirst ? undefined : 'negative';
}

/** What one account's rows, as they are written, show of the sign of a purchase. */
export function signCluesOf(
  all: readonly CsvRow[],
  descriptions: readonly string[],
  shape: Shape,
): SignClues {
  const { columns, layout, isOrderAssumed } = shape;
  const rows = all.slice(0, SAMPLE_ROWS);
  const texts = descriptions.slice(0, SAMPLE_ROWS);
  const amounts = rows.map(({ cents }) => cents);
  const signBy = (isMoneyIn: (text: string) => boolean): PurchaseSign | undefined =>
    vote(
      amounts,
      texts.map((text) => (isMoneyIn(text) ? 1 : undefined)),
    );
  const worded = texts.map(textDirection);
  const wording = vote(amounts, worded);
  const chain = chainOf(rows);
  const isHeld = rows.filter(({ balance = 0 }) => balance < 0).length * 2 <= rows.length;
  const clues: SignClues = {
    byCardPayment: signBy(isCardPayment),
    byBarePayment: signBy(isBarePayment),
    byBalance: chain && isHeld ? (chain.effect === 1 ? 'negative' : 'positive') : undefined,
    // One oddly worded row does not turn a whole file around.
    byWording: wording === 'positive' && worded.filter(Boolean).length < 2 ? undefined : wording,
    positiveCount: amounts.filter((cents) => cents > 0).length,
    negativeCount: amounts.filter((cents) => cents < 0).length,
    examples: examplesOf(texts.map((description, at) => ({ description, writtenCents: amounts[at] ?? 0 }))),
  };
  if (!columns.amount) {
    const byLayout = isOrderAssumed ? signByColumnOrder(clues, wording, shape) : 'negative';
    // The columns gave the signs, so in doubt their count says nothing.
    return byLayout ? { ...clues, byLayout } : { ...clues, positiveCount: 0, negativeCount: 0 };
  }
  const plain = statedDirections(rows, shape, true);
  const isIndicated = plain.length >= ROWS_TO_DOUBT_A_LAYOUT && plain.every(Boolean);
  // Another bank's card may have a listed card's column names and the other sign.
  const isLookalike = (layout.type === 'credit' || !layout.bank) && readsAsCard(clues);
  const listed = layout.purchases === 'byType' ? 'positive' : layout.purchases;
  return {
    ...clues,
    byIndicator: isIndicated ? vote(amounts, plain) : undefined,
    byLayout: isLookalike ? undefined : listed,
    byType: vote(amounts, statedDirections(rows, shape)),
  };
}
