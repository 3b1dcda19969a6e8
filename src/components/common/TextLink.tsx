import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  style,
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.link, style]}
    >
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
