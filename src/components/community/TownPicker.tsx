import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Town } from '../../api/generated';
import { findNearestTown, type IslandFrame } from '../../community/islandPaths';
import { findLabelledTown, type TownLabel } from '../../community/townLabels';
import { sizes } from '../../styles/theme';
import type { Point } from '../../types/geo';
import { Touchable } from '../common/Touchable';

interface TownPickerProps {
  accessibilityLabel: string;
  towns: readonly Town[];
  frame: IslandFrame;
  labels?: readonly TownLabel[];
  onTownPress(town: Town): void;
  /** The drawing of `frame`. */
  children: ReactNode;
}

/** Reports the town whose label is tapped, or else the nearest one. A screen reader has the list below instead. */
export function TownPicker({
  accessibilityLabel,
  towns,
  frame,
  labels = [],
  onTownPress,
  children,
}: TownPickerProps): ReactElement {
  const touchPointRef = useRef<Point>(null);

  function pressNearestTown(): void {
    const point = touchPointRef.current;
    const town =
      point &&
      (findLabelledTown(labels, point) ??
        findNearestTown(towns, frame, {
          point,
          maxDistance: sizes.touchTarget,
        }));
    if (town) {
      onTownPress(town);
    }
  }

  return (
    <Touchable
      role="img"
      accessibilityLabel={accessibilityLabel}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        touchPointRef.current = {
          x: nativeEvent.locationX,
          y: nativeEvent.locationY,
        };
        return false;
      }}
      onPress={pressNearestTown}
      style={styles.picker}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Makes `locationX` and `locationY` relative to this view, not to a child.
  picker: { pointerEvents: 'box-only' },
});
