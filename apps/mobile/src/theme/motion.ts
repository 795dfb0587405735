import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const ENTRY_MS = 180;

const useMotion = create(() => ({ reduced: true }));
const setReduced = (reduced: boolean): void => useMotion.setState({ reduced });

void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

export function useReducedMotion(): boolean {
  return useMotion((motion) => motion.reduced);
}
