import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../api/generated';
import { SignedInScreen } from '../components/account/SignedInScreen';
import { Banner } from '../components/common/Banner';
import { DateFields } from '../components/groups/DateFields';
import { DateSubmitButton } from '../components/groups/DateSubmitButton';
import { GroupLoader } from '../components/groups/GroupLoader';
import { getPresetDates } from '../groups/dates';
import { useGroupCommands } from '../groups/useGroupCommands';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useToday } from '../hooks/useToday';
import type { RootScreenProps } from '../navigation/types';

function GroupDatesForm({
  group,
  isRestart,
}: {
  group: Group;
  isRestart: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const closeScreen = useCloseScreen();
  const { updateGroup } = useGroupCommands(group.id);
  const [dates, setDates] = useState(() =>
    isRestart
      ? getPresetDates('noEnd', today)
      : { starts_on: group.starts_on, ends_on: group.ends_on },
  );

  async function saveDates(): Promise<void> {
    await updateGroup(dates);
    closeScreen();
  }

  return (
    <SignedInScreen
      title={t(
        isRestart ? 'groups.overview.startAgain' : 'groups.settings.dates',
      )}
      footer={
        <DateSubmitButton
          label={t('common.save')}
          dates={dates}
          onSubmit={saveDates}
        />
      }
    >
      <Banner
        icon="restart"
        tone="primary"
        message={t(
          dates.starts_on > group.starts_on
            ? 'groups.dates.restartNote'
            : 'groups.dates.editNote',
        )}
      />
      <DateFields
        dates={dates}
        edit={{ group, isRestart }}
        onChange={setDates}
      />
    </SignedInScreen>
  );
}

export function EditGroupDatesScreen({
  route,
}: RootScreenProps<'EditGroupDates'>): ReactElement {
  const { groupId, isRestart = false } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      {({ group }) => <GroupDatesForm group={group} isRestart={isRestart} />}
    </GroupLoader>
  );
}
