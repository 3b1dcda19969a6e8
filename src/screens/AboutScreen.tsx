import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHero } from '../components/account/BrandHero';
import { AppText } from '../components/common/AppText';
import { LinkRow } from '../components/common/LinkRow';
import { RowContent } from '../components/common/RowContent';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { useLegalLinks } from '../account/useLegalLinks';
import { useRuntime } from '../context/RuntimeContext';
import type { TabStackScreenProps } from '../navigation/types';
import { version } from '../../package.json';

const CREDITS = ['streets', 'towns', 'coastline', 'typeface', 'icons'] as const;

export function AboutScreen({
  navigation,
}: TabStackScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { apiBaseUrl } = useRuntime().services;
  const legalLinks = useLegalLinks();

  return (
    <Screen
      hero={
        <BrandHero
          message={t('profile.about.meaning')}
          onBack={navigation.goBack}
        />
      }
    >
      <RowGroup title={t('profile.about.pointsTitle')}>
        <RowContent title={t('profile.about.points')} />
      </RowGroup>
      <RowGroup>
        <LinkRow
          title={t('common.contact')}
          onPress={() =>
            navigation.navigate('Browser', {
              title: t('common.contact'),
              url: `${apiBaseUrl}/contact`,
            })
          }
        />
        {legalLinks.map(link => (
          <LinkRow key={link.title} {...link} />
        ))}
      </RowGroup>
      <RowGroup title={t('profile.about.creditsTitle')}>
        {CREDITS.map(credit => (
          <RowContent
            key={credit}
            title={t(`profile.about.credits.${credit}.title`)}
            subtitle={t(`profile.about.credits.${credit}.subtitle`)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted" align="center">
        {t('profile.about.version', { version })}
      </AppText>
    </Screen>
  );
}
