import { goalsByPriority, type GoalProgress } from '@savings-rate/domain/goals/progress';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import { toDecimal } from '@savings-rate/domain/common/money';
import type { BudgetLine, Contribution } from '@savings-rate/domain/records/planning';
import type { Table } from './csv';

const PRIORITIES = { 1: 'high', 2: 'medium', 3: 'low' } as const;

export function goalsTable(ledger: Ledger): Table<GoalProgress> {
  return {
    columns: [
      'name',
      'target',
      'starting',
      'saved',
      'currency',
      'target_date',
      'priority',
      'status',
      'goal_id',
    ],
    items: goalsByPriority(ledger),
    rowsOf: ({ goal, savedCents, status }) => [
      [
        goal.name,
        ...[goal.targetCents, goal.startingCents, savedCents].map(toDecimal),
        goal.currency,
        goal.targetDate,
        PRIORITIES[goal.priority],
        status,
        goal.id,
      ],
    ],
  };
}

export function contributionsTable(ledger: Ledger): Table<Contribution> {
  const goals = new Map(ledger.all('goal').map((goal) => [goal.id, goal]));
  return {
    columns: ['date', 'goal', 'amount', 'currency', 'goal_id', 'transaction_id'],
    items: ledger.all('contribution').toSorted((a, b) => b.date.localeCompare(a.date)),
    rowsOf({ date, goalId, amountCents, transactionId }) {
      const goal = goals.get(goalId);
      return [[date, goal?.name, toDecimal(amountCents), goal?.currency, goalId, transactionId]];
    },
  };
}

export function budgetTable(ledger: Ledger): Table<BudgetLine> {
  return {
    columns: ['month', 'category', 'planned', 'currency'],
    items: ledger
      .all('budgetLine')
      .toSorted((a, b) => b.month.localeCompare(a.month) || a.categoryId.localeCompare(b.categoryId)),
    rowsOf: (line) => [[line.month, line.categoryId, toDecimal(line.plannedCents), line.currency]],
  };
}
