import { useId, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { doubleTapGuard } from '../../utils/doubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  accessibilityLabel: string;
  onPress(): void;
  /** Counts every quick tap, as a stepper or a next button needs. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a label, shows that it is pressed, and takes a double tap as one press. */
export function Touchable({
  accessibilityLabel,
  onPress,
  isRepeatable = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const controlId = useId();

  function handlePress(): void {
    if (doubleTapGuard.acceptPress(isRepeatable ? controlId : undefined)) {
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
