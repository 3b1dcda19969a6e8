import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canAdjustTrack } from '../../domain/adjustment';
import { Screen } from '../common/Screen';
import { StatusMessage } from '../common/StatusMessage';
import { AdjustWalkForm } from './AdjustWalkForm';

interface CannotAdjustProps {
  header: ReactNode;
  reason: 'noTimes' | 'unreadable';
}

export function CannotAdjust({
  header,
  reason,
}: CannotAdjustProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={header}>
      <StatusMessage
        icon="content-cut"
        title={t(`history.adjust.${reason}.title`)}
        message={t(`history.adjust.${reason}.message`)}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}

export function AdjustWalk(
  props: ComponentProps<typeof AdjustWalkForm>,
): ReactElement {
  return canAdjustTrack(props.walk.track) ? (
    <AdjustWalkForm {...props} />
  ) : (
    <CannotAdjust header={props.header} reason="noTimes" />
  );
}
