import { addDays } from '@savings-rate/domain/common/calendar';
import { goalRefusals, type GoalFields } from '@savings-rate/domain/goals/rules';
import { useState, type ReactNode } from 'react';
import { AmountField, useTypedAmount } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { TextField } from '../../components/Field';
import { ChoicePills } from '../../components/Pill';
import { StackScreen } from '../../components/Screen';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useTypedDay } from '../../components/useTypedDay';
import { changedFields } from '../../core/changedFields';
import { device } from '../../core/device';
import { commonTexts } from '../../i18n/common';
import { useLocale, useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { submit } from '../../sync/actions';
import { useLedger, useToday } from '../../sync/hooks';
import { goalTexts } from './texts';

const PRIORITIES = [1, 2, 3] as const;
const BLANK: GoalFields = { name: '', targetCents: 0, startingCents: 0, targetDate: null, priority: 2 };

export function GoalFormScreen({ route }: RouteProps<'GoalForm'>): ReactNode {
  const t = useTexts(goalTexts);
  const common = useTexts(commonTexts);
  const locale = useLocale();
  const ledger = useLedger();
  const today = useToday();
  const [goal] = useState(() => (route.params?.id ? ledger.require('goal', route.params.id) : undefined));
  const [id] = useState(() => goal?.id ?? device.newId());
  const initial = goal ? { ...goal, targetDate: goal.targetDate ?? null } : BLANK;
  const currency = goal?.currency ?? ledger.profile.homeCurrency;

  const [name, setName] = useState(initial.name);
  const target = useTypedAmount(goal?.targetCents);
  const starting = useTypedAmount(initial.startingCents || undefined);
  const date = useTypedDay(goal?.targetDate);
  const [priority, setPriority] = useState(initial.priority);
  const [tried, setTried] = useState(false);

  const fields = {
    name,
    targetCents: target.cents ?? 0,
    startingCents: starting.cents ?? 0,
    targetDate: date.day ?? null,
    priority,
  };
  const changed = changedFields(initial, fields);
  const isChanged = Object.keys(changed).length > 0;
  const leave = useLeaveGuard(
    isChanged || target.isChanged || starting.isChanged || date.problem !== undefined,
  );

  const refusals = goalRefusals(fields, today, goal?.targetDate);
  const problems = {
    name: refusals.name?.text[locale],
    target: target.problem ?? refusals.targetCents?.text[locale],
    starting: starting.isBlank ? undefined : (starting.problem ?? refusals.startingCents?.text[locale]),
    targetDate: date.problem ?? refusals.targetDate?.text[locale],
  };
  const errors = tried ? problems : undefined;

  function save(): void {
    setTried(true);
    if (Object.values(problems).some(Boolean)) return;
    const saved = goal
      ? !isChanged || submit('editGoal', { id, ...changed, madeOn: today })
      : submit('createGoal', { id, currency, ...fields, madeOn: today });
    if (saved) leave();
  }

  return (
    <StackScreen
      title={t(goal ? 'editGoal' : 'newGoal')}
      footer={<Button label={common('save')} onPress={save} />}
    >
      <TextField
        label={t('name')}
        value={name}
        error={errors?.name}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <AmountField
        label={t('target')}
        currency={currency}
        error={errors?.target}
        onSubmitEditing={save}
        {...target.field}
      />
      <AmountField
        label={t('starting')}
        currency={currency}
        error={errors?.starting}
        onSubmitEditing={save}
        {...starting.field}
      />
      <DateField label={t('targetDate')} min={addDays(today, 1)} error={errors?.targetDate} {...date.field} />
      <ChoicePills
        label={t('priority')}
        choices={PRIORITIES.map((value) => ({ value, label: t(`priority${value}`) }))}
        value={priority}
        onChange={setPriority}
      />
    </StackScreen>
  );
}
