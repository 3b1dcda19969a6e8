import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../styles/theme';
import { AppText } from './AppText';

interface StatProps {
  label: string;
  /** Its non-numeric parts are drawn as small units: `2.4 km`, `4 h 28`. */
  value: string;
  variant?: 'figure' | 'figureSmall';
  color?: ColorName;
  align?: 'center';
}

export function Stat({
  label,
  value,
  variant = 'figureSmall',
  color,
  align,
}: StatProps): ReactElement {
  // The capture group puts the units at odd indices.
  const parts = value.split(/( [^\d]+)/);
  return (
    <View accessible style={styles.stat}>
      <AppText variant={variant} color={color} align={align}>
        {parts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <AppText
              key={index}
              variant={variant}
              color="textMuted"
              style={styles.unit}
            >
              {part}
            </AppText>
          ),
        )}
      </AppText>
      <AppText variant="caption" color="textMuted" align={align}>
        {label}
      </AppText>
    </View>
  );
}

/** Wraps its `Stat` children when they do not fit on one line. */
export function StatGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  unit: { fontSize: 14, fontWeight: '500' },
  stat: { flexGrow: 1, maxWidth: '100%', justifyContent: 'space-between' },
});
