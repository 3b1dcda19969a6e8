import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WalkContribution } from '../../api/generated';
import { formatStreetLength } from '../../groups/format';
import { usePreferences } from '../../preferences/usePreferences';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { StreetNames } from '../map/StreetNames';
import { HiddenZoneOffer } from './HiddenZoneOffer';

interface ContributionDetailsProps {
  contribution: WalkContribution;
  /** The walk's date. */
  date: string;
  showsName: boolean;
}

export function ContributionDetails({
  contribution,
  date,
  showsName,
}: ContributionDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const {
    name,
    added_streets: streets,
    added_length_m: lengthM,
  } = contribution;

  return (
    <>
      <View style={styles.section}>
        {showsName && (
          <AppText variant="label" color="highlight">
            {name}
          </AppText>
        )}
        {streets.length === 0 ? (
          <AppText>{t('groups.contribution.noneMessage')}</AppText>
        ) : (
          <>
            <AppText role="heading" variant="subheading">
              {t('groups.contribution.added', {
                length: formatStreetLength(lengthM, distanceUnit),
              })}
            </AppText>
            <StreetNames
              hasCredit={false}
              names={streets.map(street => street.name)}
            />
          </>
        )}
      </View>
      <HiddenZoneOffer contribution={contribution} date={date} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
