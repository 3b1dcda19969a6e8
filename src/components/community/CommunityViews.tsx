import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../context/ThemeContext';
import type { CommunityView } from '../../navigation/types';
import { floatingShadow, sizes, spacing } from '../../styles/theme';
import type { Coordinate } from '../../types/geo';
import { SegmentedControl } from '../common/SegmentedControl';
import { CommunityMap } from './CommunityMap';
import { LeaderboardView } from './LeaderboardView';

const VIEWS: CommunityView[] = ['map', 'leaderboard'];

export function CommunityViews({
  view,
  onViewChange,
  mapCenter,
}: {
  view: CommunityView;
  onViewChange(view: CommunityView): void;
  mapCenter: Coordinate | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const controlTop = useSafeAreaInsets().top + spacing.sm;
  const contentTop = controlTop + sizes.touchTarget + spacing.sm;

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
      {/* Stays mounted under the leaderboard, which preserves its position. */}
      <CommunityMap
        isVisible={view === 'map'}
        mapCenter={mapCenter}
        topInset={contentTop}
      />
      {view === 'leaderboard' && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.screen,
            { paddingTop: contentTop },
          ]}
        >
          <LeaderboardView />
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
