import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  onBack(): void;
  trailing?: ReactNode;
  color?: ColorName;
}

/** The bar of a pushed screen. */
export function ScreenHeader({
  title,
  onBack,
  trailing,
  color,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        accessibilityLabel={t('common.back')}
        color={color}
        onPress={onBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            color={color}
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingRight: spacing.md },
});
