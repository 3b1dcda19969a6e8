import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Group } from '../../api/generated';
import { useRuntime } from '../../context/RuntimeContext';
import { createStylesHook } from '../../context/ThemeContext';
import {
  formatClaimExpiry,
  formatMemberCount,
  formatProgress,
  formatStatus,
} from '../../groups/format';
import { getCompletedFraction, listCurrentClaims } from '../../groups/progress';
import { useGroup } from '../../groups/useGroup';
import { useToday } from '../../hooks/useToday';
import { radii, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { LinkRow } from '../common/LinkRow';
import { ProgressBar } from '../common/ProgressBar';
import { RowGroup } from '../common/RowGroup';
import { Touchable } from '../common/Touchable';
import { GroupHeading } from './GroupHeading';
import { StreetPicture } from './StreetPicture';

const PICTURE_HEIGHT_FRACTION = 0.27;

interface GroupCardProps {
  listedGroup: Group;
  showsPicture: boolean;
}

/** A group in the list, with the streets that the user has claimed in it. */
export function GroupCard({
  listedGroup,
  showsPicture,
}: GroupCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { clock } = useRuntime().services;
  const today = useToday();
  const { height, fontScale } = useWindowDimensions();
  const groupId = listedGroup.id;
  const { streetList } = useGroup(showsPicture ? groupId : null);
  const group = { ...listedGroup, ...streetList?.totals };
  const status = formatStatus(group, today);
  const summary = `${formatProgress(group)} · ${formatMemberCount(group.member_count)}`;
  const claims = listCurrentClaims(group, clock.getTimeMs());

  return (
    <>
      <Touchable
        accessibilityLabel={[group.name, status, summary].join(', ')}
        onPress={() => navigation.navigate('Group', { groupId })}
        style={styles.card}
      >
        <View>
          {showsPicture && (
            <StreetPicture
              streetList={streetList}
              height={(height * PICTURE_HEIGHT_FRACTION) / fontScale}
            />
          )}
          <GroupHeading overline={status} title={group.name} />
        </View>
        <ProgressBar
          fraction={getCompletedFraction(group)}
          color="brandGold"
          trackColor="illustrationFront"
        />
        <AppText variant="caption" color="onBrandSurfaceMuted">
          {summary}
        </AppText>
      </Touchable>
      {claims.length > 0 && (
        <RowGroup>
          {claims.map(({ street_id: streetId, name, expires_at }) => (
            <LinkRow
              key={streetId}
              icon="bookmark-outline"
              title={name}
              subtitle={t('groups.street.ownClaim', {
                expiry: formatClaimExpiry(expires_at, today),
              })}
              onPress={() =>
                navigation.navigate('GroupStreet', { groupId, streetId })
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.brandSurface,
    },
  }),
);
