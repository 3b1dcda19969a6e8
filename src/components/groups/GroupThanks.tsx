import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import {
  formatMemberCount,
  formatStreetCount,
  formatStreetLength,
} from '../../groups/format';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePreferences } from '../../preferences/usePreferences';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { Screen } from '../common/Screen';
import { SEND_ICONS } from '../common/sendIcons';
import { OldCopyBanner } from '../community/OldCopyBanner';
import { GroupHero } from './GroupHero';
import type { LoadedGroup } from './GroupLoader';

const MAX_PICTURE_HEIGHT = 250;

/** The screen of a group whose streets are all completed. */
export function GroupThanks({
  group,
  streetList,
  result,
}: LoadedGroup): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links, platform } = useRuntime().services;
  const { distanceUnit } = usePreferences();
  const isLargeText = useIsLargeText();
  const { id: groupId, name } = group;
  const streets = formatStreetCount(group.street_count);
  const figures = [
    streets,
    formatStreetLength(group.length_m, distanceUnit),
    formatMemberCount(group.member_count),
  ];
  const shareAction = useAction(() =>
    links.shareText(
      t('groups.finished.shareText', {
        name,
        streets,
        url: group.public_page?.url ?? '',
      }).trim(),
    ),
  );
  useAnnouncement(t('groups.finished.title'));

  return (
    <Screen
      hero={
        <GroupHero
          streetList={streetList}
          overline={name}
          title={t('groups.finished.title')}
          caption={figures.join(' · ')}
          exitIcon="arrow-left"
          maxPictureHeight={MAX_PICTURE_HEIGHT}
        />
      }
      footer={
        <Button
          icon={isLargeText ? undefined : SEND_ICONS[platform]}
          label={t('groups.finished.share')}
          onPress={shareAction.runAction}
        />
      }
    >
      <View style={styles.thanks}>
        <AppText variant="heading" color="highlight">
          {t('groups.finished.thanks')}
        </AppText>
        <AppText>{t('groups.finished.message')}</AppText>
      </View>
      <OldCopyBanner result={result} />
      <RowGroup>
        <LinkRow
          icon="format-list-bulleted"
          title={t('groups.overview.seeStreets')}
          onPress={() =>
            navigation.navigate('GroupStreets', {
              groupId,
              filter: 'completed',
            })
          }
        />
        {group.is_organiser && (
          <LinkRow
            icon="restart"
            title={t('groups.overview.startAgain')}
            onPress={() =>
              navigation.navigate('EditGroupDates', {
                groupId,
                isRestart: true,
              })
            }
          />
        )}
        <LinkRow
          icon="account-plus-outline"
          title={t('groups.invite.title')}
          onPress={() => navigation.navigate('GroupInvite', { groupId })}
        />
        <LinkRow
          icon="cog-outline"
          title={t('groups.settings.title')}
          onPress={() => navigation.navigate('GroupSettings', { groupId })}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thanks: { gap: spacing.xs, paddingVertical: spacing.sm },
});
