import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Town } from '../../api/generated';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { getRowLabel } from '../common/RowContent';
import { RowGroup } from '../common/RowGroup';
import { Touchable } from '../common/Touchable';

interface TownGroupProps {
  title: string;
  towns: readonly Town[];
  onTownPress(town: Town): void;
}

export function TownGroup({
  title,
  towns,
  onTownPress,
}: TownGroupProps): ReactElement | null {
  const isLargeText = useIsLargeText();

  if (towns.length === 0) {
    return null;
  }
  return (
    <RowGroup title={title}>
      {towns.map(town => (
        <Touchable
          key={town.id}
          accessibilityLabel={getRowLabel({
            title: town.name,
            subtitle: title,
          })}
          onPress={() => onTownPress(town)}
          style={styles.row}
        >
          {!isLargeText && (
            <Icon
              name={town.covered ? 'check-circle' : 'map-marker-outline'}
              color={town.covered ? 'highlight' : 'primary'}
            />
          )}
          <View style={styles.name}>
            <AppText>{town.name}</AppText>
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </Touchable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flex: 1, paddingVertical: spacing.sm },
});
