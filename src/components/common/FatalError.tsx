import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from './Screen';
import { StatusMessage } from './StatusMessage';

interface FatalErrorProps {
  kind: 'crash' | 'startup';
  onRetry(): void;
}

export function FatalError({ kind, onRetry }: FatalErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusMessage
        icon="alert-outline"
        title={t(`common.${kind}.title`)}
        message={t(`common.${kind}.message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
