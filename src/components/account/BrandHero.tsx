import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { BrandPanel } from '../common/BrandPanel';
import { IconButton } from '../common/IconButton';
import { Logo } from '../common/Logo';

interface BrandHeroProps {
  message: string;
  onBack?(): void;
}

export function BrandHero({ message, onBack }: BrandHeroProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsShortScreen();

  return (
    <BrandPanel
      hillHeight={isCompact ? 36 : 60}
      style={[styles.hero, isCompact && styles.compactHero]}
    >
      {onBack && (
        <IconButton
          icon="arrow-left"
          color="onBrandSurface"
          accessibilityLabel={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={[styles.wordmark, isCompact && styles.compactWordmark]}>
        <Logo size={isCompact ? 36 : 72} />
        <AppText
          role="heading"
          variant="title"
          color="onBrandSurface"
          style={!isCompact && styles.largeName}
        >
          {t('common.appName')}
        </AppText>
      </View>
      <AppText
        color="onBrandSurfaceMuted"
        align="center"
        style={styles.message}
      >
        {message}
      </AppText>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: 56,
    borderRadius: 0,
  },
  compactHero: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  wordmark: { alignItems: 'center', gap: spacing.sm },
  compactWordmark: { flexDirection: 'row' },
  back: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  largeName: { fontSize: 40, lineHeight: 50 },
  message: { maxWidth: 280 },
});
