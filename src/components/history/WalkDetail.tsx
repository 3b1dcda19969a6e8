import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { createMarkerEditor } from '../../history/createMarkerEditor';
import { getWalkTitle } from '../../history/walkTitle';
import { useAction } from '../../hooks/useAction';
import { useEditedMarker } from '../../prayer/useEditedMarker';
import { usePublicRoute } from '../../history/usePublicRoute';
import { useToday } from '../../hooks/useToday';
import { useWalkPaths } from '../../history/useWalkPaths';
import { useWalkTextForm } from '../../history/useWalkTextForm';
import { spacing } from '../../styles/theme';
import type { SavedWalk } from '../../types/walk';
import { formatWalkStart } from '../../utils/format';
import { getScoreSyncState } from '../../walks/getScoreSyncState';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { RowGroup } from '../common/RowGroup';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { FocusField } from '../walk/FocusField';
import { MarkerList } from '../walk/MarkerList';
import { MarkerSheet } from '../walk/MarkerSheet';
import { NoteField } from '../walk/NoteField';
import { PointsCard } from '../walk/PointsCard';
import { WalkMapCard } from '../walk/WalkMapCard';
import { ShareRow } from '../walk/ShareRow';
import { PublicRouteNote } from './PublicRouteNote';
import { SyncStateLabel } from './SyncStateLabel';
import { WalkDetailNotices } from './WalkDetailNotices';

interface WalkDetailProps {
  walk: SavedWalk;
  onBack(): void;
  onDelete(): void;
}

export function WalkDetail({
  walk,
  onBack,
  onDelete,
}: WalkDetailProps): ReactElement {
  const { t } = useTranslation();
  const { walkHistory } = useRuntime();
  const today = useToday();
  const paths = useWalkPaths(walk);
  const publicRoute = usePublicRoute(walk);
  const { control, isDirty, saveText, blockedExit } = useWalkTextForm(walk);
  const [editedMarker, setEditedMarkerId] = useEditedMarker(walk.markers);
  const shareAction = useAction((isShared: boolean) =>
    walkHistory.editWalk(walk.localId, { isShared }),
  );

  return (
    <Screen
      header={<ScreenHeader title={getWalkTitle(walk)} onBack={onBack} />}
      footer={
        isDirty && (
          <Button label={t('history.detail.save')} onPress={saveText} />
        )
      }
    >
      <View style={styles.overline}>
        <AppText variant="caption" color="textMuted">
          {formatWalkStart(walk, parseISO(today).getTime())}
        </AppText>
        <SyncStateLabel syncState={walk.syncState} />
      </View>
      <WalkDetailNotices walk={walk} />
      <WalkMapCard
        walk={walk}
        paths={paths}
        publicPaths={publicRoute?.paths}
        onEditMarker={setEditedMarkerId}
      />
      {paths.length > 0 && (
        <RowGroup>
          <ShareRow isShared={walk.isShared} onChange={shareAction.runAction} />
          {publicRoute && <PublicRouteNote publicRoute={publicRoute} />}
        </RowGroup>
      )}
      <FocusField control={control} name="focus" />
      <NoteField control={control} name="note" />
      <MarkerList walk={walk} onEditMarker={setEditedMarkerId} />
      <PointsCard
        walk={walk}
        score={walk}
        syncState={getScoreSyncState(walk)}
      />
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={t('history.detail.delete')}
        onPress={onDelete}
      />

      {editedMarker && (
        <MarkerSheet
          marker={editedMarker}
          editor={createMarkerEditor(walkHistory, walk)}
          onClose={() => setEditedMarkerId(null)}
        />
      )}
      {blockedExit && (
        <ConfirmSheet
          isDestructive
          title={t('history.detail.unsavedTitle')}
          message={t('history.detail.unsavedMessage')}
          confirmLabel={t('history.detail.unsavedConfirm')}
          cancelLabel={t('history.detail.unsavedCancel')}
          onConfirm={blockedExit.confirmExit}
          onClose={blockedExit.cancelExit}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
  },
});
