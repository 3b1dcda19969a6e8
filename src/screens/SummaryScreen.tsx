import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SeparateWalkBanner } from '../components/account/SeparateWalkBanner';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { MarkerList } from '../components/walk/MarkerList';
import { MarkerSheet } from '../components/walk/MarkerSheet';
import { NoteField } from '../components/walk/NoteField';
import { PointsCard } from '../components/walk/PointsCard';
import { WalkMapCard } from '../components/walk/WalkMapCard';
import { ShareRow } from '../components/walk/ShareRow';
import { SummaryNotices } from '../components/walk/SummaryNotices';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { decodeDisplayPaths } from '../history/walkShapes';
import { useAction } from '../hooks/useAction';
import { useEditedMarker } from '../prayer/useEditedMarker';
import { useProvisionalScore } from '../walks/useProvisionalScore';
import { useSession } from '../account/useSession';
import { noteSchema } from '../prayer/walkTextSchemas';
import { mayBeFullyTrimmed } from '../recording/mayBeFullyTrimmed';
import { shouldShareWalk } from '../recording/shouldShareWalk';
import type { FinishedState } from '../recording/types';
import { spacing } from '../styles/theme';
import { formatWalkStart } from '../utils/format';
import { trimToNull } from '../utils/text';

interface SummaryScreenProps {
  state: FinishedState;
  onSaved(): void;
  onDiscarded(): void;
}

export function SummaryScreen({
  state,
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
  const [paths] = useState(() => decodeDisplayPaths(walk.track));
  const [isNearEndpoints] = useState(() => mayBeFullyTrimmed(walk.track));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [editedMarker, setEditedMarkerId] = useEditedMarker(walk.markers);

  const isShared = shouldShareWalk(state, profile);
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
      await recorder.saveWalk({ isShared });
      if (isKeptSeparate) {
        showToast(t('account.guestData.savedSeparately'));
      }
      onSaved();
    }),
  );

  async function discardWalk(): Promise<void> {
    await recorder.discardWalk();
    onDiscarded();
  }

  return (
    <Screen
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
      {isKeptSeparate && <SeparateWalkBanner />}
      <SummaryNotices state={state} />
      <WalkMapCard walk={walk} paths={paths} onEditMarker={setEditedMarkerId} />
      <PointsCard
        isAnimated
        walk={walk}
        score={score}
        syncState={profile ? 'queued' : 'local'}
      />
      <NoteField control={control} name="note" isLabelHidden />
      {paths.length > 0 && !isKeptSeparate && (
        <RowGroup>
          <ShareRow isShared={isShared} onChange={recorder.setShareChoice} />
        </RowGroup>
      )}
      {isShared && profile?.trim_ends && isNearEndpoints && (
        <Banner
          icon="eye-off-outline"
          tone="primary"
          message={t('walk.share.nearEndpoints')}
        />
      )}
      <MarkerList walk={walk} onEditMarker={setEditedMarkerId} />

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
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    columnGap: spacing.sm,
  },
  discard: { flexGrow: 1 },
  save: { flexGrow: 6 },
});
