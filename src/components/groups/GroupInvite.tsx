import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { formatJoinCode } from '../../groups/joinCode';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { BrandPanel } from '../common/BrandPanel';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SEND_ICONS } from '../common/sendIcons';
import { OldCopyBanner } from '../community/OldCopyBanner';
import type { LoadedGroup } from './GroupLoader';
import { QrCode } from './QrCode';

const QR_HEIGHT_FRACTION = 0.28;

export function GroupInvite({ group, result }: LoadedGroup): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links, platform } = useRuntime().services;
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const code = formatJoinCode(group.join_code);
  const shareAction = useAction(() =>
    links.shareText(
      t('groups.invite.shareText', {
        name: group.name,
        url: group.invitation_url,
        code,
      }),
    ),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('groups.invite.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          icon={isLargeText ? undefined : SEND_ICONS[platform]}
          label={t('groups.invite.share')}
          onPress={shareAction.runAction}
        />
      }
    >
      <OldCopyBanner result={result} />
      <BrandPanel hillHeight={96} style={styles.panel}>
        {/* With large text, the name would push the code off the screen. */}
        {!isLargeText && (
          <AppText
            role="heading"
            variant="heading"
            color="onBrandSurface"
            align="center"
            numberOfLines={2}
          >
            {group.name}
          </AppText>
        )}
        <QrCode
          text={group.invitation_url}
          accessibilityLabel={t('groups.invite.qrLabel')}
          size={Math.round(height * QR_HEIGHT_FRACTION)}
        />
        <View>
          <AppText
            variant="caption"
            color="onBrandSurfaceMuted"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {t('groups.code.label')}
          </AppText>
          <AppText
            selectable
            variant="figure"
            color="brandGold"
            align="center"
            maxFontSizeMultiplier={1.2}
            // A screen reader would otherwise pronounce it as a word.
            accessibilityLabel={[...group.join_code].join(' ')}
            style={styles.code}
          >
            {code}
          </AppText>
        </View>
      </BrandPanel>
      <AppText color="textMuted" align="center">
        {t('groups.invite.message')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  code: { letterSpacing: 3 },
});
