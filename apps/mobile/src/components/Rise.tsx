import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { ENTRY_MS, useReducedMotion } from '../theme/motion';

interface RiseProps {
  distance?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A short fade and rise on entry; none under reduced motion. */
export function Rise({ distance = 10, style, children }: RiseProps): ReactNode {
  const reduced = useReducedMotion();
  const [entry] = useState(() => new Animated.Value(reduced ? 1 : 0));
  useEffect(() => {
    if (reduced) return entry.setValue(1);
    Animated.timing(entry, {
      toValue: 1,
      duration: ENTRY_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [entry, reduced]);
  const translateY = entry.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View style={[style, { opacity: entry, transform: [{ translateY }] }]}>{children}</Animated.View>
  );
}
