import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../api/generated';
import { UnsavedChangesSheet } from '../components/common/UnsavedChangesSheet';
import { AreaEditor } from '../components/groups/AreaEditor';
import { GroupLoader } from '../components/groups/GroupLoader';
import { decodePolyline, encodePolyline } from '../domain/polyline';
import { convertToArea, createBoundary } from '../groups/area';
import { useGroupCommands } from '../groups/useGroupCommands';
import { useExitGuard } from '../hooks/useExitGuard';
import type { RootScreenProps } from '../navigation/types';
import { isJsonEqual } from '../utils/isJsonEqual';

function GroupAreaForm({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { updateGroup } = useGroupCommands(group.id);
  const [initialArea] = useState(() =>
    convertToArea(decodePolyline(group.boundary_polyline)),
  );
  const [area, setArea] = useState(initialArea);
  const { blockedExit, exitScreen } = useExitGuard(
    !isJsonEqual(area, initialArea),
  );

  async function saveArea(): Promise<void> {
    await updateGroup({
      boundary_polyline: encodePolyline(createBoundary(area)),
    });
    exitScreen();
  }

  return (
    <>
      <AreaEditor
        overline={group.name}
        area={area}
        submitLabel={t('common.save')}
        onChange={setArea}
        onSubmit={saveArea}
      />
      <UnsavedChangesSheet
        blockedExit={blockedExit}
        message={t('groups.area.unsavedMessage')}
      />
    </>
  );
}

export function EditGroupAreaScreen({
  route,
}: RootScreenProps<'EditGroupArea'>): ReactElement {
  const { groupId } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      {({ group }) => <GroupAreaForm group={group} />}
    </GroupLoader>
  );
}
