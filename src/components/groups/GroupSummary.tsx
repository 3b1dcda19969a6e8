import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Group } from '../../api/generated';
import { getPhase } from '../../groups/dates';
import {
  formatUnbrokenDate,
  formatDatesAndMembers,
  formatProgress,
  formatStatus,
  formatStreetCount,
} from '../../groups/format';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../common/AppText';
import { GroupProgressSummary } from './GroupProgressSummary';

/** The text of the card over a group's map. It is briefer where the map would have no room. */
export function GroupSummary({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const phase = getPhase(group, today);

  const title = (
    <AppText
      role="heading"
      variant="heading"
      numberOfLines={isShortScreen ? 1 : 2}
      maxFontSizeMultiplier={1.2}
    >
      {group.name}
    </AppText>
  );
  if (isLargeText && isShortScreen) {
    return (
      <View>
        {title}
        <AppText variant="label" color="highlight" maxFontSizeMultiplier={1.5}>
          {phase === 'upcoming'
            ? formatStatus(group, today)
            : formatProgress(group)}
        </AppText>
        {phase === 'ended' && (
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.5}
          >
            {formatStatus(group, today)}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <>
      <View>
        {title}
        <AppText variant="caption" color="textMuted">
          {isShortScreen
            ? formatStatus(group, today)
            : formatDatesAndMembers(group, today)}
        </AppText>
      </View>
      {phase === 'upcoming' ? (
        <AppText>
          {t('groups.overview.upcoming', {
            streets: formatStreetCount(group.street_count),
            date: formatUnbrokenDate(group.starts_on, today),
          })}
        </AppText>
      ) : (
        <GroupProgressSummary group={group} />
      )}
      {phase === 'ended' && !isShortScreen && (
        <AppText>
          {t(
            group.is_organiser
              ? 'groups.overview.ended'
              : 'groups.overview.endedForMember',
          )}
        </AppText>
      )}
    </>
  );
}
