import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  ScrollView,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonTexts } from '../i18n/common';
import { useTexts } from '../i18n/texts';
import { COLUMN_WIDTH, GUTTER } from '../theme/theme';
import { IconButton } from './Button';
import { confirmDiscard, DialogHost, useIsAsking } from './confirm';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import type { Choice } from './Pill';
import { Rise } from './Rise';
import { ListRow } from './Row';
import { Text } from './Text';
import { ToastHost } from './toast';
import { useLeaveGuard } from './useLeaveGuard';

const DISMISSING_DRAG = 60;

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Something typed is unsaved: dismissing asks first. */
  dirty?: boolean;
  children?: ReactNode;
}

/** Follows a finger on the handle through an animated value, so that a drag redraws nothing. */
function useDrag(onDismiss: () => void): { translateY: Animated.Value; handle: ViewProps } {
  const [translateY] = useState(() => new Animated.Value(0));
  const startY = useRef(0);
  const distanceOf = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(0, nativeEvent.pageY - startY.current);
  const handle: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => void (startY.current = nativeEvent.pageY),
    onResponderMove: (event) => translateY.setValue(distanceOf(event)),
    onResponderTerminate: () => translateY.setValue(0),
    onResponderRelease(event) {
      translateY.setValue(0);
      if (distanceOf(event) > DISMISSING_DRAG) onDismiss();
    },
  };
  return { translateY, handle };
}

function SheetInView({ title, onClose, dirty, children }: SheetProps): ReactNode {
  const t = useTexts(commonTexts);
  const { bottom } = useSafeAreaInsets();
  const { translateY, handle } = useDrag(dismiss);
  const isAsking = useIsAsking();

  function dismiss(): void {
    if (dirty) void confirmDiscard().then((discard) => discard && onClose());
    else onClose();
  }

  return (
    <Overlay
      label={title}
      onDismiss={dismiss}
      covered={Platform.OS === 'web' && isAsking}
      className="justify-end"
    >
      <Rise distance={40} style={{ width: '100%', maxWidth: COLUMN_WIDTH, maxHeight: '88%' }}>
        <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>
          <View className="shrink rounded-t-card bg-card">
            <View className="pl-4 pr-2 pt-2.5" {...handle}>
              <View className="h-[5px] w-11 self-center rounded-full bg-line" />
              <View className="flex-row items-center gap-2">
                <Text variant="title" level={2} className="flex-1 py-2">
                  {title}
                </Text>
                <IconButton icon="close" label={t('close')} onPress={dismiss} />
              </View>
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                gap: 12,
                padding: GUTTER,
                paddingTop: 4,
                paddingBottom: bottom + GUTTER,
              }}
            >
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </Rise>
      <DialogHost />
      <ToastHost position="top" />
    </Overlay>
  );
}

/** A browser's Back and its close button would otherwise take the sheet away without a question. */
function LeaveGuard(): null {
  useLeaveGuard(true);
  return null;
}

/** A bottom sheet for a short form or a picker, open while it is mounted. Its children are 12 apart, and scroll. */
export function Sheet(props: SheetProps): ReactNode {
  // A browser's Back can change the tab under a sheet, which then waits there with what was typed.
  const isInView = useIsFocused();
  return (
    <>
      {isInView && <SheetInView {...props} />}
      {props.dirty && <LeaveGuard />}
    </>
  );
}

export interface ChoiceSheetProps<Value> extends SheetProps {
  choices: readonly Choice<Value>[];
  value?: Value;
  /** Called after `onClose`. */
  onChoose: (value: Value) => void;
}

/** One choice out of a list. Children go above the list. */
export function ChoiceSheet<Value>(props: ChoiceSheetProps<Value>): ReactNode {
  const { choices, value, onChoose, children, ...sheet } = props;
  return (
    <Sheet {...sheet}>
      {children}
      <View role="radiogroup" aria-label={sheet.title}>
        {choices.map((choice, index) => (
          <ListRow
            key={index}
            bare
            role="radio"
            aria-checked={choice.value === value}
            icon={choice.icon}
            title={choice.label}
            titleTone={choice.value === value ? 'link' : 'ink'}
            detail={choice.detail}
            trailing={choice.value === value && <Icon name="checkmark" tone="link" />}
            onPress={() => {
              sheet.onClose();
              onChoose(choice.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
