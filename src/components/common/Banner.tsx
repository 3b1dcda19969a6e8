import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';
import { TONES, type Tone } from './tones';

interface BannerProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  title,
  tone = 'highlight',
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONES[tone];
  useAnnouncement(title === undefined ? message : `${title}. ${message}`);

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      {!isLargeText && <Icon name={icon} color={foreground} size={20} />}
      <View style={styles.text}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
        {action && (
          <TextLink
            {...action}
            style={[styles.action, !isLargeText && styles.compactAction]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
  action: { alignSelf: 'flex-start' },
  // The link's touch target is taller than its text.
  compactAction: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
