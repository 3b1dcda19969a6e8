import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatStreetFacts,
  formatStreetMessage,
  hasStreetActions,
} from '../../groups/streetDetails';
import { isIncluded, type Street } from '../../groups/streets';
import { useGroupCommands } from '../../groups/useGroupCommands';
import { useManualCompletions } from '../../groups/useManualCompletions';
import { useSelectedStreet } from '../../groups/useSelectedStreet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useToday } from '../../hooks/useToday';
import { usePreferences } from '../../preferences/usePreferences';
import { floatingShadow } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { OldCopyBanner } from '../community/OldCopyBanner';
import { FloatingButton } from '../walk/FloatingButton';
import type { LoadedGroup } from './GroupLoader';
import { StreetActions } from './StreetActions';
import { StreetMapLayout } from './StreetMapLayout';

/** A change that is sent sooner needs no label. */
const QUEUED_LABEL_DELAY_MS = 1000;

interface StreetDetailProps extends LoadedGroup {
  street: Street;
  onStreetPress(street: Street): void;
}

export function StreetDetail({
  group,
  streetList,
  result,
  street,
  onStreetPress,
}: StreetDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { distanceUnit } = usePreferences();
  const today = useToday();
  const isShortScreen = useIsShortScreen();
  const { setStreetExcluded } = useGroupCommands(group.id);
  const { queuedChanges } = useManualCompletions(group.id);
  const [isConfirmingExclusion, setIsConfirmingExclusion] = useState(false);
  const selection = useSelectedStreet(street, streetList);
  const message = formatStreetMessage(street, group, today);
  const isChangeDelayed = useDelayedFlag(
    queuedChanges.some(({ streetIds }) => streetIds.includes(street.id)),
    QUEUED_LABEL_DELAY_MS,
  );
  useAnnouncement(`${street.name}. ${message}`);

  return (
    <>
      <StreetMapLayout
        panel="sheet"
        map={{
          ...selection,
          accessibilityLabel: t('groups.street.mapLabel', {
            name: street.name,
          }),
          streetList,
          onStreetPress,
        }}
        onBack={navigation.goBack}
        controls={
          group.is_organiser &&
          isIncluded(street) && (
            <FloatingButton
              icon="minus-circle-outline"
              iconColor="text"
              label={t('groups.street.exclude')}
              onPress={() => setIsConfirmingExclusion(true)}
            />
          )
        }
        banner={
          isChangeDelayed ? (
            <Banner
              icon="cloud-upload-outline"
              tone="primary"
              message={t('groups.street.queued')}
              style={floatingShadow}
            />
          ) : (
            // On a short screen it would cover the street.
            !isShortScreen && (
              <OldCopyBanner result={result} style={floatingShadow} />
            )
          )
        }
        footer={
          hasStreetActions(street, group, today) && (
            <StreetActions key={street.id} group={group} street={street} />
          )
        }
      >
        <View>
          <AppText role="heading" variant="heading">
            {street.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatStreetFacts(street, distanceUnit)}
          </AppText>
        </View>
        <AppText>{message}</AppText>
      </StreetMapLayout>
      {isConfirmingExclusion && (
        <ConfirmSheet
          title={t('groups.street.excludeTitle', { name: street.name })}
          message={t('groups.street.excludeMessage')}
          confirmLabel={t('groups.street.excludeConfirm')}
          onConfirm={() => setStreetExcluded(street.id, true)}
          onClose={() => setIsConfirmingExclusion(false)}
        />
      )}
    </>
  );
}
