import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWalkNotice } from '../../recording/useWalkNotice';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { LiveMap } from './LiveMap';
import { LiveStats } from './LiveStats';
import type { WalkLayoutProps } from './OverlayWalkLayout';
import { PromptCard } from './PromptCard';
import { WalkControls } from './WalkControls';
import { WalkNoticeBanner } from './WalkNoticeBanner';

/** Active walk for large text, where floating cards would hide the map and each other. */
export function ScrollingWalkLayout({
  state,
  onMinimize,
  onFinish,
  onEditMarker,
}: WalkLayoutProps): ReactElement {
  const { t } = useTranslation();
  const notice = useWalkNotice(state);

  return (
    <Screen
      header={
        <View style={styles.header}>
          <IconButton
            icon="chevron-down"
            accessibilityLabel={t('walk.active.minimize')}
            onPress={onMinimize}
          />
          <AppText role="heading" variant="heading">
            {t('walk.active.title')}
          </AppText>
        </View>
      }
      footer={
        <WalkControls
          isPaused={state.status === 'paused'}
          onFinish={onFinish}
        />
      }
    >
      {notice && <WalkNoticeBanner notice={notice} />}
      <Card>
        <LiveStats distanceM={state.distanceM} />
      </Card>
      <Card style={styles.map}>
        <LiveMap
          status={state.status}
          locationError={state.locationError}
          position={state.position}
          trackLines={state.trackLines}
          markers={state.markers}
          onEditMarker={onEditMarker}
        />
      </Card>
      <PromptCard focus={state.focus} startedAtMs={state.startedAtMs} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  map: { flexGrow: 1, minHeight: 240, overflow: 'hidden' },
});
