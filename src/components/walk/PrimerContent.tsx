import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { PrimerStep } from '../../recording/useLocationPrimer';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import type { IconName } from '../common/Icon';
import { Illustration } from '../common/Illustration';
import { RowContent } from '../common/RowContent';
import { RowGroup } from '../common/RowGroup';

const STEP_ICONS = {
  intro: 'map-marker',
  background: 'cellphone-lock',
  ready: 'check-bold',
  denied: 'map-marker-off',
  approximate: 'map-marker-radius',
  servicesOff: 'crosshairs-off',
} satisfies Record<string, IconName>;

const FACTS = [
  { name: 'foreground', icon: 'map-marker-path' },
  { name: 'background', icon: 'cellphone-lock' },
  { name: 'privacy', icon: 'lock-outline' },
] as const;

export function PrimerContent({ step }: { step: PrimerStep }): ReactElement {
  const { t } = useTranslation();
  const { platform } = useRuntime().services;
  const isShortScreen = useIsShortScreen();
  const textKey = step === 'blocked' ? 'denied' : step;
  const title = t(`walk.primer.${textKey}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.content}>
      {(!isShortScreen || step === 'ready') && (
        <Illustration icon={STEP_ICONS[textKey]} />
      )}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isShortScreen ? 'heading' : 'title'}
          align="center"
        >
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {t(`walk.primer.${textKey}.message`)}
        </AppText>
      </View>
      {textKey === 'intro' && (
        <RowGroup>
          {FACTS.map(({ name, icon }) => (
            <RowContent
              key={name}
              icon={icon}
              title={t(`walk.primer.facts.${name}.title`)}
              subtitle={t(`walk.primer.facts.${name}.message`)}
            />
          ))}
        </RowGroup>
      )}
      {textKey === 'background' && (
        <Banner
          icon="gesture-tap"
          tone="primary"
          message={t('walk.primer.background.android')}
        />
      )}
      {(textKey === 'denied' ||
        textKey === 'approximate' ||
        textKey === 'servicesOff') && (
        <Banner
          icon="cog-outline"
          tone="primary"
          message={t(`walk.primer.${textKey}.${platform}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  text: { gap: spacing.sm },
});
