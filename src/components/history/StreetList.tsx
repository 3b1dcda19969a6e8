import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';

const COLLAPSED_NAME_COUNT = 4;

export function StreetList({
  names,
}: {
  names: readonly string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = names.length - COLLAPSED_NAME_COUNT;
  // "And 1 more" would take as much room as the name.
  const isCollapsed = !isExpanded && hiddenCount > 1;

  if (names.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="subheading">
        {t('history.streets.title')}
      </AppText>
      <AppText color="textMuted">
        {isCollapsed
          ? t('history.streets.andMore', {
              names: names.slice(0, COLLAPSED_NAME_COUNT).join(', '),
              count: hiddenCount,
            })
          : names.join(', ')}
      </AppText>
      <View style={styles.footer}>
        {isCollapsed && (
          <TextLink
            label={t('history.streets.showAll', { count: names.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <AppText variant="small" color="textMuted">
          {t('history.streets.credit')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
