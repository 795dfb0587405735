import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useId, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { commonTexts } from '../i18n/common';
import { translator, useTexts } from '../i18n/texts';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Rise } from './Rise';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface Dialogs {
  asked: (Confirmation & { answer: (confirmed: boolean) => void }) | null;
  hostIds: string[];
}

const useDialogs = create<Dialogs>(() => ({ asked: null, hostIds: [] }));

/** Asks in a small dialog before something is lost, and resolves to true if the user agrees. */
export function confirm(question: Confirmation): Promise<boolean> {
  useDialogs.getState().asked?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useDialogs.setState({ asked: null });
      resolve(confirmed);
    }
    useDialogs.setState({ asked: { ...question, answer } });
  });
}

export function useIsAsking(): boolean {
  return useDialogs(({ asked }) => asked !== null);
}

export function confirmDiscard(): Promise<boolean> {
  const t = translator(commonTexts);
  return confirm({
    title: t('discardTitle'),
    message: t('discardMessage'),
    confirmLabel: t('discard'),
    cancelLabel: t('keepEditing'),
  });
}

function withdrawHost(id: string): void {
  const hostIds = useDialogs.getState().hostIds.filter((other) => other !== id);
  useDialogs.setState({ hostIds });
  // A question must not outlive its user's session.
  if (hostIds.length === 0) useDialogs.getState().asked?.answer(false);
}

/** iOS shows a modal above another only from inside it, so each sheet has a host and the last one asks. */
export function DialogHost(): ReactNode {
  const t = useTexts(commonTexts);
  const id = useId();
  const asked = useDialogs((dialogs) => (dialogs.hostIds.at(-1) === id ? dialogs.asked : null));
  useEffect(() => {
    useDialogs.setState(({ hostIds }) => ({ hostIds: [...hostIds, id] }));
    return () => withdrawHost(id);
  }, [id]);

  // A browser's Back can take away the screen that asked.
  const root = use(NavigationContainerRefContext);
  useEffect(() => (asked ? root?.addListener('state', () => asked.answer(false)) : undefined), [root, asked]);
  if (!asked) return null;
  const { title, message, confirmLabel, cancelLabel = t('cancel'), answer } = asked;
  return (
    <Overlay label={title} onDismiss={() => answer(false)} className="justify-center p-6">
      <Rise style={{ width: '100%', maxWidth: 360, flexShrink: 1 }}>
        <ScrollView className="rounded-card border border-line bg-card" contentContainerClassName="gap-2 p-6">
          <Text variant="title" level={2} className="text-center">
            {title}
          </Text>
          <Text tone="muted" className="text-center">
            {message}
          </Text>
          <View className="mt-3 flex-row flex-wrap gap-2.5">
            <Button
              small
              kind="secondary"
              className="grow"
              label={cancelLabel}
              onPress={() => answer(false)}
            />
            <Button small kind="danger" className="grow" label={confirmLabel} onPress={() => answer(true)} />
          </View>
        </ScrollView>
      </Rise>
    </Overlay>
  );
}
