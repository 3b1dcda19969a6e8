import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONES, type Tone } from './tones';

interface AvatarProps {
  /** Null draws the anonymous icon. */
  name: string | null;
  tone?: Tone;
  isLarge?: boolean;
}

export function Avatar({
  name,
  tone = 'primary',
  isLarge = false,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isLarge && styles.large,
        { backgroundColor: colors[background] },
      ]}
    >
      {name ? (
        <AppText
          variant={isLarge ? 'figureSmall' : 'bodyStrong'}
          color={foreground}
          maxFontSizeMultiplier={1}
        >
          {Array.from(name)[0].toUpperCase()}
        </AppText>
      ) : (
        <Icon
          name="account-outline"
          color={foreground}
          size={isLarge ? 30 : 22}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  large: { width: 60, height: 60 },
});
