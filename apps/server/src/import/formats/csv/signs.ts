import type { Cents } from '@savings-rate/domain/common/money';
import { opposite, usualSign } from '../answers';
import { noDirection } from '../refusals';
import { SIGN_EXAMPLE_COUNT, type PurchaseSign, type SignClues } from '../statement';
import { chainOf } from './balances';
import { cellAt, type Shape } from './columns';
import type { CsvRow } from './entries';
import {
  isBarePayment,
  isCardPayment,
  plainDirection,
  textDirection,
  typeDirection,
  type Direction,
} from '../wording';

export interface Signs {
  /** Each entry's amount, positive for money in. In doubt, as the file wrote it. */
  inflows: Cents[];
  doubt?: SignClues;
  /** The rows read as a card's. */
  isCard?: boolean;
  byCardPayment?: PurchaseSign;
}

type Directions = (Direction | undefined)[];

const SAMPLE_ROWS = 2000;
const ROWS_TO_DOUBT_A_LAYOUT = 3;
const LEAST_AGREEMENT = 0.8;

/** The sign of a purchase, where the rows whose direction is known nearly all agree on it. */
function vote(entries: readonly CsvRow[], directions: Directions): PurchaseSign | undefined {
  const votes = directions.map(
    (direction = 0 as Direction, at) => direction * Math.sign(entries[at]?.cents ?? 0),
  );
  const asWritten = votes.filter((one) => one > 0).length;
  const all = asWritten + votes.filter((one) => one < 0).length;
  if (all === 0) return undefined;
  if (asWritten >= all * LEAST_AGREEMENT) return 'negative';
  return all - asWritten >= all * LEAST_AGREEMENT ? 'positive' : undefined;
}

/** What the type columns say of each row, or the CR and DR after its amount. */
function statedDirections(entries: readonly CsvRow[], { columns }: Shape): Directions {
  const marks = entries.map(({ cells, amountAt }) => /(?:CR|D[RB])$/i.exec(cells[amountAt] ?? '')?.[0]);
  const someMark = marks.find(Boolean);
  if (someMark) {
    const unmarked = plainDirection(someMark) === 1 ? -1 : 1;
    return marks.map((mark) => (mark ? plainDirection(mark) : unmarked));
  }
  const known = new Map<string, Direction | undefined>();
  const isCard = entries.some(({ cells }) => /^(?:sale|purchase|achat)$/i.test(cellAt(cells, columns.type)));
  const hasDeposits = entries.some(({ cells }) => /^d[eé]p/i.test(cellAt(cells, columns.type)));
  return entries.map(({ cells }) => {
    const words = columns.type?.map((at) => cells[at] ?? '') ?? [];
    const key = words.join();
    if (!known.has(key)) {
      const isPayment = words.some((word) => /^pa[iy]e?ment$/i.test(word));
      const payment = hasDeposits ? -1 : isCard ? 1 : undefined;
      const stated = [...words.map(plainDirection), ...words.map(typeDirection)].find(Boolean);
      known.set(key, stated ?? (isPayment ? payment : undefined));
    }
    return known.get(key);
  });
}

/** For unsigned amounts: whether the running balance rose or fell by each. */
function balanceDirections(entries: readonly CsvRow[]): Directions {
  const [down = [], up = []] = [-1, 1].map((step) =>
    entries.map(({ cents, balance = NaN }, at): Direction | undefined => {
      const change = balance - (entries[at + step]?.balance ?? NaN);
      return Math.abs(change) === cents && cents > 0 ? (Math.sign(change) as Direction) : undefined;
    }),
  );
  return down.filter(Boolean).length >= up.filter(Boolean).length ? down : up;
}

function cluesIn(entries: readonly CsvRow[], descriptions: readonly string[], worded: Directions): SignClues {
  const chain = chainOf(entries);
  const isHeld = entries.filter(({ balance = 0 }) => balance < 0).length * 2 <= entries.length;
  const examples = entries.slice(0, SAMPLE_ROWS).map(({ cents }, at) => ({
    description: descriptions[at] ?? '',
    writtenCents: cents,
  }));
  const positive = examples.filter(({ writtenCents }) => writtenCents > 0);
  const negative = examples.filter(({ writtenCents }) => writtenCents < 0);
  const byWording = vote(entries, worded);
  const signBy = (isMoneyIn: (description: string) => boolean): PurchaseSign | undefined =>
    vote(
      entries,
      examples.map(({ description }) => (isMoneyIn(description) ? 1 : undefined)),
    );
  const half = Math.max(SIGN_EXAMPLE_COUNT / 2, SIGN_EXAMPLE_COUNT - negative.length);
  return {
    positiveCount: positive.length,
    negativeCount: negative.length,
    // One oddly worded row does not turn a whole file around.
    byWording: byWording === 'positive' && worded.filter(Boolean).length < 2 ? undefined : byWording,
    byCardPayment: signBy(isCardPayment),
    byBarePayment: signBy(isBarePayment),
    byBalance: chain && isHeld ? (chain.effect === 1 ? 'negative' : 'positive') : undefined,
    examples: [...positive.slice(0, half), ...negative].slice(0, SIGN_EXAMPLE_COUNT),
  };
}

const hasBoth = (directions: Directions): boolean => directions.includes(1) && directions.includes(-1);

/** Which way each of one account's amounts goes. */
export function signsOf(entries: readonly CsvRow[], descriptions: readonly string[], shape: Shape): Signs {
  const { columns, layout, isOrderAssumed } = shape;
  const written = entries.map(({ cents }) => cents);
  const worded = descriptions.slice(0, SAMPLE_ROWS).map(textDirection);
  const clues = cluesIn(entries, descriptions, worded);
  // A checking account's payment to a card may be thanked too, but it goes the way that most rows go.
  const usual = usualSign(clues);
  const isCard = usual !== undefined && clues.byCardPayment === usual && clues.byWording !== opposite(usual);
  const signed = (sign: PurchaseSign): Signs => ({
    inflows: sign === 'negative' ? written : written.map((cents) => -cents),
    isCard,
  });
  const directed = (directionAt: (at: number) => Direction | undefined): Signs => ({
    inflows: entries.map(({ cents, line }, at) => {
      const direction = directionAt(at);
      if (!direction && cents !== 0) throw noDirection(line);
      return Math.abs(cents) * (direction ?? 1);
    }),
    isCard,
  });

  if (!columns.amount) {
    const said = isCard ? clues.byCardPayment : clues.byWording;
    const isAllIn =
      said !== 'negative' && !shape.body.some(({ cells }) => /[1-9]/.test(cellAt(cells, columns.out)));
    // A balance that rises with the first column is a card's, unless a row's wording turns it around too.
    const isInFirst = !isCard && clues.byBalance === 'positive' && vote(entries, worded) === 'positive';
    const isContradicted = isOrderAssumed && (said === 'positive' || isAllIn || isInFirst);
    // Here the columns gave the signs, so their count says nothing.
    const doubt = { ...clues, positiveCount: 0, negativeCount: 0 };
    return isContradicted ? { inflows: written, doubt } : signed('negative');
  }
  // A refund may keep its purchase's type, so a row or two do not overrule a known layout.
  if (layout.purchases && layout.purchases !== 'byType' && entries.length < ROWS_TO_DOUBT_A_LAYOUT)
    return signed(layout.purchases);
  const stated = statedDirections(entries, shape);
  const byText = (at: number): Direction | undefined =>
    isCardPayment(descriptions[at] ?? '') ? 1 : textDirection(descriptions[at] ?? '');
  const isUnsigned = written.every((cents) => cents >= 0);
  const isAllStated = stated.every(Boolean);
  if (isAllStated && (isUnsigned || layout.purchases === 'byType')) return directed((at) => stated[at]);
  if (isUnsigned) {
    const byBalance = balanceDirections(entries);
    // No balance comes before the oldest row, so only its wording can show a deposit there.
    const isPayThenSpending = byBalance.includes(-1) && worded.some((own, at) => own === 1 && !byBalance[at]);
    if (hasBoth(stated) || hasBoth(byBalance) || isPayThenSpending) {
      const agreement = Math.sign(
        byBalance.reduce<number>(
          (sum, own = 0 as Direction, at) => sum + own * (stated[at] ?? worded[at] ?? 0),
          0,
        ),
      );
      const moved = (at: number): Direction | undefined =>
        byBalance[at] && (((agreement || 1) * byBalance[at]) as Direction);
      return directed((at) => moved(at) ?? stated[at] ?? byText(at));
    }
    // Pay and purchases with one sign: the file has lost its minus signs.
    if (!layout.purchases && hasBoth(worded) && !vote(entries, worded)) return directed(() => undefined);
  }
  const byLayout = layout.purchases === 'byType' ? 'positive' : layout.purchases;
  const byType = vote(entries, stated);
  // Another bank may use a listed bank's column names with the other sign.
  const isLayoutContradicted = byLayout && isCard && clues.byCardPayment === opposite(byLayout);
  const sign =
    byType ?? (isLayoutContradicted ? undefined : byLayout) ?? (isCard ? clues.byCardPayment : undefined);
  return {
    byCardPayment: clues.byCardPayment,
    ...(sign ? signed(sign) : { inflows: written, doubt: clues }),
  };
}
