import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { formatFileName } from '../../gpx/writeGpx';
import { usePictureRoute } from '../../history/usePictureRoute';
import { useAction } from '../../hooks/useAction';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { SavedWalk } from '../../types/walk';
import { Button } from '../common/Button';
import { LinkRow } from '../common/LinkRow';
import { RowContent } from '../common/RowContent';
import { RowGroup } from '../common/RowGroup';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SEND_ICONS } from '../common/sendIcons';
import { SwitchRow } from '../common/SwitchRow';
import { ExportGpxButton } from './ExportGpxButton';
import { WalkPicture } from './WalkPicture';

export function SendWalk({ walk }: { walk: SavedWalk }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files, platform } = useRuntime().services;
  const isShortScreen = useIsShortScreen();
  const route = usePictureRoute(walk);
  const pictureRef = useRef<View>(null);
  const [showsFocus, setShowsFocus] = useState(false);
  const sendAction = useAction(async () =>
    files.shareFile({
      name: formatFileName(walk, 'png'),
      mimeType: 'image/png',
      base64: await files.captureView(pictureRef.current!),
    }),
  );
  const isLoading = route.status === 'loading';
  const privacyNote = `${t(`history.send.route.${route.status}`)} ${t('history.send.privateTexts')}`;
  const exportButton = route.status !== 'noRoute' && (
    <ExportGpxButton walk={walk} />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('history.send.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          <Button
            icon={SEND_ICONS[platform]}
            label={t('history.send.sendPicture')}
            isDisabled={isLoading}
            isLoading={sendAction.isPending}
            onPress={sendAction.runAction}
          />
          {!isShortScreen && exportButton}
        </>
      }
    >
      <WalkPicture
        ref={pictureRef}
        walk={walk}
        title={
          showsFocus && walk.focus ? walk.focus : t('history.send.defaultTitle')
        }
        polylines={isLoading ? null : route.polylines}
      />
      <RowGroup>
        {walk.focus === null ? (
          <RowContent
            icon="eye-off-outline"
            title={t('history.send.privacyTitle')}
            subtitle={privacyNote}
          />
        ) : (
          <SwitchRow
            icon="format-title"
            title={t('history.send.useFocus')}
            subtitle={privacyNote}
            value={showsFocus}
            onChange={setShowsFocus}
          />
        )}
        {route.status === 'error' && (
          <LinkRow
            icon="refresh"
            title={t('common.retry')}
            onPress={route.refetch}
          />
        )}
      </RowGroup>
      {isShortScreen && exportButton}
    </Screen>
  );
}
