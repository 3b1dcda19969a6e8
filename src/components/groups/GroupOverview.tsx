import { useNavigation } from '@react-navigation/native';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateBounds } from '../../domain/geometry';
import { decodePolyline } from '../../domain/polyline';
import { getPhase } from '../../groups/dates';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useToday } from '../../hooks/useToday';
import type { MapCamera } from '../../services/map';
import { floatingShadow } from '../../styles/theme';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { OldCopyBanner } from '../community/OldCopyBanner';
import { FloatingButton } from '../walk/FloatingButton';
import type { LoadedGroup } from './GroupLoader';
import { GroupSummary } from './GroupSummary';
import { StreetMapLayout } from './StreetMapLayout';

export function GroupOverview({
  group,
  streetList,
  result,
}: LoadedGroup): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { id: groupId, boundary_polyline: boundaryPolyline } = group;
  const phase = getPhase(group, useToday());
  const canRestart = phase === 'ended' && group.is_organiser;
  const camera = useMemo<MapCamera>(
    () => ({
      type: 'bounds',
      bounds: calculateBounds(decodePolyline(boundaryPolyline)),
    }),
    [boundaryPolyline],
  );

  const listAction = {
    icon: 'format-list-bulleted',
    label: t(
      phase === 'active' && !isLargeText
        ? 'groups.overview.findStreet'
        : 'groups.overview.seeStreets',
    ),
    onPress: () =>
      navigation.navigate('GroupStreets', { groupId, filter: 'pending' }),
  } satisfies ComponentProps<typeof Button>;
  const restartAction: ComponentProps<typeof Button> = {
    icon: 'restart',
    label: t('groups.overview.startAgain'),
    onPress: () =>
      navigation.navigate('EditGroupDates', { groupId, isRestart: true }),
  };
  const mainAction = canRestart ? restartAction : listAction;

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
          {canRestart && (
            <IconButton
              isFloating
              icon={listAction.icon}
              accessibilityLabel={listAction.label}
              onPress={listAction.onPress}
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
      <GroupSummary group={group} />
    </StreetMapLayout>
  );
}
