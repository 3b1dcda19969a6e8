import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useSavedGroupChoice } from '../../groups/useGroupChoice';
import { createMarkerEditor } from '../../history/createMarkerEditor';
import { usePublicRoute } from '../../history/usePublicRoute';
import { useWalkPaths, useWalkTrack } from '../../history/useWalkTrack';
import { getWalkTitle } from '../../history/walkTitle';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useToday } from '../../hooks/useToday';
import { useEditedMarker } from '../../prayer/useEditedMarker';
import { spacing } from '../../styles/theme';
import type { SavedWalk } from '../../types/walk';
import { formatWalkStart } from '../../utils/format';
import { AppText } from '../common/AppText';
import { SEND_ICONS } from '../common/sendIcons';
import { TextLink } from '../common/TextLink';
import { ContributionList } from '../groups/ContributionList';
import { MarkerList } from '../walk/MarkerList';
import { MarkerSheet } from '../walk/MarkerSheet';
import { DeleteWalkButton } from './DeleteWalkButton';
import { MAP_PAGE_BAR_HEIGHT, MapPage } from './MapPage';
import { StreetList } from './StreetList';
import { SyncStateLabel } from './SyncStateLabel';
import { WalkDetailNotices } from './WalkDetailNotices';
import { WalkFigures } from './WalkFigures';
import { WalkMapHeader } from './WalkMapHeader';
import { WalkSettings } from './WalkSettings';

/** A longer focus would fill the screen in the title's size. */
const MAX_LARGE_TITLE_LENGTH = 36;

export function WalkDetail({ walk }: { walk: SavedWalk }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, walkHistory } = useRuntime();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { localId } = walk;
  const { track } = useWalkTrack(localId);
  const paths = useWalkPaths(walk, track);
  const publicRoute = usePublicRoute(walk);
  const groupChoice = useSavedGroupChoice(walk, paths);
  const [editedMarker, setEditedMarkerId] = useEditedMarker(walk.markers);
  const title = getWalkTitle(walk);

  function openEditor(): void {
    navigation.navigate('EditWalk', { localId });
  }

  return (
    <MapPage
      title={title}
      onBack={navigation.goBack}
      actions={[
        {
          icon: SEND_ICONS[services.platform],
          accessibilityLabel: t('history.send.title'),
          onPress: () => navigation.navigate('SendWalk', { localId }),
        },
        {
          icon: 'pencil-outline',
          accessibilityLabel: t('history.detail.edit'),
          onPress: openEditor,
        },
      ]}
      map={
        <WalkMapHeader
          source={walk.source}
          barHeight={MAP_PAGE_BAR_HEIGHT}
          paths={paths}
          publicPaths={publicRoute?.paths}
          markers={walk.markers}
          onEditMarker={setEditedMarkerId}
        />
      }
    >
      <View>
        <View style={styles.overline}>
          <AppText variant="caption" color="textMuted">
            {formatWalkStart(walk, parseISO(today).getTime())}
            {walk.source === 'imported' && ` · ${t('history.source.imported')}`}
          </AppText>
          <SyncStateLabel syncState={walk.syncState} />
        </View>
        <AppText
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {title}
        </AppText>
      </View>
      {/* With large text, the figures would push the prayer off the screen. */}
      {!isLargeText && <WalkFigures walk={walk} />}
      {walk.note === null ? (
        <TextLink
          label={t('history.detail.addNote')}
          onPress={openEditor}
          style={styles.addNote}
        />
      ) : (
        <AppText selectable style={styles.note}>
          {walk.note}
        </AppText>
      )}
      <WalkDetailNotices walk={walk} />
      <MarkerList walk={{ ...walk, track }} onEditMarker={setEditedMarkerId} />
      {isLargeText && <WalkFigures walk={walk} />}
      <StreetList names={walk.streetNames} />
      <ContributionList walk={walk} />
      <WalkSettings
        walk={walk}
        publicRoute={publicRoute}
        groupChoice={groupChoice}
      />
      <DeleteWalkButton localId={localId} />

      {editedMarker && (
        <MarkerSheet
          marker={editedMarker}
          editor={createMarkerEditor(walkHistory, walk)}
          onClose={() => setEditedMarkerId(null)}
        />
      )}
    </MapPage>
  );
}

const styles = StyleSheet.create({
  overline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  note: { fontSize: 17, lineHeight: 25 },
  addNote: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
