import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../styles/theme';
import { StatGroup } from '../common/Stat';

/** Up to four `Stat` children: in a line where they fit, and otherwise in two columns. */
export function StatGrid({ children }: PropsWithChildren): ReactElement {
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const stats = Children.toArray(children);

  if (!isLargeText && !(isNarrowScreen && stats.length > 3)) {
    return <StatGroup>{children}</StatGroup>;
  }
  return (
    <StatGroup>
      {stats.map((stat, index) => (
        <View key={index} style={styles.cell}>
          {stat}
        </View>
      ))}
    </StatGroup>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: '47%', maxWidth: '100%', paddingRight: spacing.xs },
});
