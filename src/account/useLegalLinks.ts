import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../context/RuntimeContext';

export function useLegalLinks(): { title: string; onPress(): void }[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiBaseUrl } = useRuntime().services;

  return [
    { title: t('account.terms'), url: `${apiBaseUrl}/terms` },
    { title: t('account.privacyPolicy'), url: `${apiBaseUrl}/privacy` },
  ].map(page => ({
    title: page.title,
    onPress: () => navigation.navigate('Browser', page),
  }));
}
