import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WalkContribution } from '../../api/generated';
import { useManualCompletions } from '../../groups/useManualCompletions';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { StreetNames } from '../map/StreetNames';

interface HiddenZoneOfferProps {
  contribution: WalkContribution;
  /** The walk's date. */
  date: string;
}

/** Offers to complete all pending streets around a walk's hidden zones. A subset would point to a door. */
export function HiddenZoneOffer({
  contribution,
  date,
}: HiddenZoneOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const { queuedChanges, queueChange } = useManualCompletions(
    contribution.group_id,
  );
  const [completedCount, setCompletedCount] = useState(0);
  const streets = contribution.hidden_zone_streets.filter(
    ({ street_id }) =>
      !queuedChanges.some(({ streetIds }) => streetIds.includes(street_id)),
  );
  const count = streets.length;
  const completeAction = useAction(async () => {
    await queueChange({
      action: 'complete',
      streetIds: streets.map(street => street.street_id),
      date,
    });
    setCompletedCount(count);
  });

  if (completedCount > 0) {
    return (
      <Banner
        icon="check-circle"
        message={t('groups.hiddenZones.done', { count: completedCount })}
      />
    );
  }
  if (count === 0) {
    return null;
  }
  return (
    <Card>
      <View style={styles.text}>
        <AppText role="heading" variant="subheading">
          {t('groups.hiddenZones.title')}
        </AppText>
        <AppText>{t('groups.hiddenZones.message', { count })}</AppText>
        <StreetNames
          hasCredit={false}
          names={streets.map(({ name }) => name)}
        />
      </View>
      <Button
        variant="secondary"
        label={t('groups.hiddenZones.confirm', { count })}
        onPress={completeAction.runAction}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
});
