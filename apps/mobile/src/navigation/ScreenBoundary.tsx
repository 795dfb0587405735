import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Refusal } from '@savings-rate/domain/common/refusal';
import { Component, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState, Loading } from '../components/EmptyState';
import { StackScreen } from '../components/Screen';
import { problemOf } from '../core/api';
import { commonTexts } from '../i18n/common';
import { useTexts } from '../i18n/texts';
import { useActiveEngine } from '../sync/active';
import { useWholeFrom } from '../sync/hooks';
import { navigationTexts } from './texts';

function Failure({ error, retry }: { error: unknown; retry: () => void }): ReactNode {
  const t = useTexts(navigationTexts);
  const common = useTexts(commonTexts);
  const navigation = useNavigation();
  const isGone = error instanceof Refusal;
  const mayStillCome = useWholeFrom() !== null && isGone;
  return (
    <StackScreen title={common('appName')}>
      {mayStillCome ? (
        <Loading />
      ) : (
        <EmptyState icon="alert-circle" title={problemOf(error).message}>
          {isGone ? (
            <Button
              label={t('goHome')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
            />
          ) : (
            <Button label={common('retry')} onPress={retry} />
          )}
        </EmptyState>
      )}
    </StackScreen>
  );
}

/** Keeps a failure to its screen, as when `ledger.require` meets a record that another device deleted. */
class ScreenBoundary extends Component<{ children: ReactNode }, { error?: unknown }> {
  override state: { error?: unknown } = {};
  private unsubscribe: (() => void) | undefined;
  private readonly retry = (): void => this.setState({ error: undefined });

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override componentDidMount(): void {
    // The record may yet arrive, with an older month of a first sync.
    this.unsubscribe = useActiveEngine.getState().engine?.subscribe(() => {
      if (this.state.error instanceof Refusal) this.retry();
    });
  }

  override componentWillUnmount(): void {
    this.unsubscribe?.();
  }

  override render(): ReactNode {
    const { error } = this.state;
    return error ? <Failure error={error} retry={this.retry} /> : this.props.children;
  }
}

/** A browser keeps covered screens in the page, where the keyboard would still reach them. */
function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View className={`flex-1 ${isHidden ? 'invisible' : ''}`}>{children}</View>;
}

export function withinBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <HiddenWhenCovered>
      <ScreenBoundary>{children}</ScreenBoundary>
    </HiddenWhenCovered>
  );
}
