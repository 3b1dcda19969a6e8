import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';

interface StatusMessageProps {
  icon?: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** The body of an empty, error, offline or signed-out state. */
export function StatusMessage({
  icon,
  title,
  message,
  action,
}: StatusMessageProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, isLargeText && styles.fullWidth]}>
      {icon && !isLargeText && <Illustration icon={icon} />}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  fullWidth: { paddingHorizontal: 0 },
  text: { gap: spacing.sm },
  action: {
    alignSelf: 'center',
    minWidth: 200,
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
