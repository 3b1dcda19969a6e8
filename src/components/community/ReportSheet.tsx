import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportReason, ReportRequest } from '../../api/generated';
import { useAction } from '../../hooks/useAction';
import { useModeration } from '../../hooks/useModeration';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { RadioRow } from '../common/RadioRow';

interface ReportSheetProps {
  title: string;
  target: Omit<ReportRequest, 'reason'>;
  reasons: readonly ReportReason[];
  onClose(): void;
}

export function ReportSheet({
  title,
  target,
  reasons,
  onClose,
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sendReport } = useModeration();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const submitAction = useAction(async () => {
    if (!selectedReason) {
      setErrorMessage(t('community.moderation.reasonRequired'));
      return;
    }
    setErrorMessage(undefined);
    await sendReport({ ...target, reason: selectedReason });
    onClose();
  }, setErrorMessage);

  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText color="textMuted">
        {t('community.moderation.reportMessage')}
      </AppText>
      <View role="radiogroup" aria-label={title}>
        {reasons.map(reason => (
          <RadioRow
            key={reason}
            title={t(`community.moderation.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => {
              setSelectedReason(reason);
              setErrorMessage(undefined);
            }}
          />
        ))}
      </View>
      <ErrorText message={errorMessage} />
      <Button
        label={t('community.moderation.sendReport')}
        isLoading={submitAction.isPending}
        onPress={submitAction.run}
      />
    </BottomSheet>
  );
}
