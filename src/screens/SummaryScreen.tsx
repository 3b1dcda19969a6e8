import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../account/useSession';
import { SeparateWalkBanner } from '../components/account/SeparateWalkBanner';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { Screen } from '../components/common/Screen';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { StatusBarScrim } from '../components/map/StatusBarScrim';
import { MarkerList } from '../components/walk/MarkerList';
import { MarkerSheet } from '../components/walk/MarkerSheet';
import { NoteField } from '../components/walk/NoteField';
import { SummaryMap } from '../components/walk/SummaryMap';
import { SummaryNotices } from '../components/walk/SummaryNotices';
import { SummaryRows } from '../components/walk/SummaryRows';
import { WalkStats } from '../components/walk/WalkStats';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { cropTrack } from '../domain/adjustment';
import { useFinishedGroupChoice } from '../groups/useGroupChoice';
import { useAction } from '../hooks/useAction';
import { useEditedMarker } from '../prayer/useEditedMarker';
import { noteSchema } from '../prayer/walkTextSchemas';
import { shouldShareWalk } from '../recording/shouldShareWalk';
import type { FinishedState } from '../recording/types';
import { spacing } from '../styles/theme';
import type { SaveOptions } from '../types/walk';
import { formatWalkStart } from '../utils/format';
import { trimToNull } from '../utils/text';
import { useProvisionalScore } from '../walks/useProvisionalScore';

interface SummaryScreenProps {
  state: FinishedState;
  onContinue(): void;
  onSaved(options: SaveOptions): void;
  onDiscarded(): void;
}

export function SummaryScreen({
  state,
  onContinue,
  onSaved,
  onDiscarded,
}: SummaryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { recorder, services } = useRuntime();
  const sessionState = useSession();
  const showToast = useToast();
  const { walk, belongsToGuest } = state;
  const isKeptSeparate = belongsToGuest && sessionState.profile !== null;
  const profile = belongsToGuest ? null : sessionState.profile;
  const score = useProvisionalScore(walk, { belongsToGuest });
  const track = useMemo(
    () => cropTrack(walk.track, walk.adjustment ?? null),
    [walk.track, walk.adjustment],
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [editedMarker, setEditedMarkerId] = useEditedMarker(walk.markers);

  const isShared = shouldShareWalk(state, profile);
  const groupChoice = useFinishedGroupChoice(state, track);
  const startText = formatWalkStart(walk, services.clock.getTimeMs());

  const { control, handleSubmit, subscribe } = useForm({
    resolver: standardSchemaResolver(noteSchema),
    mode: 'onChange',
    defaultValues: { note: walk.note ?? '' },
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => recorder.setNote(trimToNull(values.note)),
      }),
    [subscribe, recorder],
  );

  const saveAction = useAction(
    handleSubmit(async () => {
      const options = { isShared, groupIds: groupChoice?.groupIds };
      await recorder.saveWalk(options);
      if (isKeptSeparate) {
        showToast(t('account.guestData.savedSeparately'));
      }
      onSaved(options);
    }),
  );

  async function discardWalk(): Promise<void> {
    await recorder.discardWalk();
    onDiscarded();
  }

  return (
    <>
      <Screen
        cover={
          <SummaryMap
            track={track}
            markers={walk.markers}
            canContinue={state.canContinue}
            onContinue={onContinue}
            onEditMarker={setEditedMarkerId}
          />
        }
        footer={
          <View style={styles.actions}>
            <Button
              variant="dangerText"
              label={t('walk.summary.discard')}
              isDisabled={saveAction.isPending}
              onPress={() => setIsConfirmingDiscard(true)}
              style={styles.discard}
            />
            <Button
              // On a small screen, the share switch is below the visible area.
              label={t(
                isShared ? 'walk.summary.saveAndShare' : 'walk.summary.save',
              )}
              isLoading={saveAction.isPending}
              onPress={saveAction.runAction}
              style={styles.save}
            />
          </View>
        }
      >
        <ScreenTitle
          overline={
            walk.focus === null ? startText : `${startText} · ${walk.focus}`
          }
          title={t('walk.summary.title')}
        />
        {!score.isQualifying && (
          <AppText color="textMuted" style={styles.encouragement}>
            {t('walk.points.encouragement')}
          </AppText>
        )}
        <WalkStats
          distanceM={walk.distanceM}
          movingSeconds={walk.movingSeconds}
          markerCount={walk.markers.length}
        />
        {isKeptSeparate && <SeparateWalkBanner />}
        <SummaryNotices state={state} />
        <NoteField control={control} name="note" isLabelHidden />
        <SummaryRows
          state={state}
          track={track}
          score={score}
          isShared={isShared}
          groupChoice={groupChoice}
        />
        <MarkerList walk={walk} onEditMarker={setEditedMarkerId} />
      </Screen>
      <StatusBarScrim />

      {editedMarker && (
        <MarkerSheet
          savesEachChange
          marker={editedMarker}
          editor={recorder}
          onClose={() => setEditedMarkerId(null)}
        />
      )}
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title={t('walk.summary.discardTitle')}
          message={t('walk.summary.discardMessage')}
          confirmLabel={t('walk.summary.discardConfirm')}
          cancelLabel={t('walk.summary.keep')}
          onConfirm={discardWalk}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    columnGap: spacing.sm,
  },
  encouragement: { marginTop: -spacing.sm },
  discard: { flexGrow: 1 },
  save: { flexGrow: 6 },
});
