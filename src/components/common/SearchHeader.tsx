import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchHeaderProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'value' | 'onChangeText'
> {
  onClose(): void;
}

/** The header of a search screen. It opens the keyboard. */
export function SearchHeader({
  onClose,
  ...fieldProps
}: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <TextField
        autoFocus
        isLabelHidden
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        icon="magnify"
        trailing={
          <IconButton
            icon="close"
            accessibilityLabel={t('common.closeSearch')}
            onPress={onClose}
          />
        }
        {...fieldProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
