import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatAnswerLabel,
  formatOrigin,
  isMarkerEntry,
  type PrayerEntry,
} from '../../prayer/list/prayerEntries';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface PrayerCardProps {
  entry: PrayerEntry;
  today: string;
}

/** A prayer opens its form, and a marker opens its walk. */
export const PrayerCard = memo(
  ({ entry, today }: PrayerCardProps): ReactElement => {
    const navigation = useNavigation();
    const { text, answer } = entry;
    const answerLabel =
      answer || isMarkerEntry(entry) ? formatAnswerLabel(answer, today) : null;
    const origin = formatOrigin(entry, today);
    const labelParts = [text, answerLabel, answer?.text, origin];

    function openEntry(): void {
      if (isMarkerEntry(entry)) {
        navigation.navigate('WalkDetail', { localId: entry.walk.localId });
      } else {
        navigation.navigate('EditPrayer', { id: entry.id });
      }
    }

    return (
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={openEntry}
        style={styles.target}
      >
        <Card style={styles.card}>
          <View style={styles.texts}>
            {answerLabel !== null && (
              <AppText variant="label" color="highlight">
                {answerLabel}
              </AppText>
            )}
            <AppText variant="subheading">{text}</AppText>
            {answer?.text ? <AppText>{answer.text}</AppText> : null}
            <AppText variant="caption" color="textMuted">
              {origin}
            </AppText>
          </View>
          {answerLabel === null && (
            <Icon name="chevron-right" color="textMuted" />
          )}
        </Card>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  target: { marginBottom: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
