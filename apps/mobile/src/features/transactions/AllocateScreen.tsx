import { isWithdrawal } from '@savings-rate/domain/goals/allocations';
import { goalsByPriority } from '@savings-rate/domain/goals/progress';
import {
  allocationKindOf,
  changedAllocations,
  MAX_ALLOCATIONS,
} from '@savings-rate/domain/transactions/parts';
import { CONTEXT_IDS } from '@savings-rate/domain/records/fields';
import type { Allocation } from '@savings-rate/domain/records/transaction';
import { useState, type ReactNode } from 'react';
import type { Choice } from '../../components/Pill';
import { commonTexts } from '../../i18n/common';
import { useLocale, useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { useLedger } from '../../sync/hooks';
import { contextChoices } from './parts/choices';
import { PartsEditor } from './parts/PartsEditor';
import type { Part } from './parts/usePartLines';
import { partTexts, selectionTexts } from './texts';

/** Sets a goal's id apart from a context's, in one list of choices. */
const GOAL = 'goal ';

function partOf({ goalId, contextId, amountCents }: Allocation): Part<string> {
  return { target: contextId ?? `${GOAL}${goalId}`, cents: amountCents };
}

function allocationOf({ target, cents: amountCents }: Part<string>): Allocation {
  const contextId = CONTEXT_IDS.find((id) => id === target);
  return contextId ? { contextId, amountCents } : { goalId: target.slice(GOAL.length), amountCents };
}

export function AllocateScreen({ route }: RouteProps<'Allocate'>): ReactNode {
  const [t, selection] = [useTexts(partTexts), useTexts(selectionTexts)];
  const [common, ledger, locale] = [useTexts(commonTexts), useLedger(), useLocale()];
  const { id } = route.params;
  const transaction = ledger.require('transaction', id);
  const { allocations, contextId = 'personal' } = transaction;
  // What another device allocates while this form is open is not among its changes.
  const [opened] = useState(allocations ?? []);

  const goals = goalsByPriority(ledger)
    .map(({ goal }) => goal)
    .filter((goal) => !goal.archived || allocations?.some(({ goalId }) => goalId === goal.id));
  const choices = [
    ...goals.map((goal): Choice<string> => ({
      value: GOAL + goal.id,
      label: goal.name,
      detail: selection('goal'),
      icon: 'flag',
    })),
    ...contextChoices(locale).map((choice) => ({ ...choice, detail: common('context') })),
  ];
  const suggestions = choices.map(({ value }) => value).filter((target) => target !== contextId);

  return (
    <PartsEditor
      title={t('allocations')}
      hint={`${t(isWithdrawal(ledger, transaction) ? 'goalLoses' : 'goalGains')} ${t('contextPart', { context: common(contextId) })}`}
      transaction={transaction}
      targetLabel={t('target')}
      choices={choices}
      suggestions={suggestions}
      start={allocations?.map(partOf) ?? suggestions.slice(0, 1).map((target) => ({ target }))}
      fewest={0}
      most={MAX_ALLOCATIONS}
      editFor={(parts) => ({ name: 'setAllocations', input: { id, allocations: parts.map(allocationOf) } })}
      poolOf={(target) => allocationKindOf(allocationOf({ target, cents: 0 }))}
      savingFor={(parts) => ({
        name: 'changeAllocations',
        input: { id, allocations: changedAllocations(opened, parts.map(allocationOf)) },
      })}
    />
  );
}
