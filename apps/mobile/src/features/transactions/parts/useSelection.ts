import { useNavigation } from '@react-navigation/native';
import { MAX_BATCH_SIZE } from '@savings-rate/domain/edits/transactions';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useProGate } from '../../../components/useProGate';
import { showError } from '../../../components/toast';
import { translator } from '../../../i18n/texts';
import { selectionTexts } from '../texts';

/** Each batch is an edit of its own, and all of them are applied in one go. */
const MAX_SELECTED = 10 * MAX_BATCH_SIZE;

export interface Selection {
  /** Undefined unless rows are being selected. */
  ids: ReadonlySet<string> | undefined;
  start: () => void;
  stop: () => void;
  take: (rows: readonly Transaction[]) => void;
  /** These two keep their identity, so that selecting a row redraws only that row. */
  onPress: (id: string, event?: GestureResponderEvent) => void;
  onLongPress: (id: string) => void;
}

type Modifiers = Partial<Record<'shiftKey' | 'ctrlKey' | 'metaKey', boolean>>;

function idsBetween(rows: readonly Transaction[], from: string | undefined, to: string): string[] {
  const [start, end] = [from, to].map((id) => rows.findIndex((row) => row.id === id)) as [number, number];
  if (start < 0) return [to];
  return rows.slice(Math.min(start, end), Math.max(start, end) + 1).map(({ id }) => id);
}

/** A long press starts selecting. In a browser so does a click with Ctrl or ⌘, and Shift takes a range. */
export function useSelection(rows: readonly Transaction[]): Selection {
  const navigation = useNavigation();
  const { locked, gate } = useProGate();
  const [state, setState] = useState<{ ids: ReadonlySet<string>; lastId?: string }>();
  const ids = locked ? undefined : state?.ids;

  function select(next: ReadonlySet<string>, lastId?: string): void {
    if (next.size <= MAX_SELECTED) setState({ ids: next, lastId });
    else showError(translator(selectionTexts)('tooMany', { limit: MAX_SELECTED }));
  }
  const pick = gate((id: string, asRange = false) => {
    const next = new Set(ids);
    if (asRange) for (const each of idsBetween(rows, state?.lastId, id)) next.add(each);
    else if (!next.delete(id)) next.add(id);
    select(next, id);
  });
  function press(id: string, event?: GestureResponderEvent): void {
    const { shiftKey, ctrlKey, metaKey } = (event ?? {}) as Modifiers;
    if (ids || shiftKey || ctrlKey || metaKey) pick(id, shiftKey);
    else navigation.navigate('Transaction', { id });
  }

  const latest = useRef({ pick, press });
  useLayoutEffect(() => {
    latest.current = { pick, press };
  });
  return {
    ids,
    start: gate(() => setState({ ids: new Set() })),
    take: (taken) => select(new Set(taken.map(({ id }) => id))),
    stop: useCallback(() => setState(undefined), []),
    onPress: useCallback((id, event) => latest.current.press(id, event), []),
    onLongPress: useCallback((id) => latest.current.pick(id), []),
  };
}
