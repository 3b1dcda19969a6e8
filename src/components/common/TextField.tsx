import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, sizes, spacing, typography } from '../../styles/theme';
import { countCodePoints } from '../../utils/text';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';

/** The counter appears once the text reaches this fraction of its limit. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  value: string;
  /** Screen readers still announce a hidden label. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
  /** Shows a counter in code points. It never truncates the text. */
  lengthLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isOptional = false,
  icon,
  trailing,
  error,
  lengthLimit,
  placeholder,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  // A placeholder cannot wrap, so with large text it is shown above the input.
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value.trim());

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label">
          {label}
          {isOptional && (
            <AppText
              variant="caption"
              color="textMuted"
              style={styles.optional}
            >
              {' '}
              {t('common.optional')}
            </AppText>
          )}
        </AppText>
      )}
      {isLargeText && placeholder !== undefined && (
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.7}
        >
          {placeholder}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textMuted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          // iOS scrolls the nearest scroll view to the caret. That must be the screen's.
          scrollEnabled={!inputProps.multiline}
          placeholder={isLargeText ? undefined : placeholder}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
      {lengthLimit !== undefined &&
        length >= lengthLimit * COUNTER_THRESHOLD && (
          <AppText
            variant="small"
            color={length > lengthLimit ? 'error' : 'textMuted'}
            align="right"
          >
            {t('common.characterCount', { length, maxLength: lengthLimit })}
          </AppText>
        )}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    optional: { fontWeight: '400' },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.primary,
      outlineColor: colors.primary,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: colors.error, outlineColor: colors.error },
    icon: { paddingLeft: spacing.md },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget + 2,
      padding: spacing.md,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
    multiline: { minHeight: 66, textAlignVertical: 'top' },
  }),
);
