import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';

/** The credit that OpenStreetMap's licence requires wherever streets are shown. */
export function StreetCredit(
  textProps: ComponentProps<typeof AppText>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      variant="small"
      color="textMuted"
      align="right"
      maxFontSizeMultiplier={1.2}
      {...textProps}
    >
      {t('history.streets.credit')}
    </AppText>
  );
}
