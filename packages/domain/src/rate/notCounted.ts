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
    const empty = { reason, direction, currency, figure, cents: 0, hasCardPayment: false } as const;
    const group: NotCountedGroup = groups.get(figure) ?? { ...empty, lines: [] };
    group.lines.push(line);
    group.cents += Math.abs(homeCents ?? amountCents);
    group.hasCardPayment ||= transaction.reason.startsWith('card_payment');
    groups.set(figure, group);
  }
  const rank = ({ reason, direction }: NotCountedGroup): number =>
    (reason === 'transfer' ? -1 : NOT_COUNTED_REASONS.indexOf(reason)) * 2 + Number(direction === 'in');
  return [...groups.values()].sort((a, b) => rank(a) - rank(b) || a.currency.localeCompare(b.currency));
}
