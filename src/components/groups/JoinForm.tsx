import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupInvitation } from '../../api/generated';
import { getPhase } from '../../groups/dates';
import { formatDatesAndMembers, formatUnbrokenDate } from '../../groups/format';
import { useMembership } from '../../groups/useMembership';
import { useOpenGroup } from '../../groups/useOpenGroup';
import { usePreviewStreets } from '../../groups/usePreviewStreets';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useToday } from '../../hooks/useToday';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { RowContent } from '../common/RowContent';
import { RowList } from '../common/RowList';
import { Screen } from '../common/Screen';
import { SwitchRow } from '../common/SwitchRow';
import { GroupHero } from './GroupHero';

const CONSENT_ICONS = {
  streets: 'road-variant',
  anonymity: 'eye-off-outline',
  name: 'account-outline',
} as const;
const CONSENT_TOPICS = ['streets', 'anonymity', 'name'] as const;

interface JoinFormProps {
  joinCode: string;
  invitation: GroupInvitation;
}

/** Shows a group and what it will see, before the user joins. */
export function JoinForm({
  joinCode,
  invitation,
}: JoinFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const { joinGroup } = useMembership();
  const openGroup = useOpenGroup();
  const [includesPastWalks, setIncludesPastWalks] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const {
    geometry,
    completed_sections,
    excluded_streets,
    joined_group_id: joinedGroupId,
  } = invitation;
  const streetList = usePreviewStreets(joinCode, geometry, {
    completed_sections,
    excluded_streets,
  });
  const joinAction = useAction(async () => {
    setErrorMessage(undefined);
    const group = await joinGroup({
      join_code: joinCode,
      include_past_walks: includesPastWalks,
    });
    if (navigation.isFocused()) {
      openGroup(group.id);
    }
  }, setErrorMessage);

  const actions = joinedGroupId ? (
    <Button
      label={t('groups.join.open')}
      onPress={() => openGroup(joinedGroupId)}
    />
  ) : (
    <>
      <ErrorText message={errorMessage} />
      <Button
        label={t('groups.join.confirm')}
        isLoading={joinAction.isPending}
        onPress={joinAction.runAction}
      />
      {!isShortScreen && (
        <Button
          variant="text"
          label={t('account.notNow')}
          onPress={navigation.goBack}
        />
      )}
    </>
  );
  // With large text Join follows the terms, so that they are seen first.
  const hasFooter = !isLargeText || joinedGroupId !== null;

  return (
    <Screen
      hero={
        <GroupHero
          streetList={streetList}
          overline={t(
            joinedGroupId ? 'groups.join.alreadyJoined' : 'groups.join.invited',
          )}
          title={invitation.name}
          caption={formatDatesAndMembers(invitation, today)}
          exitIcon="close"
        />
      }
      footer={hasFooter && actions}
    >
      {getPhase(invitation, today) === 'ended' && (
        <Banner icon="history" message={t('groups.overview.endedForMember')} />
      )}
      <RowList>
        {CONSENT_TOPICS.map(topic => (
          <RowContent
            key={topic}
            icon={CONSENT_ICONS[topic]}
            title={t(`groups.join.${topic}.title`)}
            subtitle={t(`groups.join.${topic}.subtitle`)}
          />
        ))}
        {invitation.past_walk_count > 0 && !joinedGroupId && (
          <SwitchRow
            icon="history"
            title={t('groups.join.pastWalks', {
              count: invitation.past_walk_count,
              date: formatUnbrokenDate(invitation.starts_on, today),
            })}
            value={includesPastWalks}
            onChange={setIncludesPastWalks}
          />
        )}
      </RowList>
      {!hasFooter && actions}
    </Screen>
  );
}
