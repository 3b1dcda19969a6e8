import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import { radii, spacing } from '../../styles/theme';
import { Divider } from './Divider';

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Draws its own part of a card, because a virtualised list has no common wrapper. */
export function CardListItem({
  isFirst,
  isLast,
  style,
  children,
}: CardListItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    item: {
      paddingHorizontal: spacing.md,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  }),
);
