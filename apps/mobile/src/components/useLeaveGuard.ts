import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { device } from '../core/device';
import { confirmDiscard } from './confirm';

/** Asks before a screen with unsaved text is left. Returns a way back that does not ask, for after a save. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    if (saved.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
  useEffect(() => (dirty ? device.askBeforeClosing() : undefined), [dirty]);

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
