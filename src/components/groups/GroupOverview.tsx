import { useNavigation } from '@react-navigation/native';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { calculateBounds } from '../../domain/geometry';
import { decodePolyline } from '../../domain/polyline';
import { getPhase } from '../../groups/dates';
import {
  formatDate,
  formatDatesAndMembers,
  formatStreetCount,
} from '../../groups/format';
import { isFinished } from '../../groups/progress';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useToday } from '../../hooks/useToday';
import type { MapCamera } from '../../services/map';
import { floatingShadow } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { OldCopyBanner } from '../community/OldCopyBanner';
import { FloatingButton } from '../walk/FloatingButton';
import type { LoadedGroup } from './GroupLoader';
import { GroupProgressSummary } from './GroupProgressSummary';
import { GroupThanks } from './GroupThanks';
import { StreetMapLayout } from './StreetMapLayout';

export function GroupOverview({
  group,
  streetList,
  result,
}: LoadedGroup): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useRuntime().services;
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { id: groupId, boundary_polyline: boundaryPolyline } = group;
  const phase = getPhase(group, today);
  const camera = useMemo<MapCamera>(
    () => ({
      type: 'bounds',
      bounds: calculateBounds(decodePolyline(boundaryPolyline)),
    }),
    [boundaryPolyline],
  );
  const shareAction = useAction(() =>
    links.shareText(
      t('groups.finished.shareText', {
        name: group.name,
        streets: formatStreetCount(group.street_count),
        url: group.public_page?.url ?? '',
      }).trim(),
    ),
  );

  function openStreets(): void {
    navigation.navigate('GroupStreets', {
      groupId,
      filter: isFinished(group) ? 'completed' : 'pending',
    });
  }

  function getMainAction(): ComponentProps<typeof Button> {
    if (phase === 'ended' && group.is_organiser) {
      return {
        icon: 'restart',
        label: t('groups.overview.startAgain'),
        onPress: () => navigation.navigate('EditGroupDates', { groupId }),
      };
    }
    if (isFinished(group)) {
      return {
        icon: 'share-variant-outline',
        label: t('groups.finished.share'),
        onPress: shareAction.runAction,
      };
    }
    return {
      icon: 'format-list-bulleted',
      label: t(
        phase === 'active'
          ? 'groups.overview.findStreet'
          : 'groups.overview.seeStreets',
      ),
      onPress: openStreets,
    };
  }
  const mainAction = getMainAction();

  return (
    <StreetMapLayout
      panel="card"
      map={{
        accessibilityLabel: t('groups.overview.mapLabel'),
        camera,
        streetList,
        onStreetPress: ({ id }) =>
          navigation.navigate('GroupStreet', { groupId, streetId: id }),
      }}
      onBack={navigation.goBack}
      controls={
        <>
          {mainAction.onPress !== openStreets && (
            <IconButton
              isFloating
              icon="format-list-bulleted"
              accessibilityLabel={t('groups.overview.seeStreets')}
              onPress={openStreets}
            />
          )}
          {phase !== 'ended' && (
            <FloatingButton
              icon="account-plus-outline"
              iconColor="text"
              label={t('groups.invite.open')}
              onPress={() => navigation.navigate('GroupInvite', { groupId })}
            />
          )}
          <IconButton
            isFloating
            icon="dots-vertical"
            accessibilityLabel={t('groups.settings.title')}
            onPress={() => navigation.navigate('GroupSettings', { groupId })}
          />
        </>
      }
      banner={<OldCopyBanner result={result} style={floatingShadow} />}
      footer={
        <Button
          {...mainAction}
          icon={isLargeText ? undefined : mainAction.icon}
        />
      }
    >
      <View>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {group.name}
        </AppText>
        {(phase !== 'active' || !isLargeText) && (
          <AppText variant="caption" color="textMuted">
            {formatDatesAndMembers(group, today)}
          </AppText>
        )}
      </View>
      {isFinished(group) && <GroupThanks group={group} />}
      {phase === 'upcoming' && (
        <AppText>
          {t('groups.overview.upcoming', {
            streets: formatStreetCount(group.street_count),
            date: formatDate(group.starts_on, today),
          })}
        </AppText>
      )}
      {phase !== 'upcoming' && !isFinished(group) && (
        <GroupProgressSummary group={group} />
      )}
      {phase === 'ended' && !isFinished(group) && (
        <AppText>
          {t(
            group.is_organiser
              ? 'groups.overview.ended'
              : 'groups.overview.endedForMember',
          )}
        </AppText>
      )}
    </StreetMapLayout>
  );
}
