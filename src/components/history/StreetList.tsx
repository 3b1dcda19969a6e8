import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { StreetNames } from '../map/StreetNames';

export function StreetList({
  names,
}: {
  names: readonly string[];
}): ReactElement | null {
  const { t } = useTranslation();

  if (names.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="subheading">
        {t('history.streets.title')}
      </AppText>
      <StreetNames names={names} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.sm },
});
