import { useState, type ComponentType, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { withAlpha } from './color';
import { Icon } from './icon';
import { Text } from './text';
import { colors, radii, spacing, typography } from './tokens';
import { useAnnouncement } from './use-announcement';

// iOS makes the highlight translucent; Android paints the colour as given, behind light text.
const SELECTION_COLOR = Platform.OS === 'android' ? withAlpha(colors.info, 0.35) : colors.info;

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter in code points, as the server counts. Longer text is flagged, not truncated. */
  maxCharacterCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  inputComponent?: ComponentType<TextInputProps>;
  ref?: Ref<TextInput>;
}

function FieldMessage({ hint, error }: Pick<TextFieldProps, 'hint' | 'error'>): ReactElement {
  if (error === undefined) {
    return (
      <Text variant="caption" color="textMuted" style={styles.fill}>
        {hint}
      </Text>
    );
  }
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color={colors.danger} />
      <Text role="alert" aria-live="polite" color="danger" style={styles.fill}>
        {error}
      </Text>
    </View>
  );
}

function CharacterCounter({
  text = '',
  maxCount,
}: {
  text?: string;
  maxCount: number;
}): ReactElement {
  const count = Array.from(text).length;
  return (
    <Text variant="caption" color={count > maxCount ? 'danger' : 'textMuted'} isTabular>
      {count}/{maxCount}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  maxCharacterCount,
  leading,
  trailing,
  inputComponent: Input = TextInput,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const hasError = error !== undefined;
  const hasCounter = maxCharacterCount !== undefined;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={SELECTION_COLOR}
          selectionHandleColor={colors.info}
          cursorColor={colors.info}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline === true && styles.multiline, style]}
        />
        {trailing}
      </View>
      {(hasError || hasCounter || hint !== undefined) && (
        <View style={styles.messages}>
          <FieldMessage hint={hint} error={error} />
          {hasCounter && <CharacterCounter text={inputProps.value} maxCount={maxCharacterCount} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: spacing.md,
    color: colors.text,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
  },
  multiline: { minHeight: 72, maxHeight: 160, textAlignVertical: 'top' },
  messages: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  error: { flex: 1, flexDirection: 'row', gap: 6 },
  fill: { flex: 1 },
});
