import { useEffect, useId, useState, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, Platform, TextInput, View, type TextInputProps } from 'react-native';
import { commonTexts } from '../i18n/common';
import { useTexts } from '../i18n/texts';
import type { IconName } from '../theme/icons';
import { usePalette } from '../theme/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Only screen readers get the label, as in a search field. */
  hideLabel?: boolean;
  /** Shown under the field, in place of the hint. */
  error?: string;
  hint?: string;
}

/** A problem in words, announced when it appears. Nothing when there is none. */
export function ErrorText({ children, id }: { children: string | undefined; id?: string }): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (children && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  if (!children) return null;
  return (
    <Text id={id} role="alert" aria-live="polite" variant="caption" tone="bad">
      {children}
    </Text>
  );
}

interface FieldFrameProps extends FieldProps {
  focused?: boolean;
  noteId?: string;
  className?: string;
  children: ReactNode;
}

/** The label, the box and the note that every kind of field shares. */
export function FieldFrame(props: FieldFrameProps): ReactNode {
  const { label, hideLabel, error, hint, focused, noteId, className = '', children } = props;
  const resting = error ? 'border-bad' : 'border-line';
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text aria-hidden variant="label" tone="muted">
          {label}
        </Text>
      )}
      <View
        className={`min-h-12 flex-row items-center rounded-tile bg-card ${focused ? 'border-2 border-link' : `border p-px ${resting}`}`}
      >
        {children}
      </View>
      <ErrorText id={noteId}>{error}</ErrorText>
      {hint && !error ? (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hideLabel, error, hint, icon, leading, trailing, className, onFocus, onBlur, ...input } =
    props;
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const palette = usePalette();
  return (
    <FieldFrame {...{ label, hideLabel, error, hint, focused, noteId, className }}>
      {icon && (
        <View className="pl-3">
          <Icon name={icon} />
        </View>
      )}
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        placeholderTextColor={palette.muted}
        // A field that grows leaves scrolling to the screen, which iOS then moves clear of the keyboard.
        scrollEnabled={!input.multiline}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 rounded-xl px-3 py-2.5 font-regular text-[16px] text-ink ${input.multiline ? 'min-h-[88px]' : 'min-h-11'}`}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {trailing}
    </FieldFrame>
  );
}

/** `isNew` has password managers offer a new password, not the saved one. */
export function PasswordField({ isNew, ...rest }: TextFieldProps & { isNew?: boolean }): ReactNode {
  const t = useTexts(commonTexts);
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'hideTyping' : 'showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
      {...rest}
    />
  );
}

export function EmailField(props: TextFieldProps): ReactNode {
  return (
    <TextField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}
