import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StatusMessage } from '../components/common/StatusMessage';
import { ImportActions } from '../components/history/ImportActions';
import { ImportList } from '../components/history/ImportList';
import { useGpxImport } from '../gpx/useGpxImport';
import type { RootScreenProps } from '../navigation/types';

export function ImportWalksScreen({
  navigation,
}: RootScreenProps<'ImportWalks'>): ReactElement {
  const { t } = useTranslation();
  const gpxImport = useGpxImport();
  const hasRows = gpxImport.rows.length > 0;

  return (
    <Screen
      isScrollable={!hasRows}
      header={
        <ScreenHeader
          title={t('history.import.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <ImportActions gpxImport={gpxImport} onDone={navigation.goBack} />
      }
    >
      {hasRows ? (
        <ImportList rows={gpxImport.rows} onSelectWalk={gpxImport.selectWalk} />
      ) : (
        <StatusMessage
          icon="file-import-outline"
          title={t('history.import.introTitle')}
          message={t('history.import.introMessage')}
        />
      )}
    </Screen>
  );
}
