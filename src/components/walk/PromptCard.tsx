import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePolledValue } from '../../hooks/usePolledValue';
import { usePreferences } from '../../preferences/usePreferences';
import { formatFocusHeading } from '../../prayer/focus';
import { getPrompt } from '../../prayer/prompts';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const PROMPT_DURATION_SECONDS = 3 * 60;
const POLL_INTERVAL_MS = 1000;

interface PromptCardProps {
  focus: string | null;
  /** Selects the first prompt, so that walks with one focus begin differently. */
  startedAtMs: number;
}

/** Shows one prompt at a time. With prompts switched off, it shows only the focus. */
export const PromptCard = memo(
  ({ focus, startedAtMs }: PromptCardProps): ReactElement | null => {
    const { t } = useTranslation();
    const { recorder } = useRuntime();
    const { showsPrayerPrompts } = usePreferences();
    const isFloating = !useIsLargeText();
    const [origin, setOrigin] = useState({
      index: Math.floor(startedAtMs / 1000),
      movingSeconds: 0,
    });
    const index = usePolledValue(() => {
      const elapsedSeconds = Math.max(
        0,
        recorder.getMovingSeconds() - origin.movingSeconds,
      );
      return (
        origin.index + Math.floor(elapsedSeconds / PROMPT_DURATION_SECONDS)
      );
    }, POLL_INTERVAL_MS);
    const heading = formatFocusHeading(focus);

    if (!showsPrayerPrompts) {
      return focus === null ? null : (
        <Card isFloating={isFloating} style={styles.card}>
          <Icon name="hands-pray" color="highlight" size={20} />
          <AppText numberOfLines={2} style={styles.text}>
            {heading}
          </AppText>
        </Card>
      );
    }

    const { text, reference } = getPrompt(focus, index);
    return (
      <Touchable
        accessibilityLabel={`${heading}. ${text} ${reference}`}
        accessibilityHint={t('prayer.nextPrompt')}
        onPress={() =>
          setOrigin({
            index: index + 1,
            movingSeconds: recorder.getMovingSeconds(),
          })
        }
      >
        <Card isFloating={isFloating} style={styles.card}>
          <View style={styles.text}>
            <View style={styles.heading}>
              <Icon name="hands-pray" color="highlight" size={16} />
              <AppText
                variant="label"
                color="highlight"
                numberOfLines={isFloating ? 1 : undefined}
                style={styles.text}
              >
                {heading}
              </AppText>
            </View>
            <AppText>{text}</AppText>
            <AppText variant="caption" color="textMuted">
              {reference}
            </AppText>
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </Card>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, gap: 2 },
});
