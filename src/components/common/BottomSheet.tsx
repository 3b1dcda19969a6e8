import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { SheetLockContext } from '../../context/SheetLockContext';
import { createStylesHook } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { DoubleTapBoundary } from './DoubleTapBoundary';
import { ScrollArea } from './ScrollArea';
import { Touchable } from './Touchable';

const DISMISS_DRAG_DISTANCE = 80;

interface BottomSheetProps {
  title: string;
  /** Called on Android Back, a tap outside the sheet, and a downward drag, unless `useSheetLock` prevents it. */
  onClose(): void;
  children: ReactNode;
}

/** Open while mounted. iOS presents one modal at a time, so mount one sheet at a time. */
export function BottomSheet({
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isLocked, setIsLocked] = useState(false);
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  useEffect(() => {
    offsetY.set(
      withTiming(0, { duration: 220, easing: Easing.out(Easing.cubic) }),
    );
  }, [offsetY]);

  function requestClose(): void {
    if (!isLocked) {
      onClose();
    }
  }

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      offsetY.set(withTiming(0));
      if (translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(requestClose);
      }
    },
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <DoubleTapBoundary>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Touchable
              accessibilityLabel={t('common.close')}
              disabled={isLocked}
              onPress={onClose}
              style={[
                styles.outside,
                { minHeight: Math.max(insets.top, sizes.touchTarget) },
              ]}
            />
            <Animated.View
              onAccessibilityEscape={requestClose}
              style={[styles.sheet, { paddingBottom: insets.bottom }, position]}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} style={styles.header}>
                  <View style={styles.handle} />
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                </View>
              </GestureDetector>
              <ScrollArea contentContainerStyle={styles.content}>
                <SheetLockContext value={setIsLocked}>
                  {children}
                </SheetLockContext>
              </ScrollArea>
            </Animated.View>
          </KeyboardAvoidingView>
        </DoubleTapBoundary>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    fill: { flex: 1 },
    outside: { flexGrow: 1 },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    header: {
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  }),
);
