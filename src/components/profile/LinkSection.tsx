import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COMMUNITY_LINKS } from '../../config/links';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';

export function LinkSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup title={t('profile.links.title')}>
      {COMMUNITY_LINKS.map(({ id, icon, url }) => {
        const siteName = t(`profile.links.${id}.subtitle`);
        return (
          <LinkRow
            key={id}
            icon={icon}
            title={t(`profile.links.${id}.title`)}
            subtitle={siteName}
            onPress={() =>
              navigation.navigate('Browser', { title: siteName, url })
            }
          />
        );
      })}
      <LinkRow
        icon="information-outline"
        title={t('profile.about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}
