import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { RecordingState } from '../../recording/types';
import { useWalkNotice } from '../../recording/useWalkNotice';
import { floatingShadow, radii, spacing } from '../../styles/theme';
import { BrandStatusBar } from '../common/BrandStatusBar';
import { ScrollArea } from '../common/ScrollArea';
import { AddMarkerButton } from './AddMarkerButton';
import { LiveMap } from './LiveMap';
import { LiveStats } from './LiveStats';
import { WalkControls } from './WalkControls';
import { WalkNoticeBanner } from './WalkNoticeBanner';

interface ActiveWalkLayoutProps {
  state: RecordingState;
  prayerPanel: ReactNode;
  onFinish(): void;
  /** Must keep its identity, or the map renders with each parent render. */
  onEditMarker(markerId: string): void;
}

/** Nothing floats over a control: what does not fit above Pause and Finish scrolls. */
export function ActiveWalkLayout({
  state,
  prayerPanel,
  onFinish,
  onEditMarker,
}: ActiveWalkLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const notice = useWalkNotice(state);
  const stats = <LiveStats distanceM={state.distanceM} />;

  return (
    <View style={styles.screen}>
      <BrandStatusBar />
      <ScrollArea contentContainerStyle={styles.content}>
        {prayerPanel}
        {isLargeText && (
          <View style={styles.scrollingStats}>
            {notice && <WalkNoticeBanner notice={notice} />}
            <View style={styles.markerRow}>
              <AddMarkerButton
                markers={state.markers}
                onEditMarker={onEditMarker}
              />
            </View>
            {stats}
          </View>
        )}
        <LiveMap
          status={state.status}
          locationError={state.locationError}
          position={state.position}
          trackLines={state.trackLines}
          markers={state.markers}
          notice={isLargeText ? null : notice}
          hasMarkerButton={!isLargeText}
          onEditMarker={onEditMarker}
        />
      </ScrollArea>
      <View
        style={[
          styles.footer,
          !isLargeText && styles.roundedFooter,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        {!isLargeText && <View style={styles.stats}>{stats}</View>}
        <WalkControls
          isPaused={state.status === 'paused'}
          onFinish={onFinish}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.brandSurface },
    content: { flexGrow: 1, backgroundColor: colors.surface },
    stats: { paddingHorizontal: spacing.sm },
    markerRow: { flexDirection: 'row' },
    scrollingStats: {
      zIndex: 1,
      gap: spacing.md,
      padding: spacing.lg,
      backgroundColor: colors.surface,
    },
    footer: {
      ...floatingShadow,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      backgroundColor: colors.surface,
    },
    roundedFooter: {
      marginTop: -radii.sheet,
      paddingTop: spacing.lg,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
    },
  }),
);
