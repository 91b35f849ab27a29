import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

export const CODE_LENGTH = 6;

/** Leaves room for the spaces that come with a pasted code. */
const MAX_PASTED_LENGTH = 20;

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({ label, code, isInvalid, onChange }: CodeInputProps): ReactElement {
  return (
    <CodeField
      aria-label={label}
      value={code}
      onChangeText={(text) => onChange(text.replaceAll(/\D/g, '').slice(0, CODE_LENGTH))}
      cellCount={CODE_LENGTH}
      maxLength={MAX_PASTED_LENGTH}
      // With a hidden caret, Android shows no paste menu in an empty field.
      caretHidden={code !== ''}
      inputMode="numeric"
      autoComplete="one-time-code"
      keyboardAppearance="dark"
      autoFocus
      rootStyle={styles.cells}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[styles.cell, isInvalid && styles.invalid, isFocused && styles.focused]}
        >
          <Text variant="figure" isTabular maxFontSizeMultiplier={1.5}>
            {symbol}
          </Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.sunken,
  },
  invalid: { borderColor: colors.danger },
  focused: { borderWidth: 2, borderColor: colors.text },
});
