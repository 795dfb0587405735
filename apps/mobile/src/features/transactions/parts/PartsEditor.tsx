import { changesOfEdit, type Edit } from '@savings-rate/domain/edits/edits';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Cents } from '@savings-rate/domain/common/money';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { Refusal } from '@savings-rate/domain/common/refusal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { Choice } from '../../../components/Pill';
import { useProGate } from '../../../components/useProGate';
import { SubmitButton } from '../../../components/RequestButton';
import { ListRow } from '../../../components/Row';
import { StackScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { commonTexts } from '../../../i18n/common';
import { useLocale, useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { submit } from '../../../sync/actions';
import { useEngine, useLedger } from '../../../sync/hooks';
import { partTexts } from '../texts';
import { PartLineFields } from './PartLineFields';
import { usePartLines, type Part } from './usePartLines';

interface PartsEditorProps<Target> {
  title: string;
  hint: string;
  transaction: Transaction;
  targetLabel: string;
  choices: readonly Choice<Target>[];
  /** A new line takes the first of these that is not in use. */
  suggestions: readonly Target[];
  start: readonly { target: Target; cents?: Cents }[];
  fewest: number;
  most: number;
  /** Lines may go against the transaction's direction. */
  signed?: boolean;
  /** Lines of different pools each share out the whole amount. */
  poolOf?: (target: Target) => string;
  editFor: (parts: readonly Part<Target>[]) => Edit;
  /** What Save sends, where that is less than the edit that is checked. */
  savingFor?: (parts: readonly Part<Target>[]) => Edit;
  /** Under Save. `leave` goes back without asking about what was typed. */
  extra?: (leave: () => void) => ReactNode;
}

/** Tries the edit itself, so that the form and the server cannot disagree. */
function refusalOf(ledger: Ledger, edit: Edit, now: number): Refusal | undefined {
  try {
    changesOfEdit(ledger, edit, now);
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** The screen that shares out a transaction's amount: among categories, or among goals and contexts. */
export function PartsEditor<Target>(props: PartsEditorProps<Target>): ReactNode {
  const { title, hint, transaction, suggestions, start, fewest, most, ...rest } = props;
  const { poolOf, editFor, savingFor = editFor, extra, ...fields } = rest;
  const [t, common] = [useTexts(partTexts), useTexts(commonTexts)];
  const [ledger, locale, format, engine] = [useLedger(), useLocale(), useFormatter(), useEngine()];
  const { locked, gate } = useProGate();
  const { payee, date, currency } = transaction;
  const sizeCents = Math.abs(transaction.amountCents);
  const form = usePartLines(sizeCents, start, poolOf);
  const { lines, isChanged, leftCents } = form;
  const leave = useLeaveGuard(isChanged);

  const edit = savingFor(lines);
  const isUnreadable = lines.some(({ error }) => error);
  const refusal = locked || isUnreadable ? undefined : refusalOf(ledger, editFor(lines), engine.now());
  const next = suggestions.find((target) => lines.every((line) => line.target !== target));

  const footer = (
    <>
      <SubmitButton
        error={isChanged ? refusal?.text[locale] : undefined}
        label={common('save')}
        locked={locked}
        disabled={isUnreadable || refusal !== undefined}
        onPress={gate(() => submit(edit.name, edit.input) && leave())}
      />
      {extra?.(leave)}
    </>
  );
  return (
    <StackScreen title={title} footer={footer}>
      <Card tight>
        <ListRow
          bare
          title={payee}
          detail={format.day(date, 'dayYear')}
          value={format.money(sizeCents, { currency })}
        />
      </Card>
      {lines.map((line, index) => (
        <PartLineFields
          key={line.key}
          {...fields}
          line={line}
          number={index + 1}
          currency={currency}
          readOnly={locked}
          onChange={(changed) => form.change(line.key, changed)}
          onRemove={lines.length > fewest && !locked ? () => form.remove(line.key) : undefined}
        />
      ))}
      <View className="flex-row items-center gap-3">
        {next !== undefined && lines.length < most && !locked && (
          <Button kind="quiet" icon="add" label={t('addLine')} onPress={() => form.add(next)} />
        )}
        <Text variant="label" tone={leftCents < 0 ? 'bad' : 'muted'} className="flex-1 text-right">
          {leftCents !== 0 &&
            t(leftCents > 0 ? 'left' : 'over', { amount: format.money(Math.abs(leftCents), { currency }) })}
        </Text>
      </View>
      <Text variant="caption">{hint}</Text>
    </StackScreen>
  );
}
