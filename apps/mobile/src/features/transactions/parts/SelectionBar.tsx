import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { CATEGORIES, type CategoryId } from '@savings-rate/domain/transactions/categories';
import type { EditInput } from '@savings-rate/domain/edits/edits';
import { MAX_BATCH_SIZE } from '@savings-rate/domain/edits/transactions';
import { openGoals } from '@savings-rate/domain/goals/progress';
import { outcomeOfBatch } from '@savings-rate/domain/transactions/batchOutcome';
import { useCallback, useState, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { confirm } from '../../../components/confirm';
import { Icon } from '../../../components/Icon';
import { ChoiceSheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { Touch } from '../../../components/Touch';
import { commonTexts } from '../../../i18n/common';
import { useLocale, useTexts } from '../../../i18n/texts';
import { submit } from '../../../sync/actions';
import { useEngine, useLedger } from '../../../sync/hooks';
import type { IconName } from '../../../theme/icons';
import { listTexts, selectionTexts } from '../texts';
import { categoryChoices, contextChoices } from './choices';

/** Escape in a browser, and Back on Android. */
function onDismissKey(dismiss: () => void): () => void {
  if (Platform.OS !== 'web') {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listener.remove();
  }
  const onKey = ({ key }: KeyboardEvent): unknown => key === 'Escape' && dismiss();
  window.addEventListener('keydown', onKey);
  return () => window.removeEventListener('keydown', onKey);
}

function batchesOf(rows: readonly { id: string }[]): string[][] {
  return Array.from({ length: Math.ceil(rows.length / MAX_BATCH_SIZE) }, (_, index) =>
    rows.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE).map(({ id }) => id),
  );
}

type Done = 'moved' | 'included' | 'excluded' | 'allocated';

interface SelectionBarProps {
  ids: ReadonlySet<string>;
  onSelectAll: () => void;
  onDone: () => void;
}

/** What can be done to the selected rows. As high as the filters that it replaces, so no row moves. */
export function SelectionBar({ ids, onSelectAll, onDone }: SelectionBarProps): ReactNode {
  const [t, list, common] = [useTexts(selectionTexts), useTexts(listTexts), useTexts(commonTexts)];
  const [engine, ledger, locale, navigation] = [useEngine(), useLedger(), useLocale(), useNavigation()];
  const [asking, setAsking] = useState<'category' | 'context' | 'goal' | 'splits'>();
  const close = (): void => setAsking(undefined);
  useFocusEffect(useCallback(() => (asking ? undefined : onDismissKey(onDone)), [asking, onDone]));

  const rows = [...ids].flatMap((id) => ledger.get('transaction', id) ?? []);
  const count = rows.length;
  const allExcluded = count > 0 && rows.every(({ excludedFromRate }) => excludedFromRate);
  const goals = openGoals(ledger).map(({ goal }) => goal);

  function change(fields: Omit<EditInput<'editTransactions'>, 'ids'>, done: Done, name = ''): void {
    const results = batchesOf(rows).map((batch) => submit('editTransactions', { ids: batch, ...fields }));
    if (!results.includes(true)) return;
    const { changedCount, heldCount } = outcomeOfBatch(rows, engine.ledger, fields.contextId);
    const sentences = [
      changedCount > 0 && t(done, { count: changedCount, name }),
      heldCount > 0 && t('keepsPart', { count: heldCount }),
    ];
    showToast(sentences.filter(Boolean).join(' ') || t('unchanged'));
    onDone();
  }

  async function setCategory(categoryId: CategoryId): Promise<void> {
    const name = CATEGORIES[categoryId].name[locale];
    const splitCount = rows.filter(({ splits }) => splits).length;
    if (splitCount > 0) {
      setAsking('splits');
      const title = t('replaceTitle', { count: splitCount });
      const agreed = await confirm({
        title,
        message: t('replaceMessage', { name }),
        confirmLabel: t('replace'),
      });
      close();
      if (!agreed) return;
    }
    change({ categoryId, replaceSplits: splitCount > 0 }, 'moved', name);
  }

  const actions: [IconName, string, () => void][] = [
    ['pricetag', list('category'), () => setAsking('category')],
    ['people', common('context'), () => setAsking('context')],
    allExcluded
      ? ['eye', t('include'), () => change({ excludedFromRate: false }, 'included')]
      : ['eye-off', t('exclude'), () => change({ excludedFromRate: true }, 'excluded')],
    ['flag', t('goal'), () => setAsking('goal')],
  ];

  return (
    <View
      role="toolbar"
      aria-label={list('select')}
      className="rounded-card border border-accent bg-card px-1"
    >
      <View className="flex-row items-center pl-3">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 pr-1">
          <Text variant="heading" aria-live="polite" className="shrink">
            {t('selected', { count })}
          </Text>
          <Button kind="quiet" label={t('selectAll')} onPress={onSelectAll} />
        </View>
        <IconButton icon="close" label={t('stop')} onPress={onDone} />
      </View>
      <View className="flex-row flex-wrap">
        {actions.map(([icon, label, onPress], index) => (
          <Touch
            key={index}
            disabled={count === 0}
            onPress={onPress}
            className="min-h-[50px] grow items-center gap-0.5 rounded-control px-1"
          >
            <Icon name={icon} tone="link" />
            <Text variant="label" className="text-center">
              {label}
            </Text>
          </Touch>
        ))}
      </View>
      {asking === 'category' && (
        <ChoiceSheet
          title={list('category')}
          choices={categoryChoices(locale, rows)}
          onChoose={(categoryId) => void setCategory(categoryId)}
          onClose={close}
        />
      )}
      {asking === 'context' && (
        <ChoiceSheet
          title={common('context')}
          choices={contextChoices(locale)}
          onChoose={(contextId) => change({ contextId }, 'moved', common(contextId))}
          onClose={close}
        />
      )}
      {asking === 'goal' && (
        <ChoiceSheet
          title={t('toGoal')}
          choices={goals.map((goal) => ({ value: goal, label: goal.name, icon: 'flag' }))}
          onChoose={({ id, name }) => change({ goalId: id }, 'allocated', name)}
          onClose={close}
        >
          <Text tone="muted">{t(goals.length > 0 ? 'toGoalHint' : 'noGoals')}</Text>
          {goals.length === 0 && (
            <Button
              label={t('newGoal')}
              onPress={() => {
                close();
                navigation.navigate('GoalForm');
              }}
            />
          )}
        </ChoiceSheet>
      )}
    </View>
  );
}
