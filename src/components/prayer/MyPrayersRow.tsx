import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrayerEntries } from '../../prayer/list/usePrayerEntries';
import { LinkRow } from '../common/LinkRow';

export function MyPrayersRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prayers, answers, isLoading } = usePrayerEntries();
  const counts = [
    prayers.length > 0 && t('prayer.list.onList', { count: prayers.length }),
    answers.length > 0 &&
      t('prayer.list.answeredCount', { count: answers.length }),
  ];
  const summary =
    counts.filter(Boolean).join(' · ') || t('prayer.list.invitation');

  return (
    <LinkRow
      icon="hands-pray"
      iconColor="highlight"
      title={t('prayer.list.title')}
      subtitle={isLoading ? t('common.loading') : summary}
      onPress={() => navigation.navigate('MyPrayers')}
    />
  );
}
