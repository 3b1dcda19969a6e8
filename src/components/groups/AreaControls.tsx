import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import type { Area } from '../../groups/area';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing, typography } from '../../styles/theme';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

/** Fits three lines of text, so that the map does not move between two taps. */
const ROW_HEIGHT = 3 * typography.caption.lineHeight;

interface AreaControlsProps {
  shape: Area['shape'];
  onResize(direction: 1 | -1): void;
  onUndo(): void;
  children: ReactNode;
}

/** Puts a circle's stepper around `children`, or a polygon's Undo beside them. */
export function AreaControls({
  shape,
  onResize,
  onUndo,
  children,
}: AreaControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  function renderStepper(
    icon: IconName,
    label: string,
    onPress: () => void,
  ): ReactElement {
    return (
      <IconButton
        isRepeatable
        icon={icon}
        accessibilityLabel={label}
        onPress={onPress}
        style={styles.stepper}
      />
    );
  }

  return (
    <View
      style={[styles.row, { minHeight: ROW_HEIGHT * Math.min(fontScale, 2) }]}
    >
      {shape === 'circle' &&
        renderStepper('minus', t('groups.area.smaller'), () => onResize(-1))}
      <View style={styles.status}>{children}</View>
      {shape === 'circle' &&
        renderStepper('plus', t('groups.area.larger'), () => onResize(1))}
      {shape === 'polygon' &&
        (isLargeText ? (
          renderStepper('undo', t('groups.area.undo'), onUndo)
        ) : (
          <Button
            isRepeatable
            variant="secondary"
            icon="undo"
            label={t('groups.area.undo')}
            onPress={onUndo}
          />
        ))}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    status: { flex: 1 },
    stepper: { borderWidth: 1, borderColor: colors.controlBorder },
  }),
);
