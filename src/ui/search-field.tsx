import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';
import { colors, spacing } from './tokens';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  clearLabel: string;
  isLoading?: boolean;
}

export function SearchField({
  clearLabel,
  isLoading = false,
  ...fieldProps
}: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  return (
    <TextField
      role="searchbox"
      isLabelHidden
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={
        <View style={styles.leading}>
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors.textMuted} />
          ) : (
            <Icon name="magnify" size={22} color={colors.textMuted} />
          )}
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label={clearLabel}
            color={colors.textMuted}
            onPress={() => {
              onChangeText('');
            }}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  leading: { width: 22, alignItems: 'center', marginLeft: spacing.md, marginRight: -spacing.xs },
});
