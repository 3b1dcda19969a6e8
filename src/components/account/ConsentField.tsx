import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLegalLinks } from '../../account/useLegalLinks';
import { sizes, spacing } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { ErrorText } from '../common/ErrorText';
import { Icon } from '../common/Icon';
import { TextLink } from '../common/TextLink';
import { Touchable } from '../common/Touchable';

interface ConsentFieldProps {
  value: boolean;
  onChange(value: boolean): void;
  error?: string;
}

export function ConsentField({
  value,
  onChange,
  error,
}: ConsentFieldProps): ReactElement {
  const { t } = useTranslation();
  const legalLinks = useLegalLinks();

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        accessibilityLabel={t('account.consent')}
        onPress={() => onChange(!value)}
        style={styles.checkbox}
      >
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={value ? 'primary' : 'textMuted'}
        />
        <AppText variant="caption" style={styles.text}>
          {t('account.consent')}
        </AppText>
      </Touchable>
      <ErrorText message={error} />
      <View style={styles.links}>
        {legalLinks.map(({ title, onPress }) => (
          <TextLink key={title} label={title} onPress={onPress} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    paddingLeft: spacing.xxl,
  },
});
