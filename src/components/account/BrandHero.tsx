import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { BrandPanel } from '../common/BrandPanel';
import { IconButton } from '../common/IconButton';
import { Logo } from '../common/Logo';

const MIN_TALL_WINDOW_HEIGHT = 740;

interface BrandHeroProps {
  message: string;
  onBack?(): void;
}

export function BrandHero({ message, onBack }: BrandHeroProps): ReactElement {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <BrandPanel
      hillHeight={isTall ? 84 : 36}
      style={[styles.hero, isTall && styles.tallHero]}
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
      <Logo size={isTall ? 76 : 44} />
      <AppText
        role="heading"
        variant="title"
        color="onBrandSurface"
        style={isTall && styles.largeName}
      >
        {t('common.appName')}
      </AppText>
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
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    borderRadius: 0,
  },
  tallHero: { paddingTop: spacing.xl, paddingBottom: 88 },
  back: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  largeName: { fontSize: 40, lineHeight: 50 },
  message: { maxWidth: 280 },
});
