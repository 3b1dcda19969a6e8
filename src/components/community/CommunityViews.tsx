import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCommunityCamera } from '../../community/useCommunityCamera';
import { createStylesHook } from '../../context/ThemeContext';
import { useMapControlInsets } from '../../hooks/useMapControlInsets';
import type { CommunityView } from '../../navigation/types';
import { floatingShadow, spacing } from '../../styles/theme';
import { SegmentedControl } from '../common/SegmentedControl';
import { CommunityMap } from './CommunityMap';
import { CoverageCard } from './CoverageCard';
import { LeaderboardView } from './LeaderboardView';

const VIEWS: CommunityView[] = ['map', 'leaderboard', 'groups'];

export function CommunityViews({
  view,
  groupsView,
  onViewChange,
}: {
  view: CommunityView;
  groupsView: ReactNode;
  onViewChange(view: CommunityView): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { controlTop, contentTop } = useMapControlInsets();
  const { camera, freezeCamera, resetCamera } = useCommunityCamera();

  return (
    <View style={styles.screen}>
      <SegmentedControl<CommunityView>
        options={VIEWS.map(value => ({
          value,
          label: t(`community.views.${value}`),
        }))}
        value={view}
        onChange={onViewChange}
        style={[
          styles.control,
          view === 'map' && floatingShadow,
          { top: controlTop },
        ]}
      />
      {/* Stays mounted under the other views, which preserves its position. */}
      <CommunityMap
        isVisible={view === 'map'}
        camera={camera}
        topInset={contentTop}
        onUserPan={freezeCamera}
        onRecenter={resetCamera}
        renderCard={result => <CoverageCard result={result} />}
      />
      {view !== 'map' && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.screen,
            { paddingTop: contentTop },
          ]}
        >
          {view === 'leaderboard' ? <LeaderboardView /> : groupsView}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    control: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      zIndex: 1,
    },
  }),
);
