import { sumOf } from '../common/money';
import { NOT_COUNTED_REASONS, type CountedLine } from './lines';
import type { NotCountedTotal } from './schema';

interface NotCountedGroup extends NotCountedTotal {
  lines: CountedLine[];
}

/** By reason, with money in and money out apart. A pair is listed once, by its outgoing side. */
export function notCountedGroups(lines: readonly CountedLine[], homeCurrency: string): NotCountedGroup[] {
  const uncounted = lines.filter(({ notCounted, amountCents }) => notCounted && amountCents !== 0);
  const wholeOutflowIds = new Set(
    uncounted
      .filter(({ amountCents, transaction }) => amountCents > 0 && !transaction.splits)
      .map(({ transaction }) => transaction.id),
  );
  const groups = new Map<string, NotCountedGroup>();
  for (const line of uncounted) {
    const { notCounted: reason, amountCents, homeCents, transaction } = line;
    if (!reason || (amountCents < 0 && wholeOutflowIds.has(transaction.twinId ?? ''))) continue;
    const direction = amountCents > 0 ? 'out' : 'in';
    const currency = homeCents === null ? transaction.currency : homeCurrency;
    const figure = `not_counted.${reason}.${direction}.${currency}`;
    const group = groups.get(figure);
    if (group) group.lines.push(line);
    else
      groups.set(figure, {
        reason,
        direction,
        currency,
        figure,
        lines: [line],
        cents: 0,
        hasCardPayment: false,
      });
  }
  const rank = ({ reason, direction }: NotCountedGroup): number =>
    (reason === 'transfer' ? -1 : NOT_COUNTED_REASONS.indexOf(reason)) * 2 + Number(direction === 'in');
  return [...groups.values()]
    .map((group) => ({
      ...group,
      cents: Math.abs(sumOf(group.lines, (line) => line.homeCents ?? line.amountCents)),
      hasCardPayment: group.lines.some(({ transaction }) => transaction.reason.startsWith('card_payment')),
    }))
    .sort((a, b) => rank(a) - rank(b) || a.currency.localeCompare(b.currency));
}
