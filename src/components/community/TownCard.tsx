import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Town } from '../../api/generated';
import { ROUTE_WINDOW_DAYS } from '../../community/queries';
import type { UncountedWalk } from '../../community/uncountedWalks';
import { useUncountedWalks } from '../../community/useUncountedWalks';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ScrollArea } from '../common/ScrollArea';
import { TextLink } from '../common/TextLink';

const MAX_HEIGHT_FRACTION = 0.4;

/** Leads to where the reason can be changed or seen. */
function UncountedWalkLink({ localId, reason }: UncountedWalk): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return reason === 'private' ? (
    <TextLink
      label={t('community.town.openProfile')}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'ProfileTab',
          params: { screen: 'Profile', pop: true },
        })
      }
      style={styles.link}
    />
  ) : (
    <TextLink
      label={t('community.town.openWalk')}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'HistoryTab',
          params: { screen: 'WalkDetail', params: { localId }, initial: false },
        })
      }
      style={styles.link}
    />
  );
}

export function TownCard({ town }: { town: Town }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const towns = useMemo(() => [town], [town]);
  const uncountedWalk = useUncountedWalks(towns).get(town.id);
  const status = town.covered ? 'covered' : 'uncovered';

  return (
    <Card isFloating style={[styles.card, { maxHeight }]}>
      <ScrollArea contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <View style={styles.name}>
            <AppText role="heading" variant="heading">
              {town.name}
            </AppText>
            <AppText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.6}
            >
              {t('community.town.county', { county: town.county })}
            </AppText>
          </View>
          {!isLargeText && (
            <Badge
              label={t(`community.ireland.${status}`)}
              icon={town.covered ? 'check-circle' : undefined}
              tone={town.covered ? 'highlight' : 'primary'}
            />
          )}
        </View>
        <AppText maxFontSizeMultiplier={1.6}>
          {uncountedWalk
            ? t(`community.town.uncounted.${uncountedWalk.reason}`)
            : t(`community.town.${status}`, { days: ROUTE_WINDOW_DAYS })}
        </AppText>
        {uncountedWalk && <UncountedWalkLink {...uncountedWalk} />}
      </ScrollArea>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: spacing.md, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  link: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
