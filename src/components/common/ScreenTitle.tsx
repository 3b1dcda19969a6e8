import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';

interface ScreenTitleProps {
  title: string;
  overline?: string;
  trailing?: ReactNode;
}

/** The large title at the top of a screen's content. */
export function ScreenTitle({
  title,
  overline,
  trailing,
}: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {overline !== undefined && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
