import {
  type ReactElement,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { CanOpenKeyboardContext } from '@/components/ui/AppModal';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { MAX_FONT_SCALE } from '@/theme/fontScale';
import { useTheme } from '@/theme/ThemeProvider';
import { TEXT_STYLES } from '@/theme/typography';

import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  prefix?: string;
  suffix?: string;
  onBlur?: () => void;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

export function TextField({
  label,
  accessibilityLabel = label,
  error,
  hint,
  prefix,
  suffix,
  autoFocus,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isEmpty = !inputProps.value;
  const canOpenKeyboard = useContext(CanOpenKeyboardContext);
  const [isFocusDeferred] = useState(autoFocus && !canOpenKeyboard);

  useEffect(() => {
    if (isFocusDeferred && canOpenKeyboard) inputRef.current?.focus();
  }, [isFocusDeferred, canOpenKeyboard]);

  function focusInput(): void {
    inputRef.current?.focus();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput}>
      <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
        <Row gap={prefix?.length === 1 ? 1 : 3}>
          {prefix ? (
            <AppText
              aria-hidden
              variant="value"
              color={isEmpty ? 'textMuted' : 'textPrimary'}
              style={isEmpty && styles.placeholder}
            >
              {prefix}
            </AppText>
          ) : null}
          <TextInput
            ref={inputRef}
            aria-label={accessibilityLabel}
            accessibilityHint={error ?? hint}
            autoFocus={autoFocus && !isFocusDeferred}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={[
              styles.input,
              inputProps.multiline && styles.multiline,
              isEmpty && styles.placeholder,
              { color: colors.textPrimary },
            ]}
            {...inputProps}
          />
          {suffix ? (
            <AppText aria-hidden variant="detailStrong" color="textMuted">
              {suffix}
            </AppText>
          ) : null}
        </Row>
      </FieldFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    ...TEXT_STYLES.value,
    flex: 1,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  placeholder: { fontFamily: TEXT_STYLES.body.fontFamily },
  multiline: { ...TEXT_STYLES.body, minHeight: 64, textAlignVertical: 'top' },
});
