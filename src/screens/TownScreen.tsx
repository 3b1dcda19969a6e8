import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../account/useSession';
import { createTownCamera } from '../community/mapCamera';
import { TOWNS_QUERY } from '../community/queries';
import { getTownCenter } from '../community/townProgress';
import { useCommunityQuery } from '../community/useCommunityQuery';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { CommunityMap } from '../components/community/CommunityMap';
import { SignInPrompt } from '../components/community/SignInPrompt';
import { TownCard } from '../components/community/TownCard';
import { useMapControlInsets } from '../hooks/useMapControlInsets';
import type { TabStackScreenProps } from '../navigation/types';
import type { MapPin } from '../services/map';
import { spacing } from '../styles/theme';

export function TownScreen({
  navigation,
  route,
}: TabStackScreenProps<'Town'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { controlTop, contentTop } = useMapControlInsets();
  const towns = useCommunityQuery(TOWNS_QUERY).snapshot?.data.towns;
  const town =
    towns?.find(({ id }) => id === route.params.town.id) ?? route.params.town;
  const [camera, setCamera] = useState(() =>
    createTownCamera(getTownCenter(town)),
  );
  const pins = useMemo<MapPin[]>(
    () => [{ id: 'town', variant: 'town', coordinate: getTownCenter(town) }],
    [town],
  );

  if (session.status !== 'signedIn') {
    return (
      <Screen
        header={<ScreenHeader title={town.name} onBack={navigation.goBack} />}
      >
        <SignInPrompt />
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      <IconButton
        isFloating
        icon="arrow-left"
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
        style={[styles.backButton, { top: controlTop }]}
      />
      <CommunityMap
        camera={camera}
        pins={pins}
        topInset={contentTop}
        showsEmptyState={false}
        // The map moves only for a new object.
        onRecenter={() => setCamera({ ...camera })}
        renderCard={() => <TownCard town={town} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backButton: { position: 'absolute', left: spacing.lg, zIndex: 1 },
});
