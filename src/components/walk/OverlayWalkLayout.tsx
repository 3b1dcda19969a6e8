import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useWalkNotice, type WalkNotice } from '../../recording/useWalkNotice';
import type { RecordingState } from '../../recording/types';
import { radii, spacing } from '../../styles/theme';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { StatusBarScrim } from '../map/StatusBarScrim';
import { LiveMap } from './LiveMap';
import { LiveStats } from './LiveStats';
import { PromptCard } from './PromptCard';
import { WalkControls } from './WalkControls';
import { WalkNoticeBanner } from './WalkNoticeBanner';

/** These leave room for the prompt on a short screen. */
const SHORT_NOTICES: WalkNotice[] = ['searching', 'weak', 'paused'];

export interface WalkLayoutProps {
  state: RecordingState;
  onMinimize(): void;
  onFinish(): void;
  /** Must keep its identity, or the map renders with each parent render. */
  onEditMarker(markerId: string): void;
}

/** Active walk as cards that float over a full-screen map. */
export function OverlayWalkLayout({
  state,
  onMinimize,
  onFinish,
  onEditMarker,
}: WalkLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const notice = useWalkNotice(state);
  const isShortScreen = useIsShortScreen();
  const showsPrompt =
    !isShortScreen || notice === null || SHORT_NOTICES.includes(notice);
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <LiveMap
        status={state.status}
        locationError={state.locationError}
        position={state.position}
        trackLines={state.trackLines}
        markers={state.markers}
        topInset={topHeight}
        bottomInset={bottomHeight}
        onEditMarker={onEditMarker}
      />
      <StatusBarScrim />
      <View
        onLayout={event => setTopHeight(event.nativeEvent.layout.height)}
        style={[styles.top, { paddingTop: insets.top + spacing.sm }]}
      >
        <IconButton
          isFloating
          icon="chevron-down"
          accessibilityLabel={t('walk.active.minimize')}
          onPress={onMinimize}
        />
        <View style={styles.cards}>
          {showsPrompt && (
            <PromptCard focus={state.focus} startedAtMs={state.startedAtMs} />
          )}
          {notice && <WalkNoticeBanner isFloating notice={notice} />}
        </View>
      </View>
      <View
        onLayout={event => setBottomHeight(event.nativeEvent.layout.height)}
        style={styles.bottom}
      >
        <Card
          isFloating
          style={[
            styles.statsCard,
            { marginBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          <LiveStats distanceM={state.distanceM} />
          <WalkControls
            isPaused={state.status === 'paused'}
            onFinish={onFinish}
          />
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  top: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  cards: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  bottom: { paddingHorizontal: spacing.md },
  statsCard: { gap: spacing.lg, borderRadius: radii.sheet },
});
