import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportReason, ReportRequest } from '../../api/generated';
import { useModeration } from '../../community/useModeration';
import { ConfirmForm } from '../common/ConfirmForm';
import { RadioRow } from '../common/RadioRow';

interface ReportFormProps {
  target: Omit<ReportRequest, 'reason'>;
  reasons: readonly ReportReason[];
  onClose(): void;
}

export function ReportForm({
  target,
  reasons,
  onClose,
}: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const { sendReport } = useModeration();
  const [reason, setReason] = useState<ReportReason>();

  return (
    <ConfirmForm
      message={t('community.moderation.reportMessage')}
      confirmLabel={t('community.moderation.reportConfirm')}
      isConfirmDisabled={reason === undefined}
      onConfirm={() => reason && sendReport({ ...target, reason })}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('community.moderation.reason')}>
        {reasons.map(option => (
          <RadioRow
            key={option}
            title={t(`community.moderation.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
    </ConfirmForm>
  );
}
