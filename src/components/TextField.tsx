import {
  Children,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { spacing } from '@/theme';
import { FieldError } from './FieldError';
import { HStack } from './Stack';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useHasLargeText } from './use-large-text';

export type TextFieldHandle = { focus(): void };

export type TextFieldProps = Omit<TextInputProps, 'style' | 'ref'> & {
  label: string;
  error?: string;
  hint?: string;
  /** A unit or a small control after the input. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldHandle>;
};

/**
 * A label over an input, for use in a `Card`. By default the return key moves to the next field.
 * In a sheet, which is another window on Android, `onSubmitEditing` must focus that field.
 */
export function TextField({
  label,
  error,
  hint,
  trailing,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const input = useRef<ComponentRef<typeof NativeTextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focus = () => input.current?.focus();
  useImperativeHandle(ref, () => ({ focus }), []);

  const movesToNextField = !inputProps.multiline && !inputProps.returnKeyType;
  const labelColor = isFocused ? 'text' : 'textSecondary';
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focus} style={[styles.field, style]}>
      <Text aria-hidden variant="label" color={error ? 'error' : labelColor}>
        {label}
      </Text>
      <HStack>
        <TextInput
          ref={input}
          aria-label={label}
          maxLength={MAX_TEXT_LENGTH}
          {...(movesToNextField && nextFieldProps)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </HStack>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Pressable>
  );
}

/** Puts fields side by side, or stacks them when the text is large. Give each a `flex` style. */
export function FieldRow({ children }: { children: ReactNode }) {
  const hasLargeText = useHasLargeText();
  if (!hasLargeText) return <View style={styles.row}>{children}</View>;
  return (
    <View>
      {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
    </View>
  );
}

const nextFieldProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

const styles = StyleSheet.create({
  field: { paddingTop: spacing.md, paddingBottom: 10 },
  input: { flex: 1, minHeight: 26 },
  multiline: { minHeight: 66, paddingTop: 2, textAlignVertical: 'top' },
  row: { flexDirection: 'row', gap: spacing.md },
});
