import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { shieldTap, TapShield } from './TapShield';

/** Sheets and dialogs draw above everything, so the lock sets this to true to put them away. */
export const OverlaysHidden = createContext(false);

interface OverlayProps {
  label: string;
  onDismiss: () => void;
  /** Where the content sits. */
  className: string;
  /** In a browser, a dialog is open above it. Phones see to that themselves. */
  covered?: boolean;
  children: ReactNode;
}

/** A modal layer over a dimmed screen. Escape, Android's Back and a press outside all dismiss it. */
export function Overlay({ label, onDismiss, className, covered, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      visible={!use(OverlaysHidden)}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className={`flex-1 items-center bg-black/50 ${className}`} onAccessibilityEscape={onDismiss}>
          <View
            aria-hidden
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => {
              shieldTap(event);
              onDismiss();
            }}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
