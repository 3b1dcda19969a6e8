import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TextLink } from '../common/TextLink';

interface EmailCardProps {
  caption: string;
  email: string;
}

/** Sets the address apart, so that a typing mistake is noticed. */
export function EmailCard({ caption, email }: EmailCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <AppText color="textMuted" align="center">
        {caption}
      </AppText>
      <AppText
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.email}
      >
        {email}
      </AppText>
      <TextLink
        label={t('account.confirmEmail.correct')}
        onPress={() => navigation.navigate('ChangeEmail')}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  email: { fontSize: 19, lineHeight: 26 },
  link: { alignSelf: 'center' },
});
