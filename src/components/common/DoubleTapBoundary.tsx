import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { DOUBLE_TAP_SLOP, doubleTapGuard } from '../../utils/doubleTapGuard';

function observeTouchStart({ nativeEvent }: GestureResponderEvent): boolean {
  doubleTapGuard.recordTouchStart(nativeEvent);
  // Becoming the responder would disable the scroll views inside.
  return false;
}

/** Absorbs a second tap over native views, such as text inputs, that never call `acceptPress`. */
function TouchBlocker(): ReactElement | null {
  const touch = useStore(doubleTapGuard.guardedTouch);
  return (
    touch && (
      <View
        collapsable={false}
        style={[styles.blocker, { left: touch.pageX, top: touch.pageY }]}
      />
    )
  );
}

/** Connects `doubleTapGuard` to a window, which it must fill. Each `Modal` needs its own. */
export function DoubleTapBoundary({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <View
      onStartShouldSetResponderCapture={observeTouchStart}
      style={styles.boundary}
    >
      {children}
      <TouchBlocker />
    </View>
  );
}

const styles = StyleSheet.create({
  boundary: { flex: 1 },
  blocker: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
