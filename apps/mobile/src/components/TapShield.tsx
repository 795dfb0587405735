import { useEffect, type ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
/** How far a second tap strays from the first. */
const REACH = 22;

const useLastTap = create<{ spot?: { left: number; top: number } }>(() => ({}));

/** A click on the shield must not take the focus from a field that the first one opened. */
const KEEP_FOCUS: object =
  Platform.OS === 'web' ? { onMouseDown: (event: Event) => event.preventDefault() } : {};

/** Covers the spot of a tap for a moment. A key or a screen reader presses without a spot. */
export function shieldTap(event: Partial<GestureResponderEvent> | undefined): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) useLastTap.setState({ spot: { left: pageX - REACH, top: pageY - REACH } });
}

/**
 * Takes the second half of a double tap, which would land on whatever the first brought up.
 * It goes last in each window: the app's, and each overlay's.
 */
export function TapShield(): ReactNode {
  const { spot } = useLastTap();
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useLastTap.setState({ spot: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  if (!spot) return null;
  return (
    <View
      aria-hidden
      testID="tap-shield"
      className="absolute"
      style={{ ...spot, width: 2 * REACH, height: 2 * REACH }}
      onStartShouldSetResponder={() => true}
      {...KEEP_FOCUS}
    />
  );
}
