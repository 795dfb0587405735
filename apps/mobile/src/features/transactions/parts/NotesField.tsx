import { transactionEdits } from '@savings-rate/domain/edits/transactions';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { refusalsByField } from '@savings-rate/domain/common/refusal';
import { memo, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { TextField } from '../../../components/Field';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { device } from '../../../core/device';
import { useLocale, useTexts } from '../../../i18n/texts';
import { submit } from '../../../sync/actions';
import { detailTexts } from '../texts';

const PAUSE_MS = 800;

/** Saves by itself: after a pause in typing, and when the field, the screen or the app is left. */
export const NotesField = memo(function NotesField({
  id,
  notes = '',
}: Pick<Transaction, 'id' | 'notes'>): ReactNode {
  const t = useTexts(detailTexts);
  const locale = useLocale();
  // Only unsaved text is held here, so that a note changed on another device shows.
  const [typed, setTyped] = useState<string>();
  const savable = useRef<string>(undefined);
  const problemWith = (text?: string): string | undefined =>
    refusalsByField(transactionEdits.editTransaction.input, { id, notes: text }).notes?.text[locale];
  const error = problemWith(typed);
  useLeaveGuard(error !== undefined);

  const save = useCallback(() => {
    const text = savable.current;
    savable.current = undefined;
    if (text !== undefined && submit('editTransaction', { id, notes: text })) setTyped(undefined);
  }, [id]);

  useEffect(() => {
    if (typed === undefined) return undefined;
    const timer = setTimeout(save, PAUSE_MS);
    const stopAsking = device.askBeforeClosing();
    const listener = AppState.addEventListener('change', save);
    return () => {
      clearTimeout(timer);
      stopAsking();
      listener.remove();
    };
  }, [typed, save]);
  useEffect(() => save, [save]);

  return (
    <TextField
      multiline
      label={t('notes')}
      value={typed ?? notes}
      error={error}
      onBlur={save}
      onChangeText={(text) => {
        savable.current = problemWith(text) ? undefined : text;
        setTyped(text);
      }}
    />
  );
});
