import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';
import { StreetCredit } from './StreetCredit';

const COLLAPSED_NAME_COUNT = 4;
/** Not a comma, because a name can contain one: "Main Street, Kilcar". */
const NAME_SEPARATOR = ' · ';

interface StreetNamesProps {
  names: readonly string[];
  /** False where the screen has the credit elsewhere. */
  hasCredit?: boolean;
}

/** A run of street names that expands. */
export function StreetNames({
  names,
  hasCredit = true,
}: StreetNamesProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = names.length - COLLAPSED_NAME_COUNT;
  // "And 1 more" would take as much room as the name.
  const isCollapsed = !isExpanded && hiddenCount > 1;

  return (
    <>
      <AppText color="textMuted">
        {isCollapsed
          ? t('history.streets.andMore', {
              names: names.slice(0, COLLAPSED_NAME_COUNT).join(NAME_SEPARATOR),
              count: hiddenCount,
            })
          : names.join(NAME_SEPARATOR)}
      </AppText>
      <View
        style={[
          styles.footer,
          isCollapsed && !hasCredit && styles.compactFooter,
        ]}
      >
        {isCollapsed && (
          <TextLink
            label={t('history.streets.showAll', { count: names.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {hasCredit && <StreetCredit />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  compactFooter: { marginVertical: -spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
